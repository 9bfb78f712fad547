import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { CARD_PADDING, FONT_SIZES, estimateTextWidth } from '../../utils/theme';
import { Text } from './Text';

/** The screen's main number, which shrinks to stay on one line. `children` replace `text`. */
export function HeroAmount({ text, children = text }: PropsWithChildren<{ text: string }>) {
  const availableWidth = useTextColumnWidth() - 3 * CARD_PADDING;
  // A browser ignores `adjustsFontSizeToFit`.
  const webStyle = Platform.OS === 'web' && {
    fontSize: Math.min(FONT_SIZES.hero, Math.floor(availableWidth / estimateTextWidth(text, 1))),
  };
  return (
    <Text
      size="hero"
      font="bold"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={webStyle}
      testID="hero-amount"
    >
      {children}
    </Text>
  );
}
