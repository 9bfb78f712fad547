import type { DailyValues } from '@troyline/domain/history';
import { computeChange, type Change } from '@troyline/domain/money';
import { scaleLinear } from 'd3-scale';
import { buildLinePath, findExtent, findLastPoint, mapPositions, type Point } from './paths';

const SPARKLINE_INSET = 3;

export function buildSparkline(
  values: DailyValues,
  { width, height }: { width: number; height: number },
): { path: string; lastPoint: Point | null } {
  const positions = mapPositions(values, Number);
  const getX = scaleLinear([0, values.length - 1], [SPARKLINE_INSET, width - SPARKLINE_INSET]);
  const getY = scaleLinear(findExtent(positions) ?? [0, 0], [
    height - SPARKLINE_INSET,
    SPARKLINE_INSET,
  ]);
  const ys = mapPositions(positions, getY);
  return { path: buildLinePath(ys, getX), lastPoint: findLastPoint(ys, getX) };
}

/** The change from a sparkline's first value to its last, and the days between the two. */
export function getSparklineTrend(
  values: DailyValues,
): { change: Change; dayCount: number } | null {
  const firstIndex = values.findIndex((value) => value !== null);
  const lastIndex = values.findLastIndex((value) => value !== null);
  const [first, last] = [values[firstIndex], values[lastIndex]];
  if (!first || !last || firstIndex === lastIndex) return null;
  return { change: computeChange(first, last), dayCount: lastIndex - firstIndex };
}
