import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toSearchKey } from './keys';
import { markDifferences } from './markDifferences';

test('a key is its own key', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (code) => {
      expect(toSearchKey(toSearchKey(code))).toBe(toSearchKey(code));
    }),
  );
});

test('separators and letter case do not change a key', () => {
  const groupsArbitrary = fc.array(fc.stringMatching(/^[A-Z0-9]{1,5}$/));
  const separatorArbitrary = fc.constantFrom(' ', '-', '.', '/', '\u00a0', '–');
  fc.assert(
    fc.property(groupsArbitrary, separatorArbitrary, (groups, separator) => {
      expect(toSearchKey(groups.join(separator).toLowerCase())).toBe(groups.join(''));
    }),
  );
});

test.each([
  ['1K0 178 CA', '1k0178ea', '1K0 178 [C]A'],
  ['UFJM03', 'UFMJ03', 'UF[JM]03'],
  ['4S71-5E211-CA', '4S71 CA', '4S71-[5E211]-CA'],
  ['6N0 131', '6NO 1?1', '6N[0] 1[3]1'],
])('%s for the query "%s" is marked %s', (code, query, expected) => {
  const segments = markDifferences(code, query);
  expect(segments.map(({ text, isDifferent }) => (isDifferent ? `[${text}]` : text)).join('')).toBe(
    expected,
  );
});
