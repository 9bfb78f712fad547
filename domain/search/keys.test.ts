import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toSearchKey } from './keys';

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
