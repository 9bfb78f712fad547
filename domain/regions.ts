import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { BASE_CURRENCY } from './market';

/** The deduction settings that apply to every region without its own. */
export const DEFAULT_REGION = 'default';

/** The region and currency in which amounts are worked out. */
export interface Pricing {
  region: string;
  currency: string;
}

const countriesByCode = new Map(Object.entries(countries));
const currenciesByCode = new Map(Object.entries(currencies));

export const REGION_CODES = [...countriesByCode.keys()];

/** ISO 4217 units of account, which nobody is paid in. */
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'USN', 'UYI'];

/** Currencies that a country uses today. ISO 4217 also has codes for metals and for testing. */
export const CURRENCY_CODES: string[] = [
  ...new Set(Object.values(countries).flatMap((country) => country.currency)),
]
  .filter((code) => !FUND_CODES.includes(code))
  .sort();

export function isRegionCode(code: string): boolean {
  return countriesByCode.has(code);
}

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_CODES.includes(code);
}

export function getRegionName(region: string): string {
  return countriesByCode.get(region)?.name ?? region;
}

/** The other names that people look a region up by: its code, its own name, `UK`, `Turkey`. */
export function getRegionAliases(region: string): string[] {
  const country = countriesByCode.get(region);
  return country ? [region, country.native, ...(country.alias ?? [])] : [];
}

export function getRegionCurrency(region: string): string {
  return countriesByCode.get(region)?.currency[0] ?? BASE_CURRENCY;
}

export function getCurrencyName(currency: string): string {
  return currenciesByCode.get(currency)?.name ?? currency;
}
