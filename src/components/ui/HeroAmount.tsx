import { Platform } from 'react-native';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { CARD_PADDING, FONT_SIZES, estimateTextWidth } from '../../utils/theme';
import { Text, type TextProps } from './Text';

/** The screen's main number, which shrinks to stay on one line. `children` replace `text`. */
export function HeroAmount({
  text,
  children = text,
  size = 'hero',
  ...props
}: TextProps & { text: string }) {
  const availableWidth = useTextColumnWidth() - 3 * CARD_PADDING;
  // A browser ignores `adjustsFontSizeToFit`.
  const webStyle = Platform.OS === 'web' && {
    fontSize: Math.min(FONT_SIZES[size], Math.floor(availableWidth / estimateTextWidth(text, 1))),
  };
  return (
    <Text
      size={size}
      font="bold"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={webStyle}
      testID="hero-amount"
      {...props}
    >
      {children}
    </Text>
  );
}
