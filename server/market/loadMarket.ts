import { listRangeDays, toDay, type Day } from '@troyline/domain/days';
import { MAX_CARRY_DAYS, type DailyValues, type MetalCloses } from '@troyline/domain/market';
import { METALS, mapMetals } from '@troyline/domain/metals';
import { YEAR_RANGE } from '@troyline/domain/ranges';
import { DEFAULT_REGION } from '@troyline/domain/regions';
import type { Valuation } from '@troyline/domain/valuation';
import type { Database } from '../database/connect';
import { selectCloses, selectDailyRates, type DailyPrice } from './queries';

function toDailyValues(rows: DailyPrice[], days: Day[]): DailyValues {
  const pricesByDay = new Map(rows.map(({ day, price }) => [day, price]));
  return days.map((day) => pricesByDay.get(day) ?? null);
}

/** The closes of the past year, and each metal's last two closes however old. */
export async function loadMetalCloses(db: Database, now: Date): Promise<MetalCloses> {
  const yearDays = listRangeDays(toDay(now), YEAR_RANGE + MAX_CARRY_DAYS);
  const closes = {
    Pt: await selectCloses(db, { metal: 'Pt', days: yearDays, now }),
    Pd: await selectCloses(db, { metal: 'Pd', days: yearDays, now }),
    Rh: await selectCloses(db, { metal: 'Rh', days: yearDays, now }),
  };
  // A close is converted at a rate that may be carried forward from the days before it.
  const lastCloseDays = METALS.flatMap((metal) => closes[metal].slice(-2)).flatMap(({ day }) =>
    listRangeDays(day, MAX_CARRY_DAYS),
  );
  const days = [...new Set([...lastCloseDays, ...yearDays])].sort();
  return {
    days,
    usdPerOz: mapMetals((metal) => toDailyValues(closes[metal], days)),
    quotedAt: mapMetals((metal) => closes[metal].at(-1)?.quotedAt ?? null),
  };
}

export async function loadRates(
  db: Database,
  request: { currency: string; days: Day[]; now: Date },
): Promise<DailyValues> {
  return toDailyValues(await selectDailyRates(db, request), request.days);
}

/** A region without deduction settings uses the default row. */
export function loadDeductions(db: Database, region: string): Promise<Valuation['deductions']> {
  return db
    .selectFrom('deductionSettings')
    .selectAll()
    .where('regionCode', 'in', [region, DEFAULT_REGION])
    .orderBy((expression) => expression('regionCode', '=', DEFAULT_REGION))
    .executeTakeFirstOrThrow();
}
