import { computeCatalogValue } from '@troyline/domain/catalogValue';
import {
  buildPriceGuide,
  toRankingPrices,
  valueQuartiles,
} from '@troyline/domain/search/priceGuide';
import { mapMetals } from '@troyline/domain/metals';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import { computePayable } from '@troyline/domain/value';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { generateCatalysts } from '../../dev/sample/generateCatalysts';
import { deductionsArbitrary, pricesArbitrary } from '../../test/support/arbitraries';
import { shareCatalog } from '../../test/support/searchCatalog';
import { test } from '../../test/support/serverTest';
import { MAX_BRAND_GUIDE_MATCHES, MAX_GUIDE_MATCHES } from './selectPriceGuide';

const RANKING_PRICES = { pt: '1000', pd: '1000', rh: '5000', costPerKg: '0' };

async function requestGuide({ sendRequest }, q, prices = RANKING_PRICES) {
  return (await sendRequest(`GET /price-guide?${new URLSearchParams({ q, ...prices })}`)).body;
}

/** The nth catalyst weighs n kg, so its weight is its rank by value. */
const listRankedCatalysts = (count) =>
  Array.from({ length: count }, (_, index) => ({
    code: `K${index}`,
    monolithWeightKg: String(index + 1),
  }));

test.for([
  { matchCount: 5, ranks: ['2', '4'] },
  { matchCount: 8, ranks: ['2', '6'] },
  { matchCount: 38, ranks: ['10', '29'] },
])('of $matchCount matches, the guide takes the ranks $ranks', async (expected, { backend }) => {
  await backend.seed.addCatalysts(listRankedCatalysts(expected.matchCount));
  const { matchCount, quartiles } = await requestGuide(backend, 'vw golf');
  expect({ matchCount, ranks: quartiles.map((assay) => assay.monolithWeightKg) }).toEqual(expected);
});

test('four matches have no quartiles', async ({ backend, seed }) => {
  await seed.addCatalysts(listRankedCatalysts(4));
  expect(await requestGuide(backend, 'vw golf')).toEqual({ matchCount: 4, quartiles: null });
});

test('a withdrawn catalyst is not counted', async ({ backend, seed }) => {
  const [catalyst] = await seed.addCatalysts(listRankedCatalysts(6));
  await seed.withdrawCatalyst(catalyst);
  expect(await requestGuide(backend, 'vw golf')).toMatchObject({ matchCount: 5 });
});

test('a wide brand has a guide only once the model is added', async ({ backend, seed }) => {
  const matchCount = MAX_BRAND_GUIDE_MATCHES + 1;
  await seed.addCatalysts(listRankedCatalysts(matchCount));
  expect(await requestGuide(backend, 'vw')).toEqual({ matchCount: null, quartiles: null });
  expect(await requestGuide(backend, 'vw golf')).toMatchObject({ matchCount });
});

test('more than MAX_GUIDE_MATCHES matches are not ranked', async ({ backend, seed }) => {
  await seed.addCatalysts(listRankedCatalysts(MAX_GUIDE_MATCHES + 1));
  expect(await requestGuide(backend, 'vw golf')).toEqual({ matchCount: null, quartiles: null });
});

test('a malformed price is rejected by name', async ({ backend }) => {
  const { message } = await requestGuide(backend, 'vw golf', { ...RANKING_PRICES, pd: '1e9' });
  expect(message).toMatch(/pd.* must be a number/);
});

describe("at any prices, the guide shows the rows' own values", () => {
  const catalog = shareCatalog(() => [...generateCatalysts(2000, 3)]);

  const inputsArbitrary = fc
    .tuple(pricesArbitrary, deductionsArbitrary, fc.constantFrom(null, null, null, 'Rh'))
    .map(([{ usdPerOz, perUsd }, deductions, unquotedMetal]) => {
      const quotes = mapMetals((metal) =>
        metal === unquotedMetal ? null : { usdPerOz: usdPerOz[metal] },
      );
      return { deductions, prices: { currency: 'ZAR', perUsd, quotes } };
    });
  const queryArbitrary = fc.constantFrom('vw golf', 'vw golf 2008', 'toyota', 'Mazda 3', 'co');

  function listQuartileValues(matches, { prices, deductions }) {
    const values = matches
      .flatMap((match) => computeCatalogValue(computePayable(match, deductions), prices)?.net ?? [])
      .sort((left, right) => left - right);
    if (values.length < Math.max(5, matches.length)) return [];
    return [values.length / 4, (3 * values.length) / 4].map((rank) => values[Math.ceil(rank) - 1]);
  }

  test.each([
    ['the server', (q, _matches, prices) => requestGuide(catalog, q, prices)],
    ['the phone', (_q, matches, prices) => buildPriceGuide(matches, prices)],
  ])('when %s ranks them', (_, getGuide) =>
    fc.assert(
      fc.asyncProperty(queryArbitrary, inputsArbitrary, async (q, inputs) => {
        const matches = searchInMemory(catalog.catalysts, { q, mode: 'model' }).items;
        const { matchCount, quartiles } = await getGuide(q, matches, toRankingPrices(inputs));
        expect(matchCount).toBe(matches.length);
        expect(valueQuartiles(quartiles ?? [], inputs)).toEqual(
          listQuartileValues(matches, inputs),
        );
      }),
    ),
  );
});
