import { MS_PER_DAY } from '@troyline/domain/days';
import { expect } from 'vitest';
import { BUYER_PROFILE } from '../../test/support/fixtures';
import { startServerForTest, test } from '../../test/support/serverTest';
import { buildServer } from '../buildServer';

async function listCompanyNames(sendRequest, query = '') {
  return (await sendRequest(`GET /buyers?region=ZA${query}`)).body.items.map(
    (buyer) => buyer.companyName,
  );
}

async function putProfile({ seed, sendRequest }, overrides) {
  return sendRequest('PUT /me/buyer-profile', {
    session: await seed.addUser(),
    body: { ...BUYER_PROFILE, ...overrides },
  });
}

test('only subscribed buyers of the region are listed', async ({ seed, sendRequest }) => {
  await seed.addBuyer({ companyName: 'Listed' });
  await seed.addBuyer({ companyName: 'Inactive' }, { isSubscribed: false });
  await seed.addBuyer({ companyName: 'Abroad', regionCode: 'DE' });
  expect(await listCompanyNames(sendRequest)).toEqual(['Listed']);
});

test('without a position buyers are sorted by name, whatever the case or accents', async ({
  seed,
  sendRequest,
}) => {
  for (const companyName of ['Zulu', 'alpha', 'Émile', 'Bravo'])
    await seed.addBuyer({ companyName });
  expect(await listCompanyNames(sendRequest)).toEqual(['alpha', 'Bravo', 'Émile', 'Zulu']);
});

test('with a position buyers are sorted by distance', async ({ seed, sendRequest }) => {
  await seed.addBuyer({ companyName: 'Far', lat: 2, lng: 0 });
  await seed.addBuyer({ companyName: 'Near', lat: 0, lng: 1 });
  const { body } = await sendRequest('GET /buyers?region=ZA&lat=0&lng=0');
  expect(body.items.map(({ distanceKm }) => distanceKm)).toEqual([111.2, 222.4]);
});

test("a seller's position is not logged", async ({ backend, sendRequest }) => {
  await listCompanyNames(sendRequest, '&lat=-26.1234&lng=28.5678');
  expect(backend.logLines).toHaveLength(1);
  expect(backend.logLines[0]).not.toMatch(/26\.1234|28\.5678/);
});

test('a buyer expires on time without any job', async ({ seed, sendRequest, clock }) => {
  const { pageSlug } = await seed.addBuyer();
  clock.advanceBy(36 * MS_PER_DAY);
  expect((await sendRequest(`GET /b/${pageSlug}`)).status).toBe(200);
  clock.advanceBy(MS_PER_DAY);
  expect(await sendRequest(`GET /b/${pageSlug}`)).toMatchObject({
    status: 404,
    body: expect.stringContaining('not available'),
  });
});

test('a profile cannot set its own subscription', async ({ backend }) => {
  const { body } = await putProfile(backend, {
    subscriptionStatus: 'active',
    subscriptionListedUntil: '2099-01-01T00:00:00Z',
  });
  expect(body).toMatchObject({ subscriptionStatus: 'inactive', subscriptionListedUntil: null });
});

test('the production server has no sandbox route', async () => {
  const { seed, sendRequest } = await startServerForTest({ build: buildServer });
  const { session } = await seed.addBuyer();
  expect(
    (await sendRequest('POST /dev/subscription', { session, body: { event: 'purchased' } })).status,
  ).toBe(404);
});

test("editing a profile keeps its subscription and its page's address", async ({
  seed,
  sendRequest,
}) => {
  const { session, pageSlug } = await seed.addBuyer();
  const { body } = await sendRequest('PUT /me/buyer-profile', {
    session,
    body: { ...BUYER_PROFILE, companyName: 'Renamed' },
  });
  expect(body).toMatchObject({ companyName: 'Renamed', pageSlug, subscriptionStatus: 'active' });
});

test('a website typed without a scheme is https', async ({ backend }) => {
  expect((await putProfile(backend, { website: 'example.com/cats' })).body.website).toBe(
    'https://example.com/cats',
  );
});

test.for([
  'https://kat-ankauf-münchen.de',
  'https://катализатор.рф',
  'http://example.com:8080',
  'https://example.com/@acme?lang=en',
])('%s is a website', async (website, { backend }) => {
  expect((await putProfile(backend, { website })).body.website).toBe(website);
});

test.for([{ address: '2 New Road' }, { website: null }, {}])(
  'patching %j keeps the other fields',
  async (changes, { seed, sendRequest }) => {
    const { session } = await seed.addBuyer();
    const { body } = await sendRequest('PATCH /me/buyer-profile', { session, body: changes });
    expect(body).toMatchObject({ ...BUYER_PROFILE, ...changes });
  },
);

test('a patched name moves in the order of buyers', async ({ seed, sendRequest }) => {
  const { session } = await seed.addBuyer({ companyName: 'Alpha' });
  await seed.addBuyer({ companyName: 'Bravo' });
  await sendRequest('PATCH /me/buyer-profile', { session, body: { companyName: 'Zulu' } });
  expect(await listCompanyNames(sendRequest)).toEqual(['Bravo', 'Zulu']);
});

test.for([
  ['website', 'javascript:alert(1)'],
  ['website', 'ftp://example.com'],
  ['website', 'info@acme.co.za'],
  ['website', 'https://bank.example@acme.co.za'],
  ['website', 'acme'],
  ['website', 'acme metals.com'],
  ['discountPct', 4.99],
  ['discountPct', '30.01'],
  ['lat', 91],
  ['description', 'x'.repeat(1001)],
])('an invalid %s is refused by name', async ([field, value], { backend }) => {
  expect(await putProfile(backend, { [field]: value })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(field) },
  });
});
