import { formatMoney, formatRounded } from '@troyline/domain/format';
import { computePositionPct } from '@troyline/domain/money';
import { YEAR_RANGE } from '@troyline/domain/ranges';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../../context/theme';
import type { ChartModel, ChartSeries } from '../../utils/chart/chartModel';
import { coversWholeRange, describeSpan } from '../../utils/chart/describeChart';
import { formatRecentDay } from '../../utils/dates';
import { Column, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';

const MARKER_SIZE = 14;

/** Where the latest value stands between the low and high of the year, or of the days there are. */
export function YearPosition({ model, series }: { model: ChartModel; series: ChartSeries }) {
  const styles = useStyles();
  const backgroundColor = useColors()[series.style.color];
  const year = series.summaries.find(({ range }) => range === YEAR_RANGE);
  const positionPct = year && computePositionPct(year.last.value, year.low.value, year.high.value);
  if (!year || !positionPct) return null;

  const isToday = model.isCurrent && year.last.day === model.today;
  const subject = isToday ? 'Today' : formatRecentDay(year.last.day, model.today);
  const bounds = coversWholeRange(year)
    ? "the year's low to its high"
    : `low to high ${describeSpan(model, year)}`;
  return (
    <Column gap={8} style={styles.section} testID="year-position">
      <Text size="caption">
        {`${subject} is ${formatRounded(positionPct, 0)}% of the way from ${bounds}`}
      </Text>
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor, left: `${Number(positionPct)}%` }]} />
      </View>
      <SplitRow>
        <Text size="caption" color="muted">
          Low {formatMoney(year.low.value, model.currency)}
        </Text>
        <Text size="caption" color="muted">
          High {formatMoney(year.high.value, model.currency)}
        </Text>
      </SplitRow>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { marginTop: 6, paddingTop: 10, borderTopWidth: 1, borderColor: colors.line },
  track: {
    height: 6,
    marginHorizontal: 4,
    borderRadius: 3,
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
