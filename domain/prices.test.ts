import { expect, test } from 'vitest';
import { isWeekendAfter } from './prices';

test.each([
  ['2024-09-27', '2024-09-28', true],
  ['2024-09-27', '2024-09-29', true],
  ['2024-09-27', '2024-09-30', false],
  ['2024-09-26', '2024-09-28', false],
  ['2024-09-20', '2024-09-28', false],
])('a quote of %s on %s is from the Friday just past: %s', (quotedDay, today, expected) => {
  expect(isWeekendAfter(`${quotedDay}T12:00:00.000Z`, new Date(`${today}T15:00:00Z`))).toBe(
    expected,
  );
});
