import { YEAR_RANGE } from '@troyline/domain/ranges';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useCardContentWidth } from '../../hooks/useColumnWidth';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Scrub } from '../../hooks/useScrub';
import { useScrubGesture } from '../../hooks/useScrubGesture';
import {
  buildChartGeometry,
  type ChartGeometry,
  type ChartOverlays,
} from '../../utils/chart/chartGeometry';
import type { ChartModel } from '../../utils/chart/chartModel';
import { EmptyState } from '../ui/EmptyState';
import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';
import { DayStepper } from './DayStepper';

interface PriceChartProps extends ChartOverlays {
  model: ChartModel;
  scrub: Scrub;
  height: number;
}

export function PriceChart({ model, scrub, height, hasOfferBand, references }: PriceChartProps) {
  const [size, handleLayout] = useLayoutSize();
  // With an expected width the chart is in the screen's first frame, before it is measured.
  const expectedWidth = useCardContentWidth();
  const width = size?.width ?? expectedWidth;
  const geometry = useMemo(
    () => buildChartGeometry(model, { width, height }, { hasOfferBand, references }),
    [model, width, height, hasOfferBand, references],
  );
  return (
    <View onLayout={handleLayout} style={{ minHeight: height }} testID="price-chart">
      {geometry ? (
        <ScrubbableChart model={model} scrub={scrub} geometry={geometry} />
      ) : (
        <EmptyChart model={model} />
      )}
    </View>
  );
}

function ScrubbableChart({
  model,
  scrub,
  geometry,
}: Pick<PriceChartProps, 'model' | 'scrub'> & { geometry: ChartGeometry }) {
  const scrubHandlers = useScrubGesture(scrub, geometry);
  return (
    <>
      <ChartPlot geometry={geometry} />
      <ChartCursor scrub={scrub} geometry={geometry} model={model} />
      <DayStepper model={model} scrub={scrub} />
      <TouchSurface {...scrubHandlers} />
    </>
  );
}

/** It has no children, so that redrawing the chart does not update the gesture handler. */
const TouchSurface = memo(function TouchSurface({
  gesture,
  hoverProps,
}: ReturnType<typeof useScrubGesture>) {
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...hoverProps} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

function EmptyChart({ model }: { model: ChartModel }) {
  return model.series.some(({ summary }) => summary) ? (
    <EmptyState
      icon="percent"
      title="These can't be compared"
      advice="They were worth nothing when this range began. Show one at a time, or try another range."
    />
  ) : (
    <EmptyState
      icon="activity"
      title="No prices for these days"
      advice={model.range === YEAR_RANGE ? 'Check again later.' : 'Try a longer range.'}
    />
  );
}
