export const RANGES = [7, 30, 90, 365] as const;
export type Range = (typeof RANGES)[number];

export const SPARKLINE_RANGE = 30;
export const YEAR_RANGE = 365;

/** Takes the points of `range` from a longer daily list that also ends today. */
export function sliceRange<Point>(points: readonly Point[], range: Range): Point[] {
  return points.slice(-(range + 1));
}
