import type { HistorySeries } from '@troyline/domain/api/history';
import type { Day } from '@troyline/domain/days';
import {
  computeHistory,
  computeSparkline,
  createMetalAsset,
  findLastDayWithoutRate,
} from '@troyline/domain/history';
import type { DailyValues, Market } from '@troyline/domain/market';
import { METALS, METAL_NAMES } from '@troyline/domain/metals';
import { removeMarkdowns } from '@troyline/domain/priceLists/totals';
import { YEAR_RANGE } from '@troyline/domain/ranges';
import once from 'lodash/once';
import type { ViewerMarket } from '../viewerMarket';
import { findAsset, type Subject } from '../watchlist/subjects';
import { METAL_STYLES, SUBJECT_STYLES, type SeriesStyle } from './seriesStyle';

export type SeriesYear = Pick<HistorySeries, 'values' | 'current' | 'summaries'>;

/** A series that has a chip. Its year is computed when it is first drawn. */
export interface YearSeries extends Pick<HistorySeries, 'key' | 'kind' | 'label'> {
  style: SeriesStyle;
  /** Absent for a metal. */
  subject?: Subject;
  getYear: () => SeriesYear;
  /** The values before markdowns, from which buyers' offers start. Absent for a metal. */
  getCatalogValues?: () => DailyValues;
}

export interface ChartYear {
  currency: string;
  days: Day[];
  /** The last day is today, and not an earlier day on which the market was last confirmed. */
  isCurrent: boolean;
  lastDayWithoutRate: Day | null;
  series: YearSeries[];
}

/** The `subjects` that have a value, then the metals. `market` sets the currency. */
export function buildChartYear(
  subjects: Subject[],
  viewerMarket: ViewerMarket,
  market: Market,
  serverDay: Day,
): ChartYear {
  const subjectSeries = subjects.flatMap((subject, index): YearSeries | [] => {
    const asset = findAsset(subject, viewerMarket);
    const style = SUBJECT_STYLES[index];
    if (!asset || !style) return [];
    const getCatalogAsset = () =>
      subject.kind === 'priceList'
        ? viewerMarket.getListAsset(removeMarkdowns(subject.items))
        : asset;
    return {
      key: subject.id,
      kind: subject.kind,
      label: subject.label,
      style,
      subject,
      getYear: once(() => computeHistory(asset, market, YEAR_RANGE)),
      getCatalogValues: once(() => computeSparkline(getCatalogAsset(), market, YEAR_RANGE)),
    };
  });
  const metalSeries = METALS.map((metal): YearSeries => ({
    key: metal,
    kind: 'metal',
    label: METAL_NAMES[metal],
    style: METAL_STYLES[metal],
    getYear: once(() => computeHistory(createMetalAsset(metal), market, YEAR_RANGE)),
  }));
  return {
    currency: market.current.currency,
    days: market.days.map(({ day }) => day),
    isCurrent: market.today === serverDay,
    lastDayWithoutRate: findLastDayWithoutRate(market, YEAR_RANGE),
    series: [...subjectSeries, ...metalSeries],
  };
}
