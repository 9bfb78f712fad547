/**
 * A price guide holds two assays, ranked at the phone's prices. The phone values them as it values
 * any row, so the guide cannot disagree with the rows.
 */
import type { PricingInputs } from '../api/market';
import type { PriceGuide, RankingPrices } from '../api/priceGuide';
import { computeCatalogValue } from '../catalogValue';
import { Decimal, type DecimalString } from '../decimal';
import { GRAMS_PER_TROY_OUNCE } from '../exact';
import { METALS } from '../metals';
import { CONTENT_FIELDS, computePayable, parseDeductions, type Assay } from '../value';

export const MIN_GUIDE_MATCHES = 5;
export const QUARTILE_FRACTIONS = [0.25, 0.75];

/** The content, in g/t, at which a kg of monolith holds one troy ounce. */
export const OUNCE_PER_KG_GPT = Decimal.mul(GRAMS_PER_TROY_OUNCE, 1000).toFixed();

const PRICE_FIELDS = { Pt: 'pt', Pd: 'pd', Rh: 'rh' } as const;

export function toRankingPrices({ prices, deductions }: PricingInputs): RankingPrices {
  const { payableFractions } = parseDeductions(deductions);
  const rankingPrices: RankingPrices = { costPerKg: deductions.recyclingCostPerKg };
  for (const metal of METALS) {
    const quote = prices.quotes[metal];
    if (!quote) continue;
    rankingPrices[PRICE_FIELDS[metal]] = payableFractions[metal].times(quote.usdPerOz).toFixed();
  }
  return rankingPrices;
}

/** Increases with the catalyst's value; `null` if a contained metal has no price. */
function computeRankingScore(assay: Assay, prices: RankingPrices): Decimal | null {
  let scorePerKg = Decimal.mul(prices.costPerKg, OUNCE_PER_KG_GPT).negated();
  for (const metal of METALS) {
    const contentGpt = new Decimal(assay[CONTENT_FIELDS[metal]]);
    const price = prices[PRICE_FIELDS[metal]];
    if (contentGpt.isZero()) continue;
    if (price === undefined) return null;
    scorePerKg = scorePerKg.plus(contentGpt.times(price));
  }
  return scorePerKg.times(assay.monolithWeightKg);
}

/** What `GET /price-guide` returns, for a caller that holds all the matches. */
export function buildPriceGuide(matches: Assay[], prices: RankingPrices): PriceGuide {
  const rankedMatches = matches
    .flatMap((assay) => {
      const score = computeRankingScore(assay, prices);
      return score ? { assay, score } : [];
    })
    .sort((left, right) => left.score.comparedTo(right.score));
  const quartiles = QUARTILE_FRACTIONS.flatMap(
    (fraction) => rankedMatches[Math.ceil(fraction * rankedMatches.length) - 1]?.assay ?? [],
  );
  // The quartiles of only the matches that have a value would be biased.
  const isComplete = rankedMatches.length === matches.length && matches.length >= MIN_GUIDE_MATCHES;
  return { matchCount: matches.length, quartiles: isComplete ? quartiles : null };
}

/** In ascending order, also when prices have moved since the quartiles were ranked. */
export function valueQuartiles(
  quartiles: Assay[],
  { prices, deductions }: PricingInputs,
): DecimalString[] {
  return quartiles
    .flatMap((assay) => computeCatalogValue(computePayable(assay, deductions), prices)?.net ?? [])
    .sort((left, right) => new Decimal(left).comparedTo(right));
}
