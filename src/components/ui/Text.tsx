import mapValues from 'lodash/mapValues';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { FONTS, FONT_SIZES, type ColorName } from '../../utils/theme';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof FONT_SIZES;
  font?: keyof typeof FONTS;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  size = 'body',
  font = 'regular',
  color = 'ink',
  align,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        sizeStyles[size],
        fontStyles[font],
        colorStyles[color],
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const sizeStyles = StyleSheet.create(
  mapValues(FONT_SIZES, (fontSize) => ({ fontSize, lineHeight: 2 * Math.round(fontSize * 0.66) })),
);
const fontStyles = StyleSheet.create(mapValues(FONTS, (fontFamily) => ({ fontFamily })));
const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));
