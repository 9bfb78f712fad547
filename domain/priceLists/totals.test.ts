import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  assayArbitrary,
  createDecimalArbitrary,
  deductionsArbitrary,
} from '../../test/support/arbitraries';
import { createMarket } from '../../test/support/market';
import { computeHistory } from '../history';
import { createPriceListAsset, createPriceListAssetForMarket } from './totals';

const itemArbitrary = fc.record({
  catalyst: fc
    .tuple(assayArbitrary, fc.boolean())
    .map(([assay, isWithdrawn]) => ({ ...assay, isWithdrawn })),
  quantity: fc.integer({ min: 1, max: 9999 }),
  markdownPct: createDecimalArbitrary(0, 50, 4),
});

test.each([
  [
    'prices that cross the recovery cost',
    (daysAgo) => ({ Pt: 9 * daysAgo + 1, Pd: 401 - daysAgo, Rh: 90 }),
  ],
  ['a gap in the quotes', (daysAgo) => ({ Pt: 900, Pd: 1000, Rh: daysAgo > 50 && 4000 })],
  ['a last quote over a year old', (daysAgo) => ({ Pt: 900, Pd: 1000, Rh: daysAgo > 390 && 4000 })],
  ['an unquoted metal', () => ({ Pt: 900, Pd: 1000 })],
])("summing items in advance keeps a list's history, with %s", (_, getPrices) => {
  const market = createMarket(getPrices);
  fc.assert(
    fc.property(fc.array(itemArbitrary), deductionsArbitrary, (items, deductions) => {
      const expected = computeHistory(createPriceListAsset(items, deductions), market, 365);
      const asset = createPriceListAssetForMarket(items, deductions, market);
      expect(computeHistory(asset, market, 365)).toEqual(expected);
    }),
  );
});
