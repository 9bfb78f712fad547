import { countDaysBetween, toDay } from '@troyline/domain/days';
import { MAX_CARRY_DAYS } from '@troyline/domain/market';
import { formatCount } from '@troyline/domain/text';
import { RATE_SERIES, type PriceSeries } from './priceSeries';
import type { ComparedPrice, PriceReview } from './reviewPrices';

/** Each symbol's latest price as it was understood, then what users will not see, with its remedy. */
export function summarizePrices(review: PriceReview, series: PriceSeries, now: Date): string[] {
  const describePrice = (price: ComparedPrice, value = price.value) =>
    `${series.describePrice(price.symbol, value)} on ${toDay(price.pricedAt)}`;
  const latestPrices = [...review.latestPrices.values()];
  const lines = latestPrices.map((price) => describePrice(price));

  const { overriddenCount, lastOverridden } = review;
  if (lastOverridden?.overridingValue) {
    lines.push(
      `Users will not see ${formatCount(overriddenCount, series.noun)} of this file, because a later ` +
        `one of the same day is stored: ${describePrice(lastOverridden, lastOverridden.overridingValue)}. ` +
        "To show the file's instead, repeat this command with --replace-days.",
    );
  }

  const expiredSymbols = latestPrices
    .filter(({ nextAt }) => nextAt === null)
    .filter(({ pricedAt }) => countDaysBetween(toDay(pricedAt), toDay(now)) > MAX_CARRY_DAYS)
    .map(({ symbol }) => symbol);
  if (series === RATE_SERIES && expiredSymbols.length > 0) {
    lines.push(
      `Users will see USD instead of ${expiredSymbols.join(', ')} until there is a rate of the ` +
        `last ${MAX_CARRY_DAYS} days. Run "import fx" with newer rates, or "refresh".`,
    );
  }
  return lines;
}
