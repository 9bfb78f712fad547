import { Fragment, memo } from 'react';
import type { ChartModel } from '../../utils/chart/chartModel';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { MovedCard } from './MovedCard';
import { RangeFigures } from './RangeFigures';
import { RevisionNotice } from './RevisionNotice';
import { YearPosition } from './YearPosition';

export const SeriesFigures = memo(function SeriesFigures({ model }: { model: ChartModel }) {
  return model.series.map(
    (series) =>
      series.summary && (
        <Fragment key={series.key}>
          {model.isComparison && <SectionHeader title={series.label} />}
          <Card>
            <RangeFigures model={model} summary={series.summary} />
            <YearPosition model={model} series={series} />
          </Card>
          <MovedCard model={model} series={series} />
          {series.revision && <RevisionNotice revision={series.revision} />}
        </Fragment>
      ),
  );
});
