import { G, Path, Text } from 'react-native-svg';
import { useColors } from '../../context/theme';
import type { ReferenceMark } from '../../utils/chart/referenceLines';
import { FONTS, FONT_SIZES } from '../../utils/theme';

/** The target or the paid amount. An outline keeps the label readable where the curve crosses it. */
export function ReferenceLine({ mark, right }: { mark: ReferenceMark; right: number }) {
  const colors = useColors();
  const { label, lineY, labelY } = mark;
  const color = colors[mark.color];
  const labelProps = { x: 2, y: labelY, fontFamily: FONTS.regular, fontSize: FONT_SIZES.caption };
  return (
    <G>
      {lineY !== null && (
        <Path
          d={`M0,${lineY}H${right}`}
          stroke={color}
          strokeWidth={1.2}
          strokeDasharray="4 4"
          testID="reference-line"
        />
      )}
      <Text
        {...labelProps}
        fill={colors.card}
        stroke={colors.card}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {label}
      </Text>
      <Text {...labelProps} fill={color} testID="reference-label">
        {label}
      </Text>
    </G>
  );
}
