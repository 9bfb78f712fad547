import { useWindowDimensions } from 'react-native';
import { MAX_COLUMN_WIDTH, SCREEN_PADDING } from '../utils/theme';

/** The width of a screen's content, divided by the user's font scale: the room that text has. */
export function useTextColumnWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return (Math.min(width, MAX_COLUMN_WIDTH) - 2 * SCREEN_PADDING) / fontScale;
}
