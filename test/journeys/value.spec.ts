import { PRICES } from '../support/fixtures';
import { expect, test } from '../support/journeyTest';

test('the first launch confirms the locale, and the choice is remembered', async ({
  seed,
  openPhone,
}) => {
  await seed.addPrices();
  const phone = await openPhone('/', { pricing: null });
  await expect(phone.getField('Region')).toContainText('South Africa');
  await phone.selectOption('Currency', 'USD');
  await phone.tapButton('Continue');
  await expect(phone.getByText('US$1,000.00')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getByRole('button', 'Region and currency: South Africa · USD')).toBeVisible();
});

test('the region can be filled in from the location', async ({ openPhone }) => {
  const phone = await openPhone('/region', {
    permissions: ['geolocation'],
    geolocation: { latitude: 52.23, longitude: 21.01 },
  });
  await phone.tapButton('Use my location');
  await expect(phone.getField('Region')).toContainText('Poland');
  await expect(phone.getField('Currency')).toContainText('PLN');
});

test('the region picker finds a region by its abbreviation', async ({ openPhone }) => {
  const phone = await openPhone('/region');
  await phone.getField('Region').tap();
  await phone.page.getByPlaceholder('Search', { exact: true }).fill('UAE');
  await expect(phone.getByText('United Arab Emirates')).toBeVisible();
});

test('picking the same region again keeps the currency', async ({ openPhone }) => {
  const phone = await openPhone('/region', { pricing: { region: 'ZA', currency: 'USD' } });
  await phone.selectOption('Region', 'South Africa');
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await expect(phone.getField('Currency')).toContainText('USD');
});

test('on a 720×1600 phone a list opens above where the keyboard will be', async ({ openPhone }) => {
  const viewport = { width: 411, height: 914 };
  const phone = await openPhone('/region', { viewport, deviceScaleFactor: 1.75 });
  await phone.getField('Currency').tap();
  const searchBox = await phone.page.getByPlaceholder('Search', { exact: true }).boundingBox();
  expect(searchBox.y).toBeLessThan(viewport.height / 10);
});

test('acceptance 2: the calculation table shows 36.28 USD', async ({ seed, openPhone }) => {
  const { id } = await seed.addCatalyst({ ptGpt: '1000', pdGpt: '0', rhGpt: '0' });
  await seed.addPrices({ Pt: 1000 });
  await seed.setDeductions({ recyclingCostPerKg: '0', logisticsPerUnit: '0' });
  const phone = await openPhone(`/catalysts/${id}`, { pricing: { region: 'US', currency: 'USD' } });
  await phone.tapButton("How it's calculated");
  await expect(phone.getByTestId('line-Pt')).toContainText('US$38.58');
  await expect(phone.getByTestId('line-refining')).toContainText('−US$1.93');
  await expect(phone.getByTestId('line-moisture')).toContainText('−US$0.37');
  await expect(phone.getByTestId('table-total')).toHaveText('US$36.28');
});

test('acceptance 3: a value below recovery cost shows as 0', async ({ seed, openPhone }) => {
  const { id } = await seed.addCatalyst();
  await seed.addPrices();
  await seed.setDeductions({ logisticsPerUnit: '500' });
  const phone = await openPhone(`/catalysts/${id}`);
  await expect(phone.getByTestId('hero-amount')).toHaveText('R 0.00');
  await expect(phone.getByText('below recovery cost')).toBeVisible();
});

test('acceptance 4: quotes 30 hours old show the stale banner', async ({ seed, openPhone }) => {
  const { id } = await seed.addCatalyst();
  await seed.addPrices(PRICES, '2024-09-29T09:00:00Z');
  const phone = await openPhone(`/catalysts/${id}`);
  await expect(phone.getByRole('alert')).toContainText(/Stale prices.*yesterday 11:00/);
});

test('without any quote the specification shows without a value', async ({ seed, openPhone }) => {
  const phone = await openPhone(`/catalysts/${(await seed.addCatalyst()).id}`);
  await expect(phone.getByText('Ceramic · 1.200 kg')).toBeVisible();
  await expect(phone.getByText('No value yet')).toBeVisible();
});

test('without a recent rate the screen says that amounts are in USD', async ({
  seed,
  openPhone,
}) => {
  const { id } = await seed.addCatalyst();
  await seed.addPrices();
  const phone = await openPhone(`/catalysts/${id}`, { pricing: { region: 'DE', currency: 'EUR' } });
  await expect(phone.getByTestId('hero-amount')).toHaveText('US$185.02');
  await expect(phone.getByRole('alert')).toContainText('no recent exchange rate for EUR');
});

test("the buyers' offers come before the specification", async ({ seed, openPhone }) => {
  const phone = await openPhone(`/catalysts/${(await seed.addCatalyst()).id}`);
  await expect(phone.getByRole('heading', /^(Buyers|Specification)/)).toHaveText([
    'Buyers in your region',
    'Specification',
  ]);
});
