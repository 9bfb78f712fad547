import { formatPrice } from '@troyline/domain/format';
import type { RangeSummary } from '@troyline/domain/history';
import { formatCount } from '@troyline/domain/text';
import { StyleSheet } from 'react-native';
import type { ChartModel } from '../../utils/chart/chartModel';
import { describeSpan, formatPointDay } from '../../utils/chart/describeChart';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';

export function RangeStatistics({ model, summary }: { model: ChartModel; summary: RangeSummary }) {
  const { high, low, average, quotedDays } = summary;
  const statistics = [
    { label: 'High', value: high.value, caption: formatPointDay(model, high.day, 'recent') },
    { label: 'Low', value: low.value, caption: formatPointDay(model, low.day, 'recent') },
    { label: 'Average', value: average, caption: formatCount(quotedDays, 'quoted day') },
  ];
  return (
    <>
      <Text role="heading" font="bold">
        High and low {describeSpan(model, summary)}
      </Text>
      <Row wrap>
        {statistics.map(({ label, value, caption }) => (
          <Column key={label} accessible style={styles.statistic} testID={`statistic-${label}`}>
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
    </>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1 } });
