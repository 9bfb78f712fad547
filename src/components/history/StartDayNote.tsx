import type { ChartModel } from '../../utils/chart/chartModel';
import { formatDay } from '../../utils/dates';
import { Text } from '../ui/Text';

export function StartDayNote({ model }: { model: ChartModel }) {
  const start = model.series.find((series) => series.start)?.start;
  return (
    start && (
      <Text size="caption" color="muted">
        Change since {formatDay(start.day, 'long')}
      </Text>
    )
  );
}
