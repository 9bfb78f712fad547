/** Formats decimal strings without `Intl`, which goes through binary floats on Hermes. */
import { Decimal, type DecimalString } from './decimal';
import { roundToCents } from './money';

export const NO_PRICE_TEXT = 'No price';

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

/** Only signs that identify one currency. Every other currency is shown by its ISO code. */
const CURRENCY_SIGNS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  INR: '₹',
  MXN: 'MX$',
  NZD: 'NZ$',
  USD: 'US$',
  ZAR: 'R',
};

export function getCurrencySign(currency: string): string {
  return CURRENCY_SIGNS[currency] ?? currency;
}

/** Groups thousands and keeps every decimal that `value` has. */
export function formatNumber(value: DecimalString): string {
  return value
    .replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', MINUS_SIGN);
}

/** For measurements and rates, which round to nearest. Amounts use `formatAmount`. */
export function formatRounded(value: DecimalString, decimals: number): string {
  return formatNumber(new Decimal(value).toFixed(decimals, Decimal.ROUND_HALF_UP));
}

function formatAmount(amount: DecimalString): string {
  return formatNumber(roundToCents(amount));
}

export function formatMoney(amount: DecimalString, currency: string): string {
  const sign = getCurrencySign(currency);
  const prefix = /[A-Z]$/.test(sign) ? sign + NO_BREAK_SPACE : sign;
  return formatAmount(amount).replace(/\d/, (firstDigit) => prefix + firstDigit);
}

export function formatSignedMoney(amount: DecimalString, currency: string): string {
  const isGain = new Decimal(roundToCents(amount)).greaterThan(0);
  return (isGain ? '+' : '') + formatMoney(amount, currency);
}

export function formatPrice(amount: DecimalString | null, currency: string): string {
  return amount === null ? NO_PRICE_TEXT : formatMoney(amount, currency);
}

export function formatOfferRange(
  { offerLow, offerHigh }: { offerLow: DecimalString; offerHigh: DecimalString },
  currency: string,
): string {
  return `${formatMoney(offerLow, currency)} – ${formatMoney(offerHigh, currency)}`;
}
