import { formatPrice } from '@troyline/domain/format';
import { StyleSheet } from 'react-native';
import { getReading, type ChartModel } from '../../utils/chart/chartModel';
import { formatDay } from '../../utils/dates';
import { ChangeText } from '../ui/ChangeText';
import { Column, Row, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';

/** One day in the chart's table view. */
export function DayRow({ model, day }: { model: ChartModel; day: string }) {
  const date = formatDay(day, 'full');
  return (
    <Column accessible gap={4} style={styles.row} testID={`day-${day}`}>
      {model.isComparison && <Text font="bold">{date}</Text>}
      {model.series.map((series) => {
        const { value, change } = getReading(series, model.days.indexOf(day));
        return (
          <SplitRow key={series.key}>
            <Text>{model.isComparison ? series.label : date}</Text>
            <Row gap={0} style={styles.amounts}>
              <Text font="bold">{formatPrice(value, model.currency)}</Text>
              {change && <ChangeText change={change} align="right" style={styles.change} />}
            </Row>
          </SplitRow>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  amounts: { marginLeft: 'auto' },
  change: { minWidth: 72 },
});
