import { area, line } from 'd3-shape';

/** One position a day; `null` is a gap. Amounts become numbers only to be placed on screen. */
export type Positions = (number | null)[];

export type Extent = [min: number, max: number];

export interface Point {
  x: number;
  y: number;
}

/** A quarter of a point is finer than a phone's pixel, and prints short and exact. */
const roundCoordinate = (coordinate: number | null | undefined) =>
  Math.round(Number(coordinate) * 4) / 4;

export function mapPositions<Value>(
  values: readonly (Value | null)[],
  transform: (value: Value) => number,
): Positions {
  return values.map((value) => (value === null ? null : transform(value)));
}

export function findExtent(positions: Positions): Extent | null {
  const present = positions.filter((position) => position !== null);
  return present.length === 0 ? null : [Math.min(...present), Math.max(...present)];
}

/** Straight segments, so the line never overshoots a real point. A lone point becomes a dot. */
export function buildLinePath(ys: Positions, getX: (index: number) => number): string {
  const generator = line<number | null>()
    .defined((y) => y !== null)
    .x((_, index) => roundCoordinate(getX(index)))
    .y(roundCoordinate)
    .digits(null);
  return generator(ys) ?? '';
}

export function buildBandPath(
  lowerYs: Positions,
  upperYs: Positions,
  getX: (index: number) => number,
): string {
  const generator = area<number | null>()
    .defined((y) => y !== null)
    .x((_, index) => roundCoordinate(getX(index)))
    .y0(roundCoordinate)
    .y1((_, index) => roundCoordinate(upperYs[index]))
    .digits(null);
  return generator(lowerYs) ?? '';
}

export function findLastPoint(ys: Positions, getX: (index: number) => number): Point | null {
  const index = ys.findLastIndex((y) => y !== null);
  const y = ys[index];
  return typeof y === 'number' ? { x: getX(index), y } : null;
}
