import { test as baseTest, expect } from '../support/journeyTest';

const CATALOG_RESULT = /^Catalog valueR\s3,177\.17$/;

/** `phone` shows the calculator, prefilled from a catalyst. */
const test = baseTest.extend({
  phone: async ({ seed, openPhone }, provide) => {
    const { id } = await seed.addCatalyst();
    await seed.addPrices();
    const phone = await openPhone(`/catalysts/${id}/calculation`);
    await phone.tapButton('Open in the calculator');
    await provide(phone);
  },
});

test('a changed price is marked and recalculated', async ({ phone }) => {
  await phone.getField('Palladium price, US$/oz').fill('1,200');
  await expect(phone.getByText('Palladium price · yours')).toBeVisible();
  await expect(phone.getByTestId('table-total')).toHaveText('R 3,497.94');
});

test('a reset brings the catalog value back', async ({ phone }) => {
  await phone.getField('Palladium price, US$/oz').fill('1,200');
  await phone.tapButton('Reset prices');
  await expect(phone.getByTestId('calculator-result')).toHaveText(CATALOG_RESULT);
});

test('a unit switch keeps what was typed, and converts the prefills', async ({ phone }) => {
  await phone.getField('Weight, kg').fill('2,5');
  await phone.getField('Platinum, g/t').fill('0,12');
  await phone.getByRole('radio', 'lb').tap();
  await phone.getByRole('radio', '%').tap();
  await expect(phone.getField('Weight, lb')).toHaveValue('2,5');
  await expect(phone.getField('Platinum, %')).toHaveValue('0,12');
  await expect(phone.getField('Palladium, %')).toHaveValue('0.312');
});

test('only a typed, ambiguous number says how it was read', async ({ phone }) => {
  await phone.getByRole('radio', 'lb').tap();
  await phone.getField('Platinum, g/t').fill('900');
  await phone.getField('Rhodium, g/t').fill('310.125');
  await expect(phone.getByText('Read as')).toHaveText(['Read as 310.125 g/t']);
});

test("changed terms make the result the user's own", async ({ phone }) => {
  await expect(phone.getField('Moisture, %')).toHaveCount(0);
  await phone.tapButton(/^Refiner's terms/);
  await phone.getByRole('radio', 'ZAR').tap();
  await phone.getField('Logistics, R').fill('50');
  await expect(phone.getByTestId('calculator-result')).toHaveText(
    /^Value with your figuresR\s3,230\.21$/,
  );
  await expect(phone.getByRole('heading', 'Your deductions')).toBeVisible();
});

test('the terms outlast a restart, and a typed assay does not', async ({ phone }) => {
  await phone.getField('Weight, kg').fill('3');
  await phone.tapButton(/^Refiner's terms/);
  await phone.getField('Moisture, %').fill('2,5');
  await phone.waitUntilSaved('calculator');
  await phone.page.reload();
  await expect(phone.getByTestId('line-moisture')).toContainText('2.5%');
  await phone.tapButton(/^Refiner's terms/);
  await phone.tapButton('Reset terms');
  await expect(phone.getByTestId('calculator-result')).toHaveText(CATALOG_RESULT);
});

test('the calculator works offline, in pounds and percent', async ({ seed, openPhone }) => {
  await seed.addPrices();
  const phone = await openPhone('/');
  await expect(phone.getByText('R 17,172.00')).toBeVisible();
  await phone.context.setOffline(true);
  await phone.tapButton('Calculator');
  await phone.getByRole('radio', 'lb').tap();
  await phone.getByRole('radio', '%').tap();
  await phone.getField('Weight, lb').fill('2,5');
  await phone.getField('Platinum, %').fill('0.3');
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 1,585.51');
});
