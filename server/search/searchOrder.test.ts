import { isSearchable, toSearchKey } from '@troyline/domain/search/keys';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { generateCatalysts } from '../../dev/sample/generateCatalysts';
import { createRandom } from '../../dev/sample/random';
import { generateDamagedQueries } from '../../test/support/damageCode';
import { searchAllPages, shareCatalog } from '../../test/support/searchCatalog';

const describeMatches = (items) =>
  items.map(({ id, code, match, matchedAlias }) => `${code} ${match} ${matchedAlias} ${id}`);

function assertSameOrder(catalog, queryArbitrary) {
  const requestArbitrary = fc.record({
    q: queryArbitrary.filter(isSearchable),
    mode: fc.constantFrom('code', 'model'),
    fallback: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(requestArbitrary, async (request) => {
      const serverItems = await searchAllPages(catalog, { ...request, values: false });
      const phoneItems = searchInMemory(catalog.catalysts, request).items;
      expect(describeMatches(serverItems)).toEqual(describeMatches(phoneItems));
    }),
    { numRuns: 300 },
  );
}

describe('where many codes are equal or alike, the server and the phone agree', () => {
  const createTextArbitrary = (characters, maxLength) =>
    fc.string({ unit: fc.constantFrom(...characters), minLength: 2, maxLength });
  const codeArbitrary = createTextArbitrary('AB8O01k -', 8).filter(isSearchable);
  const catalystArbitrary = fc.record({
    id: fc.noBias(fc.uuid()),
    code: codeArbitrary,
    serialAliases: fc.array(codeArbitrary, { maxLength: 2 }),
    brand: fc.constantFrom('VW', 'Volkswagen', 'Mazda', 'Škoda', ''),
    carModels: fc.shuffledSubarray(['Golf', 'Golf V', 'Gol', 'Mazda3', '3', '323', 'CX-3'], {
      maxLength: 2,
    }),
  });
  const catalog = shareCatalog(() => fc.sample(catalystArbitrary, 200));

  test('on the order of codes', () =>
    assertSameOrder(catalog, createTextArbitrary('AB8O01K ?', 6)));

  test('on the order of cars', () => {
    const wordArbitrary = fc.constantFrom(
      ...'vw vol mazda skoda gol golf v 3 cx 2008 ab'.split(' '),
    );
    const wordsArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 3 });
    return assertSameOrder(
      catalog,
      wordsArbitrary.map((words) => words.join(' ')),
    );
  });
});

describe('on a generated catalog, the server and the phone agree', () => {
  const catalog = shareCatalog(() => [...generateCatalysts(1000, 7)]);

  test('on the order of the matches of a part of a code', () => {
    const partArbitrary = fc
      .tuple(fc.constantFrom(...catalog.catalysts), fc.nat(5), fc.integer({ min: 2, max: 6 }))
      .map(([{ code }, start, length]) => toSearchKey(code).slice(start, start + length));
    return assertSameOrder(catalog, partArbitrary);
  });

  test('on the order of the matches of a damaged code', () => {
    const queries = generateDamagedQueries(catalog.catalysts, {
      count: 300,
      random: createRandom(8),
    });
    return assertSameOrder(catalog, fc.constantFrom(...queries.map(({ q }) => q)));
  });
});
