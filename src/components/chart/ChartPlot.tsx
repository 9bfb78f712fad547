import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useColors } from '../../context/theme';
import type { ChartGeometry } from '../../utils/chart/chartGeometry';
import { FONTS, FONT_SIZES } from '../../utils/theme';
import { ReferenceLine } from './ReferenceLine';

const BASELINE_OFFSET = 4.5;
const LABEL_FONT = { fontFamily: FONTS.regular, fontSize: FONT_SIZES.caption };

/** Everything on the chart that stays still while it is scrubbed. */
export const ChartPlot = memo(function ChartPlot({ geometry }: { geometry: ChartGeometry }) {
  const colors = useColors();
  const { width, height, plot, lines, bandPath, valueTicks, dateTicks } = geometry;
  const gridPath = valueTicks.map(({ y }) => `M0,${Math.round(y) + 0.5}H${plot.right}`).join('');
  const tickPath = dateTicks.map(({ x }) => `M${Math.round(x) + 0.5},${plot.bottom}v7`).join('');

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <Path d={gridPath + tickPath} stroke={colors.line} />
      <G fill={colors.muted}>
        {valueTicks.map(({ y, label }, index) => (
          <Text key={index} x={width} y={y + BASELINE_OFFSET} textAnchor="end" {...LABEL_FONT}>
            {label}
          </Text>
        ))}
        {dateTicks.map(({ x, label }, index) => (
          <Text key={index} x={x} y={height - BASELINE_OFFSET} textAnchor="middle" {...LABEL_FONT}>
            {label}
          </Text>
        ))}
      </G>
      {bandPath !== null && (
        <Path d={bandPath} fill={colors.brand} opacity={0.14} testID="offer-band" />
      )}
      {geometry.referenceMarks.map((mark) => (
        <ReferenceLine key={mark.color} mark={mark} right={plot.right} />
      ))}
      <G
        fill="none"
        strokeWidth={lines.length > 1 ? 1.6 : 2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {lines.map(({ key, path, style }) => (
          <Path key={key} d={path} stroke={colors[style.color]} testID="chart-line" />
        ))}
      </G>
      {lines.map(
        ({ key, lastPoint, style }) =>
          lastPoint && (
            <Path
              key={key}
              d={style.marker}
              fill={colors[style.color]}
              transform={`translate(${lastPoint.x} ${lastPoint.y})`}
            />
          ),
      )}
    </Svg>
  );
});
