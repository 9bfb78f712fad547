import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_WIDTH, SCREEN_PADDING } from '../utils/theme';

/** The width of a screen's content. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * SCREEN_PADDING;
}

/** The same width divided by the user's font scale: the room that text has. */
export function useTextColumnWidth(): number {
  return useColumnWidth() / useWindowDimensions().fontScale;
}
