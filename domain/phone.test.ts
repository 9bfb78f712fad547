import { expect, test } from 'vitest';
import { getCallingCode, normalizePhone } from './phone';

test.each([
  '+27 82 123 4567',
  '0027821234567',
  '27821234567',
  '(+27) 82-123-4567',
  '+27 (0)82 123 4567',
  '\u202a+27 82 123 4567\u202c',
  '＋２７８２１２３４５６７',
  '٠٠٢٧٨٢١٢٣٤٥٦٧',
])('"%s" is +27821234567', (text) => {
  expect(normalizePhone(text)).toBe('+27821234567');
});

test.each(['082 123 4567', '646 555 0123', '+27 82', 'call me', ''])('"%s" is rejected', (text) => {
  expect(normalizePhone(text)).toBeNull();
});

test.each([
  ['XK', '+383'],
  ['VA', '+39'],
  ['DO', '+1'],
  ['AQ', '+'],
])('a number in %s starts with %s', (region, expected) => {
  expect(getCallingCode(region)).toBe(expected);
});
