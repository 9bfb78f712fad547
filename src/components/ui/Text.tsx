import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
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

function createTokenStyles<Name extends string, Token>(
  tokens: Record<Name, Token>,
  toStyle: (token: Token) => TextStyle,
) {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, toStyle(token)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, TextStyle>);
}

const sizeStyles = createTokenStyles(FONT_SIZES, (fontSize) => ({
  fontSize,
  lineHeight: 2 * Math.round(fontSize * 0.66),
}));
const fontStyles = createTokenStyles(FONTS, (fontFamily) => ({ fontFamily }));
const useColorStyles = createThemedStyles((colors) =>
  createTokenStyles(colors, (color) => ({ color })),
);
