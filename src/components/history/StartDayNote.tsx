import type { ChartModel } from '../../utils/chart/chartModel';
import { describeOmission } from '../../utils/chart/describeChart';
import { formatDay } from '../../utils/dates';
import { Text } from '../ui/Text';

/** The day that the changes are measured from, and the series that have none. */
export function StartDayNote({ model }: { model: ChartModel }) {
  const startDay = model.series.find(({ start }) => start)?.start?.day;
  if (!startDay || startDay === model.today) return null;
  const omissions = model.series
    .filter(({ start }) => !start)
    .map((series) => describeOmission(model, series));
  return (
    <Text size="caption" color="muted">
      {[`Change since ${formatDay(startDay, 'long')}.`, ...omissions].join(' ')}
    </Text>
  );
}
