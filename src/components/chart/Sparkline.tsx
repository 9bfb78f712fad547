import type { Trend } from '@troyline/domain/trend';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../context/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { buildSparkline } from '../../utils/chart/sparklineGeometry';
import { DIRECTION_COLORS } from '../ui/ChangeText';

const LINE_PROPS = {
  fill: 'none',
  strokeWidth: 1.6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface SparklineProps {
  trend: Trend;
  width: number;
  height: number;
}

/** The days that the trend's change covers take the colour of its direction; the rest are grey. */
export const Sparkline = memo(function Sparkline({ trend, width, height }: SparklineProps) {
  const colors = useColors();
  const { sparkline, movement } = trend;
  const color = colors[DIRECTION_COLORS[movement?.change.direction ?? 'flat']];
  const { periodPath, earlierPath, lastPoint } = buildSparkline(
    sparkline,
    movement?.dayCount ?? 0,
    { width, height },
  );
  return (
    <Svg width={width} height={height} aria-hidden testID="sparkline">
      {earlierPath !== null && (
        <Path {...LINE_PROPS} d={earlierPath} stroke={colors.muted} strokeOpacity={0.55} />
      )}
      <Path {...LINE_PROPS} d={periodPath} stroke={color} testID="sparkline-period" />
      {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={2.5} fill={color} />}
    </Svg>
  );
});

/** A sparkline as wide as its parent. */
export function WideSparkline(props: Omit<SparklineProps, 'width'>) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={{ height: props.height, overflow: 'hidden' }}>
      {size && <Sparkline {...props} width={size.width} />}
    </View>
  );
}
