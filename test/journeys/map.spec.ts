import { expect, test } from '../support/journeyTest';

const MARKUP = `</script><b>"Yard" & 'Co'</b>`;
const LONG_NAME = 'Pacific Coast Catalytic Converter Recycling and Precious Metals Incorporated';

const US_BUYERS = [
  { companyName: 'Houston Cats', lat: 29.76, lng: -95.37 },
  { companyName: 'Texas Capital Cores', lat: 30.27, lng: -97.74 },
  { companyName: 'Chicago Cats', lat: 41.85, lng: -87.7 },
  { companyName: 'Milwaukee Cores', lat: 43.04, lng: -87.91 },
  { companyName: LONG_NAME, lat: 34.05, lng: -118.24 },
];

const getMap = (phone) => phone.page.frameLocator('iframe');
const getMarker = (phone, name) => getMap(phone).getByRole('button', { name, exact: true });

async function openUsMap({ seed, openPhone }) {
  for (const buyer of US_BUYERS) await seed.addBuyer({ ...buyer, regionCode: 'US' });
  return openPhone('/buyers?view=map', {
    pricing: { region: 'US', currency: 'USD' },
  });
}

test('a pin shows its name as text, and opens its buyer', async ({ seed, openPhone }) => {
  await seed.addBuyer({ companyName: MARKUP });
  const phone = await openPhone('/buyers?view=map');
  await expect(getMap(phone).getByText(MARKUP)).toBeVisible();
  await getMap(phone).locator('.pin').tap();
  await expect(phone.getByText('Pays 8% below catalog value')).toBeVisible();
});

test('the map sends no request', async ({ seed, openPhone }) => {
  await seed.addBuyer();
  const phone = await openPhone('/buyers');
  await expect(phone.getByText('Sample Metals')).toBeVisible();
  const requestedUrls = [];
  phone.context.on('request', (request) => requestedUrls.push(request.url()));
  await phone.getByRole('radio', 'Map').tap();
  await getMap(phone).getByRole('button', { name: 'Zoom out' }).tap();
  await expect(getMap(phone).getByText('Namibia')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('pins that overlap form a counted group', async ({ seed, openPhone }) => {
  const phone = await openUsMap({ seed, openPhone });
  await expect(getMarker(phone, '2 buyers')).toHaveText(['2', '2']);
});

for (const [groupIndex, companyName] of ['Chicago Cats', 'Houston Cats'].entries()) {
  test(`a tap splits a group, and the pin of ${companyName} opens it`, async ({
    seed,
    openPhone,
  }) => {
    const phone = await openUsMap({ seed, openPhone });
    await getMarker(phone, '2 buyers').nth(groupIndex).tap();
    await getMarker(phone, companyName).tap();
    await expect(phone.getByRole('heading', 'Buyer')).toBeVisible();
    await expect(phone.getByText(companyName)).toBeVisible();
  });
}

test('buyers at one address are chosen from a list', async ({ seed, openPhone }) => {
  await seed.addBuyer({ companyName: 'Front Yard' });
  await seed.addBuyer({ companyName: 'Back Yard', discountPct: '12' });
  const phone = await openPhone('/buyers?view=map');
  await getMarker(phone, '2 buyers').tap();
  await phone.tapButton(/Back Yard/);
  await expect(phone.getByText('Pays 12% below catalog value')).toBeVisible();
});

test('a long name at the edge of the map is shown whole', async ({ seed, openPhone }) => {
  const phone = await openUsMap({ seed, openPhone });
  await expect(getMap(phone).getByText(LONG_NAME)).toBeInViewport({ ratio: 1 });
});

test('the map for placing a yard names the main towns, and credits their source', async ({
  seed,
  openPhone,
}) => {
  const phone = await openPhone('/account/buyer', { session: await seed.addUser() });
  await phone.tapButton('Set the pin on the map');
  for (const text of ['Cape Town', 'Johannesburg', 'Durban', 'GeoNames']) {
    await expect(getMap(phone).getByText(text)).toBeVisible();
  }
});
