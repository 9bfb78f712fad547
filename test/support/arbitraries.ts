import { Decimal } from '@troyline/domain/decimal';
import fc from 'fast-check';

export function createDecimalArbitrary(min, max, decimals) {
  const scale = 10n ** BigInt(decimals);
  return fc
    .bigInt(BigInt(min) * scale, BigInt(max) * scale)
    .map((units) => Decimal.div(String(units), String(scale)).toFixed());
}

const contentArbitrary = fc.oneof(fc.constant('0'), createDecimalArbitrary(0, 9000, 2));
const priceArbitrary = createDecimalArbitrary(1, 30_000, 4);
const recoveryArbitrary = createDecimalArbitrary(0, 1, 3);

export const assayArbitrary = fc.record({
  monolithWeightKg: createDecimalArbitrary(0, 20, 4),
  ptGpt: contentArbitrary,
  pdGpt: contentArbitrary,
  rhGpt: contentArbitrary,
});

export const deductionsArbitrary = fc.record({
  recoveryPt: recoveryArbitrary,
  recoveryPd: recoveryArbitrary,
  recoveryRh: recoveryArbitrary,
  moisturePct: createDecimalArbitrary(0, 10, 2),
  recyclingCostPerKg: createDecimalArbitrary(0, 60, 2),
  logisticsPerUnit: createDecimalArbitrary(0, 60, 2),
});

export const pricesArbitrary = fc.record({
  usdPerOz: fc.record({ Pt: priceArbitrary, Pd: priceArbitrary, Rh: priceArbitrary }),
  perUsd: createDecimalArbitrary(0, 20_000, 12).filter((rate) => rate !== '0'),
});
