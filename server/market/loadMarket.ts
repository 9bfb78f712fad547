import { listRangeDays, toDay } from '@troyline/domain/days';
import { MAX_CARRY_DAYS, buildMarket, type Market } from '@troyline/domain/market';
import { YEAR_RANGE } from '@troyline/domain/ranges';
import { DEFAULT_REGION } from '@troyline/domain/regions';
import type { Valuation } from '@troyline/domain/valuation';
import type { Database } from '../database/connect';
import { selectCloses, selectDailyRates } from './queries';

export async function loadMarket(db: Database, currency: string, now: Date): Promise<Market> {
  const today = toDay(now);
  const days = listRangeDays(today, YEAR_RANGE + MAX_CARRY_DAYS);
  const closes = {
    Pt: await selectCloses(db, { metal: 'Pt', days, now }),
    Pd: await selectCloses(db, { metal: 'Pd', days, now }),
    Rh: await selectCloses(db, { metal: 'Rh', days, now }),
  };
  const previousCloseDays = Object.values(closes).flatMap((quotes) => {
    const previousClose = quotes.at(-2);
    return previousClose ? listRangeDays(toDay(previousClose.quotedAt), MAX_CARRY_DAYS) : [];
  });
  const rates = await selectDailyRates(db, {
    currency,
    days: [...previousCloseDays, ...days],
    now,
  });
  return buildMarket({ today, closes, currency, rates });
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
