import { StyleSheet } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { useColors } from '../../context/theme';
import { FONTS } from '../../utils/theme';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

const SHELL_PATH =
  'M14 38h34c14 0 18-24 34-24h116c16 0 20 24 34 24h34v20h-34c-14 0-18 24-34 24H82c-16 0-20-24-34-24H14z';
const FLANGES_PATH = 'M8 30h6v36H8zM266 30h6v36h-6zM30 38V28h10v10';
const SEAMS_PATH = 'M82 14v68M198 14v68M94 66h92M94 73h92';

/** Shows where on a converter its code is stamped. */
export function StampGuide() {
  const { well, muted, brand, brandTint } = useColors();
  const outline = { stroke: muted, strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  return (
    <Column gap={4} style={styles.guide} testID="stamp-guide">
      <Svg width="100%" height={96} viewBox="0 0 280 96" aria-hidden>
        <Path d={FLANGES_PATH} fill={well} {...outline} />
        <Path d={SHELL_PATH} fill={well} {...outline} />
        <Path d={SEAMS_PATH} opacity={0.45} {...outline} />
        <Rect
          x={94}
          y={27}
          width={92}
          height={28}
          rx={7}
          fill={brandTint}
          stroke={brand}
          strokeWidth={2}
        />
        <SvgText
          x={140}
          y={45.5}
          fill={brand}
          fontFamily={FONTS.monoBold}
          fontSize={13}
          textAnchor="middle"
        >
          AB1 234 CD
        </SvgText>
      </Svg>
      <Text size="caption" color="muted">
        The code is stamped into the widest part of the shell, sometimes under the heat shield.
        Brush off the rust and light it from the side.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ guide: { paddingVertical: 8 } });
