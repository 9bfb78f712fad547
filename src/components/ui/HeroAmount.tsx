import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { CARD_PADDING, FONT_SIZES, estimateTextWidth } from '../../utils/theme';
import { Text } from './Text';

/** The screen's main number. It shrinks to stay on one line, and keeps its line height. */
export function HeroAmount({ children: text }: { children: string }) {
  const availableWidth = useTextColumnWidth() - 3 * CARD_PADDING;
  const fontSize = Math.floor(availableWidth / estimateTextWidth(text, 1));
  return (
    <Text
      size="hero"
      font="bold"
      style={fontSize < FONT_SIZES.hero && { fontSize }}
      testID="hero-amount"
    >
      {text}
    </Text>
  );
}
