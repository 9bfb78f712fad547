export const RANGES = [7, 30, 90, 365] as const;
export type Range = (typeof RANGES)[number];

export const SPARKLINE_RANGE = 30;
export const YEAR_RANGE = 365;

/** Takes today and the `dayCount` days before it from a longer daily list. */
export function sliceRange<Point>(points: readonly Point[], dayCount: number): Point[] {
  return points.slice(-(dayCount + 1));
}
