import { formatPrice } from '@troyline/domain/format';
import type { RangeSummary } from '@troyline/domain/history';
import { formatCount } from '@troyline/domain/text';
import { StyleSheet } from 'react-native';
import type { ChartModel } from '../../utils/chart/chartModel';
import { formatRecentDay } from '../../utils/dates';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';

export function RangeFigures({ model, summary }: { model: ChartModel; summary: RangeSummary }) {
  const { high, low, average, quotedDays } = summary;
  const figures = [
    { label: 'High', value: high.value, caption: formatRecentDay(high.day, model.today) },
    { label: 'Low', value: low.value, caption: formatRecentDay(low.day, model.today) },
    { label: 'Average', value: average, caption: formatCount(quotedDays, 'quoted day') },
  ];
  return (
    <Row wrap>
      {figures.map(({ label, value, caption }) => (
        <Column key={label} accessible style={styles.figure} testID={`figure-${label}`}>
          <Text size="caption" color="muted">
            {label}
          </Text>
          <Text font="bold">{formatPrice(value, model.currency)}</Text>
          <Text size="caption" color="muted">
            {caption}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
