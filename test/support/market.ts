import { listRangeDays } from '@troyline/domain/days';
import { buildMarket } from '@troyline/domain/market';
import { mapMetals } from '@troyline/domain/metals';
import { scalePrices } from '@troyline/domain/prices';

export const TODAY = '2024-09-30';

export const DEFAULT_DEDUCTIONS = {
  regionCode: 'default',
  recoveryPt: '0.95',
  recoveryPd: '0.95',
  recoveryRh: '0.85',
  moisturePct: '1',
  recyclingCostPerKg: '4',
  logisticsPerUnit: '6',
};

export function toScaledPrices({ usdPerOz, perUsd }) {
  const quotes = mapMetals((metal) => (usdPerOz[metal] ? { usdPerOz: usdPerOz[metal] } : null));
  return scalePrices({ quotes, perUsd });
}

/** `getPrices(daysAgo)` returns that day's quotes by metal and its rates by currency. */
export function createMarket(getPrices, { currency = 'USD', today = TODAY } = {}) {
  const rows = listRangeDays(today, 400).map((day, index) => ({ day, ...getPrices(400 - index) }));
  const listValues = (symbol) =>
    rows.filter((row) => row[symbol]).map((row) => [row.day, String(row[symbol])]);
  return buildMarket({
    today,
    currency,
    closes: mapMetals((metal) =>
      listValues(metal).map(([day, usdPerOz]) => ({ usdPerOz, quotedAt: `${day}T12:00:00.000Z` })),
    ),
    rates: listValues(currency).map(([day, perUsd]) => ({ day, perUsd })),
  });
}
