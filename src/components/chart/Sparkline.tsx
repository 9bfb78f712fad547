import type { DailyValues } from '@troyline/domain/history';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../context/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { buildSparkline } from '../../utils/chart/sparklineGeometry';
import type { ColorName } from '../../utils/theme';

interface SparklineProps {
  values: DailyValues;
  color: ColorName;
  width: number;
  height: number;
}

export const Sparkline = memo(function Sparkline({ values, color, width, height }: SparklineProps) {
  const stroke = useColors()[color];
  const { path, lastPoint } = buildSparkline(values, { width, height });
  return (
    <Svg width={width} height={height} aria-hidden testID="sparkline">
      <Path
        d={path}
        fill="none"
        stroke={stroke}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={2.5} fill={stroke} />}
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
