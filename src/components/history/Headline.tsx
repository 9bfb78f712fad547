import { formatPrice } from '@troyline/domain/format';
import { StyleSheet } from 'react-native';
import type { Scrub } from '../../hooks/useScrub';
import { getValueAt, type ChartModel, type ChartSeries } from '../../utils/chart/chartModel';
import { describeHeadline } from '../../utils/chart/describeChart';
import { ScrubbedChange, ScrubbedString } from '../chart/ScrubbedText';
import { HeroAmount } from '../ui/HeroAmount';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

interface HeadlineProps {
  model: ChartModel;
  series: ChartSeries;
  scrub: Scrub;
}

/** Always three lines, so that the chart does not move under the finger. */
export function Headline({ model, series, scrub }: HeadlineProps) {
  const formatValueAt = (dayIndex: number | null) =>
    formatPrice(getValueAt(series, dayIndex), model.currency);
  return (
    <Column testID="headline">
      <HeroAmount
        text={formatPrice(series.summary?.high.value ?? getValueAt(series, null), model.currency)}
      >
        <ScrubbedString scrub={scrub} format={formatValueAt} />
      </HeroAmount>
      <ScrubbedChange
        scrub={scrub}
        series={series}
        currency={model.currency}
        size="body"
        style={styles.line}
      />
      <Text size="caption" color="muted" style={styles.line}>
        <ScrubbedString
          scrub={scrub}
          format={(dayIndex) => describeHeadline(model, series, dayIndex)}
        />
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 20 } });
