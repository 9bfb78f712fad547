import { formatPrice } from '@troyline/domain/format';
import { RANGES } from '@troyline/domain/ranges';
import { StyleSheet } from 'react-native';
import { getChangeAt, getValueAt, type ChartModel } from '../../utils/chart/chartModel';
import { formatPointDay } from '../../utils/chart/describeChart';
import { PeriodPicker } from '../chart/PeriodPicker';
import { ListBody } from '../ui/Body';
import { ChangeText } from '../ui/ChangeText';
import { Column, Row, SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';
import type { HistoryViewProps } from './ChartView';
import { StartDayNote } from './StartDayNote';

/** The chart's days as a table, newest first. */
export function DayTable({ model, selection, onChange, onRefresh, children }: HistoryViewProps) {
  return (
    <ListBody
      sections={[{ key: 'days', data: [...model.days].reverse() }]}
      renderItem={(day) => <DayRow model={model} day={day} />}
      onRefresh={onRefresh}
    >
      {children}
      <PeriodPicker
        options={RANGES}
        value={selection.range}
        onChange={(range) => onChange({ ...selection, range })}
      />
      <StartDayNote model={model} />
    </ListBody>
  );
}

function DayRow({ model, day }: { model: ChartModel; day: string }) {
  const date = formatPointDay(model, day, 'full');
  const dayIndex = model.days.indexOf(day);
  return (
    <Column accessible gap={4} style={styles.row} testID={`day-${day}`}>
      {model.isComparison && <Text font="bold">{date}</Text>}
      {model.series.map((series) => {
        const change = getChangeAt(series, dayIndex);
        return (
          <SplitRow key={series.key}>
            <Text>{model.isComparison ? series.label : date}</Text>
            <Row gap={0} style={styles.amounts}>
              <Text font="bold">{formatPrice(getValueAt(series, dayIndex), model.currency)}</Text>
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
