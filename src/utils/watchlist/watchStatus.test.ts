import { describe, expect, test } from 'vitest';
import { createViewerMarket } from '../../../test/support/chart';
import { CATALYST, getDailyPrices } from '../../../test/support/fixtures';
import { TODAY } from '../../../test/support/market';
import { describePaidStatus, describeTargetStatus } from './describeWatch';
import { sortByUrgency, sortWatches } from './sortWatches';
import { computeItemsChecksum, toCatalystSubject, toListSubject } from './subjects';
import { watchlistSchema } from './watches';
import { computeWatchStatus } from './watchStatus';

const VIEWER_MARKET = createViewerMarket(getDailyPrices, { currency: 'ZAR' });

function createStatus(id, { assay, ...fields } = {}) {
  const [watch] = watchlistSchema.parse([{ id, code: id, target: null, ...fields }]);
  return computeWatchStatus(
    watch,
    toCatalystSubject({ ...CATALYST, ...assay, id }),
    VIEWER_MARKET,
    TODAY,
  );
}

const listIds = (statuses) => statuses.map(({ id }) => id);

describe('at a value of R 3,177.17, or US$185.02', () => {
  test.each([
    [{ amount: '3500', currency: 'ZAR' }, 'R\u00a0322.83 to target'],
    [{ amount: '3000', currency: 'ZAR', direction: 'down' }, 'R\u00a0177.17 down to target'],
    [{ amount: '3177.17', currency: 'ZAR' }, '✓ Target reached'],
    [{ amount: '200', currency: 'USD' }, 'US$14.98 to target'],
    [{ amount: '100', currency: 'EUR' }, 'Target €100.00'],
  ])('the target %j reads "%s"', (target, expected) => {
    expect(describeTargetStatus(createStatus('a', { target }).targetStatus, TODAY)).toBe(expected);
  });

  test.each([
    [{ amount: '3000', currency: 'ZAR' }, 'R\u00a0177.17 above what you paid'],
    [{ amount: '200', currency: 'USD' }, 'US$14.98 below what you paid'],
  ])('the paid amount %j reads "%s"', (paid, expected) => {
    expect(
      describePaidStatus(createStatus('a', { paid: { ...paid, itemsChecksum: 0 } }).paidStatus),
    ).toBe(expected);
  });
});

describe("a list's checksum", () => {
  const ITEMS = [
    { catalystId: '0000abc', quantity: 2, markdownPct: '0' },
    { catalystId: '0000def', quantity: 5, markdownPct: '0' },
  ];
  const computeChecksum = (items) => computeItemsChecksum(toListSubject({ items }));

  test('changes with a quantity', () => {
    expect(computeChecksum([ITEMS[0], { ...ITEMS[1], quantity: 6 }])).not.toBe(
      computeChecksum(ITEMS),
    );
  });

  test('ignores order and markdowns', () => {
    expect(computeChecksum([ITEMS[1], { ...ITEMS[0], markdownPct: '9' }])).toBe(
      computeChecksum(ITEMS),
    );
  });
});

describe('order', () => {
  const earlierPass = { firstDay: TODAY, furthest: { day: TODAY, value: '9000' }, currency: 'ZAR' };
  const statuses = [
    createStatus('untargeted', { assay: { monolithWeightKg: '2' } }),
    createStatus('near', { assay: { pdGpt: '3200' }, target: { amount: '3300', currency: 'ZAR' } }),
    createStatus('passed', {
      assay: { pdGpt: '0' },
      target: { amount: '9000', currency: 'ZAR', earlierPass },
    }),
    createStatus('reached', { assay: { ptGpt: '0' }, target: { amount: '1', currency: 'ZAR' } }),
  ];

  test('Home puts reached targets first, then passed ones', () => {
    expect(listIds(sortByUrgency(statuses))).toEqual(['reached', 'passed', 'untargeted', 'near']);
  });

  test.each([
    ['value', ['untargeted', 'near', 'reached', 'passed']],
    ['change', ['passed', 'untargeted', 'near', 'reached']],
    ['target', ['reached', 'near', 'passed', 'untargeted']],
  ])('by %s is %j', (sortKey, expected) => {
    expect(listIds(sortWatches(statuses, sortKey, { ...VIEWER_MARKET, period: 30 }))).toEqual(
      expected,
    );
  });
});
