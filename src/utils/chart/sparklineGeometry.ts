import type { DailyValues } from '@troyline/domain/market';
import { scaleLinear } from 'd3-scale';
import { buildLinePath, findExtent, findLastPoint, mapPositions, type Point } from './paths';

const SPARKLINE_INSET = 3;

interface SparklineGeometry {
  /** The last `periodDayCount` days. */
  periodPath: string;
  /** The days before those; `null` if there are none. */
  earlierPath: string | null;
  lastPoint: Point | null;
}

export function buildSparkline(
  values: DailyValues,
  periodDayCount: number,
  { width, height }: { width: number; height: number },
): SparklineGeometry {
  const positions = mapPositions(values, Number);
  const getX = scaleLinear([0, values.length - 1], [SPARKLINE_INSET, width - SPARKLINE_INSET]);
  const getY = scaleLinear(findExtent(positions) ?? [0, 0], [
    height - SPARKLINE_INSET,
    SPARKLINE_INSET,
  ]);
  const ys = mapPositions(positions, getY);
  const startIndex = ys.length - 1 - periodDayCount;
  return {
    periodPath: buildLinePath(ys.slice(startIndex), (index) => getX(startIndex + index)),
    earlierPath: startIndex > 0 ? buildLinePath(ys.slice(0, startIndex + 1), getX) : null,
    lastPoint: findLastPoint(ys, getX),
  };
}
