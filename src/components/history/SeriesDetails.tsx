import { Fragment, memo } from 'react';
import type { ChartModel } from '../../utils/chart/chartModel';
import type { Subject } from '../../utils/watchlist/subjects';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { WatchCard } from '../watchlist/WatchCard';
import { MovedCard } from './MovedCard';
import { RangeStatistics } from './RangeStatistics';
import { RevisionNotice } from './RevisionNotice';
import { YearPosition } from './YearPosition';

/** Everything under the ranges. */
export const SeriesDetails = memo(function SeriesDetails({ model }: { model: ChartModel }) {
  return model.series.map((series) => {
    const { key, label, summary, subject } = series;
    const hasSpan = summary && summary.first.day !== summary.last.day;
    return (
      <Fragment key={key}>
        {model.isComparison && hasSpan && <SectionHeader title={label} />}
        {hasSpan && <MovedCard model={model} summary={summary} />}
        {subject && !model.isComparison && <WatchCard subject={subject} />}
        {hasSpan && (
          <Card>
            <RangeStatistics model={model} summary={summary} />
            <YearPosition model={model} series={series} />
          </Card>
        )}
        {subject && <HistoryBasisNote subject={subject} />}
      </Fragment>
    );
  });
});

/** Says where a history is not what was published or held on those days. */
function HistoryBasisNote({ subject }: { subject: Subject }) {
  if (subject.kind === 'catalyst') {
    return subject.catalyst?.revision && <RevisionNotice revision={subject.catalyst.revision} />;
  }
  return (
    <Text size="caption" color="muted">
      Every day shows what the items now in “{subject.label}” were worth then, after markdowns.
    </Text>
  );
}
