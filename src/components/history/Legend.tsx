import { formatPrice } from '@troyline/domain/format';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useScrubbedIndex, type Scrub } from '../../hooks/useScrub';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { getReading, type ChartModel, type ChartSeries } from '../../utils/chart/chartModel';
import { SeriesMarker } from '../chart/SeriesMarker';
import { CardList } from '../ui/Card';
import { ChangeText } from '../ui/ChangeText';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';

const MIN_WIDTH_FOR_ONE_LINE = 340;

interface LegendProps {
  model: ChartModel;
  scrub: Scrub;
}

export function Legend({ model, scrub }: LegendProps) {
  const isOneLine = useTextColumnWidth() >= MIN_WIDTH_FOR_ONE_LINE;
  return (
    <CardList testID="legend">
      {model.series.map((series) => (
        <Row key={series.key} style={styles.row}>
          <LegendLabel label={series.label} kind={series.kind} style={series.style} />
          <Column style={isOneLine ? styles.oneLine : styles.twoLines}>
            <LegendReading series={series} currency={model.currency} scrub={scrub} />
          </Column>
        </Row>
      ))}
    </CardList>
  );
}

const LegendLabel = memo(function LegendLabel({
  label,
  kind,
  style,
}: Pick<ChartSeries, 'label' | 'kind' | 'style'>) {
  return (
    <>
      <SeriesMarker {...style} />
      <Text
        font={kind === 'catalyst' ? 'monoBold' : 'regular'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
});

function LegendReading({
  series,
  currency,
  scrub,
}: {
  series: ChartSeries;
  currency: string;
  scrub: Scrub;
}) {
  const { value, change } = getReading(series, useScrubbedIndex(scrub));
  return (
    <>
      <Text font="bold" align="right">
        {formatPrice(value, currency)}
      </Text>
      {change && <ChangeText change={change} align="right" style={styles.change} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingVertical: 4 },
  label: { flex: 1 },
  oneLine: { flexDirection: 'row', alignItems: 'center' },
  twoLines: { minHeight: 38 },
  change: { minWidth: 76 },
});
