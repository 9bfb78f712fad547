import { expect, test } from 'vitest';
import { SEARCH_CASES, SEARCH_CATALOG } from '../../test/support/searchCases';
import { searchInMemory } from './searchInMemory';

test.each(SEARCH_CASES)('$q in $mode mode', ({ q, mode, expected }) => {
  expect(searchInMemory(SEARCH_CATALOG, { q, mode, fallback: true })).toMatchObject(expected);
});

test('without fallback, a search stays in the requested mode', () => {
  expect(searchInMemory(SEARCH_CATALOG, { q: 'vw golf', mode: 'code' })).toEqual({
    items: [],
    mode: 'code',
    omittedText: null,
  });
});

test('a damaged code of a catalyst without models stays a close match', () => {
  const catalyst = {
    id: '1',
    code: '4S71-5E211-CA',
    brand: 'Ford',
    carModels: [],
    serialAliases: [],
  };
  const { items } = searchInMemory([catalyst], { q: '4S71 CA', mode: 'code', fallback: true });
  expect(items).toMatchObject([{ match: 'close' }]);
});
