import { expect, test } from 'vitest';
import { toScaledPrices } from '../test/support/market';
import { createCatalystAsset } from './history';
import { createPriceListAsset } from './priceLists/totals';
import { computePayable } from './value';

/** 1 troy ounce of platinum, 2 of palladium and 0.1 of rhodium. */
const ASSAY = { monolithWeightKg: '1', ptGpt: '31103.5', pdGpt: '62207', rhGpt: '3110.35' };
/** 0.1 troy ounce of platinum: 5 USD under its costs on the first day, and 5 over on the last. */
const MARGINAL_ASSAY = { monolithWeightKg: '1', ptGpt: '3110.35', pdGpt: '0', rhGpt: '0' };
const DEDUCTIONS = {
  recoveryPt: '1',
  recoveryPd: '1',
  recoveryRh: '1',
  moisturePct: '0',
  recyclingCostPerKg: '0',
  logisticsPerUnit: '105',
};
const FIRST = toScaledPrices({ usdPerOz: { Pt: '1000', Pd: '1000', Rh: '5000' }, perUsd: '10' });
const LAST = toScaledPrices({ usdPerOz: { Pt: '1100', Pd: '970', Rh: '5200' }, perUsd: '11' });

test("a catalyst's change is split by metal at the first rate, and then by the rate", () => {
  expect(
    createCatalystAsset(computePayable(ASSAY, DEDUCTIONS)).attributeChange(FIRST, LAST),
  ).toEqual({
    Pt: '1000.00',
    Pd: '-600.00',
    Rh: '200.00',
    floor: '0.00',
    exchangeRate: '3455.00',
  });
});

test("a list's split is the sum of its items' parts, times quantity and after markdown", () => {
  const items = [
    { catalyst: ASSAY, quantity: 3, markdownPct: '50' },
    { catalyst: MARGINAL_ASSAY, quantity: 2, markdownPct: '0' },
  ];
  expect(createPriceListAsset(items, DEDUCTIONS).attributeChange(FIRST, LAST)).toEqual({
    Pt: '1700.00',
    Pd: '-900.00',
    Rh: '300.00',
    floor: '-100.00',
    exchangeRate: '5192.50',
  });
});
