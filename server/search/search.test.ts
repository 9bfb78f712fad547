import { readFileSync } from 'node:fs';
import { toSearchKey } from '@troyline/domain/search/keys';
import { searchInMemory } from '@troyline/domain/search/searchInMemory';
import { parse } from 'csv-parse/sync';
import { describe, expect } from 'vitest';
import { generateCatalysts } from '../../dev/sample/generateCatalysts';
import { createRandom } from '../../dev/sample/random';
import { generateDamagedQueries } from '../../test/support/damageCode';
import { SEARCH_CASES, SEARCH_CATALOG } from '../../test/support/searchCases';
import { searchAllPages, searchPage, shareCatalog } from '../../test/support/searchCatalog';
import { test } from '../../test/support/serverTest';

const readCases = (name, delimiter) =>
  parse(readFileSync(`test/cases/${name}`), { columns: true, delimiter });

describe('kinds of query', () => {
  const catalog = shareCatalog(() => SEARCH_CATALOG);

  test.each(SEARCH_CASES)('$q in $mode mode', async ({ q, mode, expected }) => {
    expect(await searchPage(catalog, { q, mode, fallback: true })).toMatchObject(expected);
  });

  test('without fallback, a search stays in the requested mode', async () => {
    expect(await searchPage(catalog, { q: 'vw golf' })).toMatchObject({ items: [], mode: 'code' });
  });
});

describe('worked answers', () => {
  const catalog = shareCatalog(() =>
    readCases('search-catalog.csv', ',').map(({ code, aliases, brand, models }) => ({
      code,
      brand,
      serialAliases: aliases ? [aliases] : [],
      carModels: models.split('|'),
    })),
  );

  test.each(readCases('search.tsv', '\t'))(
    '$mode $query: $why',
    async ({ mode, query, first, match }) => {
      const [item] = (await searchPage(catalog, { mode, q: query })).items;
      expect({ first: item?.code ?? '', match: item?.match ?? '' }).toEqual({ first, match });
    },
  );

  test('matches come in the order exact, prefix, partial, close', async () => {
    const { items } = await searchPage(catalog, { q: '1k0178ea' });
    expect(items.map(({ code, match }) => `${match} ${code}`)).toEqual([
      'exact 1K0 178 EA',
      'prefix 1K0 178 EAB',
      'partial X1K0 178 EA7',
      'close 1K0 178 CA',
    ]);
  });

  test('a row names the alias that matched', async () => {
    const { items } = await searchPage(catalog, { q: '701 DQ' });
    expect(items[0].matchedAlias).toBe('1K0 131 701 DQ');
  });

  test('a catalyst whose code and alias both match is listed once', async () => {
    expect((await searchPage(catalog, { q: '7805092/7805145' })).items).toHaveLength(1);
  });

  test.each(['?N0 131 7?1 BL', '1?1 701 BL', '1?1 7O1 BL', '?NO 131 701 B'])(
    '"%s" finds its code',
    async (q) => {
      const { items } = await searchPage(catalog, { q });
      expect(items[0]).toMatchObject({ code: '6N0 131 701 BL', match: 'close' });
    },
  );

  test.each(["ZZ'; --", 'Z%Z', 'Z_Z', 'zz:* | !a'])('"%s" stays text in both modes', async (q) => {
    for (const mode of ['code', 'model']) {
      expect((await searchPage(catalog, { q, mode })).items).toEqual([]);
    }
  });
});

describe('50,000 generated catalysts', () => {
  const catalog = shareCatalog(() => [...generateCatalysts(50_000, 4)]);

  test('at least 97% of damaged codes of five or more characters are in the first five', async () => {
    const catalysts = catalog.catalysts.filter(({ code }) => toSearchKey(code).length >= 5);
    const queries = generateDamagedQueries(catalysts, { count: 1500, random: createRandom(5) });
    let foundCount = 0;
    for (const { id, q } of queries) {
      const { items } = await searchPage(catalog, { q });
      if (items.slice(0, 5).some((item) => item.id === id)) foundCount++;
    }
    expect(foundCount / queries.length).toBeGreaterThanOrEqual(0.97);
  });

  test.each([
    { q: 'KT 60', mode: 'code' },
    { q: '777', mode: 'code' },
    { q: 'vw golf pol', mode: 'model' },
  ])('the pages of $q hold each direct match exactly once', async (query) => {
    const listDirectMatches = (items) =>
      items
        .filter(({ match }) => match !== 'close')
        .map(({ id, match }) => `${id} ${match}`)
        .sort();
    const expected = listDirectMatches(searchInMemory(catalog.catalysts, query).items);
    expect(listDirectMatches(await searchAllPages(catalog, query))).toEqual(expected);
  });

  test('there are at most 10 close matches', async () => {
    const items = await searchAllPages(catalog, { q: 'K123' });
    expect(items.filter(({ match }) => match === 'close')).toHaveLength(10);
  });
});

test('many matching aliases of one catalyst do not hide the others', async ({ backend, seed }) => {
  const serialAliases = Array.from({ length: 60 }, (_, index) => `AB1${index}`);
  await seed.addCatalysts([{ code: 'AB1', serialAliases }, { code: 'AB2' }]);
  const { items } = await searchPage(backend, { q: 'AB' });
  expect(items.map(({ code }) => code)).toEqual(['AB1', 'AB2']);
});

test('a catalyst is found by the last of hundreds of models', async ({ backend, seed }) => {
  const carModels = [...generateCatalysts(400, 6)].map(({ code }) => code);
  await seed.addCatalyst({ carModels: [...carModels, 'Touareg'] });
  expect((await searchPage(backend, { q: 'touareg', mode: 'model' })).items).toHaveLength(1);
});
