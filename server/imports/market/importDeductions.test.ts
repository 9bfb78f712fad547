import { expect, test } from 'vitest';
import { setUpOperator } from '../../../test/support/setUpOperator';

const { db, importCsv } = await setUpOperator();

const HEADER =
  'region,recycling_per_kg,moisture_pct,recovery_pt,recovery_pd,recovery_rh,logistics_per_unit';
const ROW = 'ZA,3.5,1,0.96,0.95,0.8,7';
const PERCENT_HEADER =
  'regionCode,recyclingCostPerKg,Moisture,Pt recovery %,Pd recovery %,Rh recovery %,Logistics (USD)';

const listRegions = () =>
  db.selectFrom('deductionSettings').selectAll().where('regionCode', '<>', 'default').execute();

test.each([
  ['fractions', [HEADER, ROW]],
  ['percentages in the header', [PERCENT_HEADER, 'za,3.5,1,96,95,80,7']],
  ['units in the cells', [HEADER, 'ZA,$3.50,1%,96%,95%,80%,$7']],
])('a file with %s is read', async (_, lines) => {
  await importCsv('deductions', lines);
  expect(await listRegions()).toEqual([
    {
      regionCode: 'ZA',
      recyclingCostPerKg: '3.5',
      moisturePct: '1',
      recoveryPt: '0.96',
      recoveryPd: '0.95',
      recoveryRh: '0.8',
      logisticsPerUnit: '7',
    },
  ]);
});

test.each([
  ['0', '0'],
  ['0.5', '0.5'],
  ['0.1%', '0.1'],
])('a moisture of %s is accepted', async (text, expectedPct) => {
  await importCsv('deductions', [HEADER, `ZA,3.5,${text},0.96,0.95,0.8,7`]);
  expect(await listRegions()).toMatchObject([{ moisturePct: expectedPct }]);
});

test('regions are counted as added, changed or unchanged', async () => {
  await importCsv('deductions', [HEADER, ROW]);
  const rows = ['NA', 'ZA', 'Default'].map((region) => `${region},4.00,1,0.95,0.95,0.85,6`);
  expect((await importCsv('deductions', [HEADER, ...rows])).stdout).toContain(
    '1 added, 1 changed, 1 unchanged',
  );
});

test.each([
  [
    'a percentage as a fraction',
    [HEADER, ROW, 'DE,4,1,95,0.95,0.85,6'],
    'column "recovery_pt": "95"',
  ],
  ['a fraction as a percentage', [PERCENT_HEADER, ROW], 'a recovery of 1% or less'],
  ['moisture as a fraction', [HEADER, 'ZA,4,0.01,0.95,0.95,0.85,6'], 'a moisture of 0.01%'],
  ['a moisture of 100', [HEADER, 'ZA,4,100,0.95,0.95,0.85,6'], 'outside the range 0 to 50'],
  ['a currency column of ZAR', [`${HEADER},currency`, `${ROW},ZAR`], 'currency "ZAR"'],
  ['an unknown region', [HEADER, ROW.replace('ZA', 'Africa')], '"Africa" must be an ISO 3166'],
  ['costs in euros', [HEADER.replace('logistics_per_unit', 'Logistics EUR'), ROW], 'is in EUR'],
  ['two different rows for a region', [HEADER, ROW, `${ROW}0`], 'differs from line 2'],
])('a file with %s is refused by its cause', async (_, lines, expectedMessage) => {
  expect((await importCsv('deductions', lines)).stderr).toContain(expectedMessage);
  expect(await listRegions()).toEqual([]);
});
