import { listRangeDays } from '@troyline/domain/days';
import { buildMarkets } from '@troyline/domain/market';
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
export function createMarketInputs(
  getPrices,
  { region = 'ZA', currency = 'USD', extraCurrencies = [], today = TODAY } = {},
) {
  const days = listRangeDays(today, 400);
  const rows = days.map((day, index) => ({ day, ...getPrices(400 - index) }));
  const getColumn = (symbol) => rows.map((row) => (row[symbol] ? String(row[symbol]) : null));
  return {
    region,
    currency,
    days,
    usdPerOz: mapMetals(getColumn),
    quotedAt: mapMetals((metal) => {
      const lastRow = rows.findLast((row) => row[metal]);
      return lastRow ? `${lastRow.day}T12:00:00.000Z` : null;
    }),
    rates: Object.fromEntries(
      [currency, ...extraCurrencies].map((code) => [code, getColumn(code)]),
    ),
    deductions: DEFAULT_DEDUCTIONS,
  };
}

export function createMarket(getPrices, options) {
  const { currency, rates, ...closes } = createMarketInputs(getPrices, options);
  const markets = buildMarkets(closes);
  return markets.convertMarket(currency, rates[currency]) ?? markets.usdMarket;
}
