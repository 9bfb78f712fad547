import { expect, test } from 'vitest';
import { foldDigits } from './digits';

test.each(['arab', 'arabext', 'deva', 'beng', 'thai', 'mymr', 'fullwide', 'mathbold', 'mathmono'])(
  'digits of the numbering system %s become ASCII digits',
  (numberingSystem) => {
    const text = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });
    expect(foldDigits(text)).toBe('9876543210');
  },
);

test('other characters are unchanged', () => {
  expect(foldDigits('Škoda ΚΤ ٢٫٥ m² 12')).toBe('Škoda ΚΤ 2٫5 m² 12');
});
