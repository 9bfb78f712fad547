import { useWindowDimensions } from 'react-native';
import { CARD_BORDER_WIDTH, CARD_PADDING, MAX_COLUMN_WIDTH, SCREEN_PADDING } from '../utils/theme';

/** The width of a screen's content. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * SCREEN_PADDING;
}

/** The same width divided by the user's font scale: the room that text has. */
export function useTextColumnWidth(): number {
  return useColumnWidth() / useWindowDimensions().fontScale;
}

/** The width inside a card that spans the column. */
export function useCardContentWidth(): number {
  return useColumnWidth() - 2 * (CARD_PADDING + CARD_BORDER_WIDTH);
}
