import { expect, test } from 'vitest';
import { buildWatchlistRows } from './watchlist';

const createSummary = (id, net, currency = 'ZAR') => ({ id, value: { net, currency } });
const createWatched = (id, amount, currency = 'ZAR') => ({
  id,
  target: amount && { amount, currency },
});

test('catalysts at or above their target come first', () => {
  const watchlist = [
    createWatched('none', null),
    createWatched('below', '100.01'),
    createWatched('at', '100'),
  ];
  const rows = buildWatchlistRows(
    watchlist,
    watchlist.map(({ id }) => createSummary(id, '100.0099')),
  );
  expect(rows.map(({ id }) => id)).toEqual(['at', 'none', 'below']);
});

test('a target is compared with the value in its own currency', () => {
  const [row] = buildWatchlistRows(
    [createWatched('a', '200', 'USD')],
    [createSummary('a', '3177'), createSummary('a', '185', 'USD')],
  );
  expect(row.progress).toMatchObject({ status: 'below', shortfall: { amount: '15.00' } });
});

test("without a value in the target's currency, progress is unknown", () => {
  const [row] = buildWatchlistRows(
    [createWatched('a', '200', 'EUR')],
    [createSummary('a', '3177')],
  );
  expect(row.progress.status).toBe('unknown');
});
