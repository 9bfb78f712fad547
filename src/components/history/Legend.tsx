import { formatPrice } from '@troyline/domain/format';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scrub } from '../../hooks/useScrub';
import { getValueAt, type ChartModel, type ChartSeries } from '../../utils/chart/chartModel';
import { ScrubbedChange, ScrubbedString } from '../chart/ScrubbedText';
import { SeriesMarker } from '../chart/SeriesMarker';
import { Text } from '../ui/Text';

export const LEGEND_ROW_HEIGHT = 26;

export function Legend({ model, scrub }: { model: ChartModel; scrub: Scrub }) {
  return (
    <View testID="legend">
      {model.series.map((series) => (
        <View key={series.key} style={styles.row}>
          <LegendLabel label={series.label} kind={series.kind} style={series.style} />
          <Text font="bold">
            <ScrubbedString
              scrub={scrub}
              format={(dayIndex) => formatPrice(getValueAt(series, dayIndex), model.currency)}
            />
          </Text>
          <ScrubbedChange scrub={scrub} series={series} align="right" style={styles.change} />
        </View>
      ))}
    </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: LEGEND_ROW_HEIGHT },
  label: { flex: 1 },
  change: { minWidth: 64 },
});
