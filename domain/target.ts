/** A value that a user waits for, and the record of when it was passed. */
import { z } from 'zod';
import type { Day } from './days';
import { Decimal, type DecimalString } from './decimal';
import { floorToCents, toAmount, type ExactAmount } from './exact';
import type { Asset, DatedValue } from './history';
import type { Market } from './market';
import { computeChange, roundToCents } from './money';

export const moneySchema = z.object({
  amount: z.string().regex(/^\d+(\.\d+)?$/),
  currency: z.string(),
});

const passSchema = z.object({
  firstDay: z.string(),
  furthest: z.object({ day: z.string(), value: z.string() }),
  /** Of `furthest`. The target may have moved to another currency since. */
  currency: z.string(),
});

/** Release 1.0.0 stored only the amount and the currency. */
export const targetSchema = moneySchema.extend({
  direction: z.enum(['up', 'down']).default('up'),
  /** The closes from `startDay` count for as long as the asset has this fingerprint. */
  tracking: z
    .object({ startDay: z.string(), fingerprint: z.string(), pass: passSchema.nullable() })
    .nullable()
    .default(null),
  /** A pass that was found before the history was last rewritten. */
  earlierPass: passSchema.nullable().default(null),
});

export type Money = z.infer<typeof moneySchema>;
export type Pass = z.infer<typeof passSchema>;
export type Target = z.infer<typeof targetSchema>;
type Threshold = Pick<Target, 'amount' | 'direction'>;

/** Whether `value`, as displayed, is at or beyond the threshold. */
export function isAtOrBeyond(value: DecimalString, { amount, direction }: Threshold): boolean {
  const displayedValue = new Decimal(roundToCents(value));
  return direction === 'up' ? displayedValue.gte(amount) : displayedValue.lte(amount);
}

/** Returns `null` if `money` equals the displayed `value`, which leaves it without a direction. */
export function createTarget(money: Money, value: DecimalString): Target | null {
  const { direction } = computeChange(value, money.amount);
  return direction === 'flat' ? null : { ...money, direction, tracking: null, earlierPass: null };
}

/** The earlier day wins a tie. */
function pickFurther(earlier: DatedValue, later: DatedValue, direction: Target['direction']) {
  const threshold = { amount: roundToCents(later.value), direction };
  return isAtOrBeyond(earlier.value, threshold) ? earlier : later;
}

/** Over the closes from `startDay`. Today has no close yet. */
export function findTargetCourse(
  threshold: Threshold,
  asset: Asset,
  market: Market,
  startDay: Day,
) {
  let firstDay: Day | null = null;
  let furthest: DatedValue | null = null;
  let maxProgress: ExactAmount | null = null;
  for (const marketDay of market.days.slice(0, -1)) {
    const value = marketDay.day >= startDay ? asset.computeValue(marketDay) : null;
    if (value === null) continue;
    const progress = threshold.direction === 'up' ? floorToCents(value) : -floorToCents(value);
    if (maxProgress !== null && progress <= maxProgress) continue;
    maxProgress = progress;
    furthest = { day: marketDay.day, value: toAmount(value) };
    if (!firstDay && isAtOrBeyond(furthest.value, threshold)) firstDay = furthest.day;
  }
  return { firstDay, furthest };
}

/** The first day on which the target was passed, and the furthest close since. */
export function getPass({ earlierPass, tracking, direction }: Target): Pass | null {
  const latestPass = tracking?.pass;
  if (!earlierPass || !latestPass) return latestPass ?? earlierPass;
  const furthest =
    earlierPass.currency === latestPass.currency
      ? pickFurther(earlierPass.furthest, latestPass.furthest, direction)
      : latestPass.furthest;
  return { ...latestPass, firstDay: earlierPass.firstDay, furthest };
}

/**
 * Brings the record of passes up to date. New items, assays or deductions rewrite the history, so
 * the target then keeps the pass that it has found and counts afresh from `today`. `market` is in
 * the target's currency, or `null` if there is no rate for that.
 */
export function trackTarget(
  target: Target,
  asset: Asset,
  market: Market | null,
  today: Day,
): Target {
  const { fingerprint } = asset;
  let { tracking, earlierPass } = target;
  if (tracking?.fingerprint !== fingerprint) {
    earlierPass = getPass(target);
    tracking = { startDay: today, fingerprint, pass: null };
  }
  if (market) {
    const { firstDay, furthest } = findTargetCourse(target, asset, market, tracking.startDay);
    const pass = firstDay && furthest ? { firstDay, furthest, currency: target.currency } : null;
    tracking = { ...tracking, pass };
  }
  return { ...target, tracking, earlierPass };
}

/** The same target at today's rates. It keeps the pass that it has found and counts afresh. */
export function convertTarget(target: Target, from: Market, to: Market): Target {
  const amount = Decimal.mul(target.amount, to.current.perUsd).dividedBy(from.current.perUsd);
  return {
    amount: roundToCents(amount.toFixed()),
    currency: to.current.currency,
    direction: target.direction,
    tracking: null,
    earlierPass: getPass(target),
  };
}

const SUGGESTED_DIGIT_COUNT = 3;

/** A round amount about `stepPct` percent from `value`. */
export function suggestTargetAmount(value: DecimalString, stepPct: number): DecimalString {
  const amount = Decimal.mul(value, 100 + stepPct).dividedBy(100);
  return amount.toSignificantDigits(SUGGESTED_DIGIT_COUNT).toDecimalPlaces(2).toFixed();
}
