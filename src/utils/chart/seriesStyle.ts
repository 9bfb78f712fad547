import type { Metal } from '@troyline/domain/metals';
import type { ColorName } from '../theme';

/** Each series has its own marker shape, so that colour is never the only difference. */
export interface SeriesStyle {
  color: ColorName;
  /** An SVG path within 5 units of the origin. */
  marker: string;
}

export const MARKER_SIZE = 10;

export const METAL_STYLES: Record<Metal, SeriesStyle> = {
  Pt: { color: 'platinum', marker: 'M-4.2,0a4.2,4.2 0 1,0 8.4,0a4.2,4.2 0 1,0 -8.4,0Z' },
  Pd: { color: 'palladium', marker: 'M-3.8,-3.8H3.8V3.8H-3.8Z' },
  Rh: { color: 'rhodium', marker: 'M0,-5L5,0L0,5L-5,0Z' },
};

/** For a price list and up to three catalysts, in that order. */
export const SUBJECT_STYLES: SeriesStyle[] = [
  {
    color: 'brand',
    marker: 'M0,-5L1.6,-1.9L5,-1.3L2.6,1.2L3.1,4.7L0,3.1L-3.1,4.7L-2.6,1.2L-5,-1.3L-1.6,-1.9Z',
  },
  { color: 'ink', marker: 'M-1.6,-5H1.6V-1.6H5V1.6H1.6V5H-1.6V1.6H-5V-1.6H-1.6Z' },
  { color: 'brass', marker: 'M-4.5,-4.5H4.5L1,0L4.5,4.5H-4.5L-1,0Z' },
  { color: 'rose', marker: 'M-5,-4H5V-1H-5ZM-5,1H5V4H-5Z' },
];
