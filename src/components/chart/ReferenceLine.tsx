import { G, Path, Text } from 'react-native-svg';
import { useColors } from '../../context/theme';
import type { ReferenceMark } from '../../utils/chart/referenceLines';
import { FONTS, FONT_SIZES } from '../../utils/theme';

/** The target or the paid amount. */
export function ReferenceLine({ mark, right }: { mark: ReferenceMark; right: number }) {
  const { label, lineY, labelY } = mark;
  const color = useColors()[mark.color];
  return (
    <G>
      {lineY !== null && (
        <Path d={`M0,${lineY}H${right}`} stroke={color} strokeWidth={1.2} strokeDasharray="4 4" />
      )}
      <Text
        x={2}
        y={labelY}
        fill={color}
        fontFamily={FONTS.regular}
        fontSize={FONT_SIZES.caption}
        testID="reference-label"
      >
        {label}
      </Text>
    </G>
  );
}
