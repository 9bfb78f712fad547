import { expect, test } from 'vitest';
import { markDifferences, markExtraCharacters } from './markDifferences';

const formatSegments = (segments) =>
  segments.map(({ text, isDifferent }) => (isDifferent ? `[${text}]` : text)).join('');

test.each([
  ['1K0 178 CA', '1k0178ea', '1K0 178 [C]A'],
  ['UFJM03', 'UFMJ03', 'UF[JM]03'],
  ['4S71-5E211-CA', '4S71 CA', '4S71-[5E211]-CA'],
  ['6N0 131', '6NO 1?1', '6N[0] 1[3]1'],
  ['1K0 131 701 DQ', '7O1 DQ', '1K0 131 7[0]1 DQ'],
  ['K740', 'K70', 'K7[4]0'],
])('%s for the query "%s" is marked %s', (code, query, expected) => {
  expect(formatSegments(markDifferences(code, query))).toBe(expected);
});

test.each([
  ['KT 6043', 'KT 60X43', 'KT 60[X]43'],
  ['KT 6043', 'kt 6O437', 'kt 6O43[7]'],
  ['C138', 'Clio C138', '[Clio] C138'],
])('for the code %s, the query "%s" is marked %s', (code, query, expected) => {
  expect(formatSegments(markExtraCharacters(code, query))).toBe(expected);
});

test('a query no longer than the code has no extra characters', () => {
  expect(markExtraCharacters('KT 6043', 'KT 6X43')).toBeNull();
});
