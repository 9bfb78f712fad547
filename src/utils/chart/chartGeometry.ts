import { MAX_DISCOUNT_PCT, MIN_DISCOUNT_PCT } from '@troyline/domain/catalogValue';
import { sliceRange } from '@troyline/domain/ranges';
import { FONT_SIZES, estimateTextWidth } from '../theme';
import type { ChartModel, ChartSeries } from './chartModel';
import { DATE_LABEL_OVERHANG, buildDateTicks, type DateTick } from './dateAxis';
import { formatPointDay } from './describeChart';
import {
  buildBandPath,
  buildLinePath,
  findExtent,
  findLastPoint,
  mapPositions,
  type Point,
  type Positions,
} from './paths';
import {
  extendToReferences,
  placeReferences,
  type Reference,
  type ReferenceMark,
} from './referenceLines';
import type { SeriesStyle } from './seriesStyle';
import { buildValueAxis } from './valueAxis';

export interface Size {
  width: number;
  height: number;
}

export interface ChartLine {
  key: string;
  style: SeriesStyle;
  path: string;
  ys: Positions;
  lastPoint: Point | null;
}

export interface ChartGeometry extends Size {
  plot: { left: number; right: number; top: number; bottom: number };
  dayWidth: number;
  lines: ChartLine[];
  bandPath: string | null;
  referenceMarks: ReferenceMark[];
  valueTicks: { y: number; label: string }[];
  dateTicks: DateTick[];
}

/** What is drawn with a single catalyst or list. */
export interface ChartOverlays {
  hasOfferBand?: boolean;
  references?: Reference[];
}

/** Room for the cursor's date above the plot, and for the date labels below it. */
const PLOT_INSETS = { top: 24, bottom: 26, left: DATE_LABEL_OVERHANG };
const AXIS_GAP = 14;

function toPositions(model: ChartModel, { values, start }: ChartSeries): Positions {
  if (!start) return [];
  if (!model.isComparison) return mapPositions(values, Number);
  const startPosition = Number(start.value);
  const percentages = mapPositions(values, (value) => (Number(value) / startPosition - 1) * 100);
  return percentages.fill(null, 0, start.index);
}

function discountPositions(positions: Positions, discountPct: string): Positions {
  return mapPositions(positions, (position) => position * (1 - Number(discountPct) / 100));
}

/** Returns `null` if the model has nothing to draw. */
export function buildChartGeometry(
  model: ChartModel,
  { width, height }: Size,
  { hasOfferBand, references = [] }: ChartOverlays = {},
): ChartGeometry | null {
  const plotted = model.series.map((series) => ({
    ...series,
    positions: toPositions(model, series),
  }));
  const catalogValues =
    hasOfferBand && !model.isComparison && model.series[0]?.getCatalogValues?.();
  const bandSource = catalogValues
    ? mapPositions(sliceRange(catalogValues, model.range), Number)
    : [];
  const bandLow = discountPositions(bandSource, MAX_DISCOUNT_PCT);
  const bandHigh = discountPositions(bandSource, MIN_DISCOUNT_PCT);
  const extent = findExtent(bandLow.concat(bandHigh, ...plotted.map(({ positions }) => positions)));
  if (!extent) return null;

  const { domain, ticks } = buildValueAxis(
    extendToReferences(extent, references),
    model.isComparison ? 'percent' : 'money',
  );
  const labelWidths = ticks.map(({ label }) => estimateTextWidth(label, FONT_SIZES.caption));
  const plot = {
    left: PLOT_INSETS.left,
    right: width - Math.max(...labelWidths) - AXIS_GAP,
    top: PLOT_INSETS.top,
    bottom: height - PLOT_INSETS.bottom,
  };
  const dayWidth = (plot.right - plot.left) / (model.days.length - 1);
  const unitHeight = (plot.bottom - plot.top) / (domain[1] - domain[0]);
  const getX = (dayIndex: number) => plot.left + dayIndex * dayWidth;
  const getY = (position: number) => plot.bottom - (position - domain[0]) * unitHeight;
  const lines = plotted.map(({ key, style, positions }) => {
    const ys = mapPositions(positions, getY);
    return { key, style, ys, path: buildLinePath(ys, getX), lastPoint: findLastPoint(ys, getX) };
  });
  const lastLabel = formatPointDay(model, model.today, 'short');

  return {
    width,
    height,
    plot,
    dayWidth,
    lines,
    referenceMarks: placeReferences(references, lines[0]?.ys ?? [], getY, plot),
    bandPath: catalogValues
      ? buildBandPath(mapPositions(bandLow, getY), mapPositions(bandHigh, getY), getX)
      : null,
    valueTicks: ticks.map(({ value, label }) => ({ y: getY(value), label })),
    dateTicks: buildDateTicks(model.days, plot.right - plot.left, lastLabel).map((tick) => ({
      ...tick,
      x: plot.left + tick.x,
    })),
  };
}
