import { countDaysBetween, type Day } from '@troyline/domain/days';
import type { Market } from '@troyline/domain/market';
import { YEAR_RANGE, type Range } from '@troyline/domain/ranges';
import { findPeriodStart, type Period } from '@troyline/domain/trend';
import { formatDay, formatRecentDay } from './dates';

export function describeRange(range: Range): string {
  return range === YEAR_RANGE ? 'a year' : `${range} days`;
}

/** `in 30 days` if the prices cover the whole period, else `since 28 Sep` or `since Fri 27 Sep`. */
export function describePeriod(period: Period, startDay: Day, today: Day): string {
  if (period === 'day') return `since ${formatDay(startDay, 'weekday')}`;
  return countDaysBetween(startDay, today) === period
    ? `in ${describeRange(period)}`
    : `since ${formatRecentDay(startDay, today)}`;
}

/** The caption over rows or tiles. One whose own prices start on another day names that day. */
export function describeMarketPeriod(
  market: Market | undefined,
  period: Period,
): string | undefined {
  const startDay = market && findPeriodStart(market, period);
  return startDay && startDay !== market.today
    ? describePeriod(period, startDay, market.today)
    : undefined;
}

export function describeChangePeriod(
  market: Market | undefined,
  period: Period,
): string | undefined {
  const periodText = describeMarketPeriod(market, period);
  return periodText && `Change ${periodText}`;
}
