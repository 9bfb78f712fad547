import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';

test('a catalyst is valued in the requested currency', async ({ seed, sendRequest }) => {
  const { id } = await seed.addCatalyst();
  await seed.addPrices();
  const { body } = await sendRequest(`GET /catalysts/${id}?currency=ZAR`);
  expect(body.value).toMatchObject({ net: expect.stringMatching(/^3177\.17/), currency: 'ZAR' });
});

test("the currency defaults to the signed-in user's", async ({ seed, sendRequest }) => {
  const { id } = await seed.addCatalyst();
  await seed.addPrices();
  const { body } = await sendRequest(`GET /catalysts/${id}`, { session: await seed.addUser() });
  expect(body.value.currency).toBe('ZAR');
});

test('a currency without a rate falls back to USD', async ({ seed, sendRequest }) => {
  const { id } = await seed.addCatalyst();
  await seed.addPrices();
  const { body } = await sendRequest(`GET /catalysts/${id}?currency=EUR`);
  expect(body.value).toMatchObject({ net: expect.stringMatching(/^185\.02/), currency: 'USD' });
});

test('a contained metal without a quote means no value', async ({ seed, sendRequest }) => {
  const { id } = await seed.addCatalyst();
  await seed.addPrices({ Pt: 1000, Pd: 1035 });
  expect((await sendRequest(`GET /catalysts/${id}`)).body.value).toBeNull();
});

test.for([
  ['ZA', '20'],
  ['DE', '6'],
])('region %s uses logistics of %s USD', async ([region, expected], { seed, sendRequest }) => {
  const { id } = await seed.addCatalyst();
  await seed.setDeductions({ logisticsPerUnit: '20' }, 'ZA');
  const { body } = await sendRequest(`GET /catalysts/${id}?region=${region}`);
  expect(body.deductions.logisticsPerUnit).toBe(expected);
});

test('summaries leave out unknown and withdrawn catalysts', async ({ seed, sendRequest }) => {
  const [kept, withdrawn] = await seed.addCatalysts([{ code: 'AA1' }, { code: 'AA2' }]);
  await seed.withdrawCatalyst(withdrawn);
  const { body } = await sendRequest(
    `GET /catalyst-summaries?ids=${[withdrawn.id, randomUUID(), kept.id]}`,
  );
  expect(body.items.map(({ code }) => code)).toEqual(['AA1']);
});

test('values=false gives a catalyst without amounts', async ({ seed, sendRequest, clock }) => {
  const catalyst = await seed.addCatalyst();
  const { body } = await sendRequest(`GET /catalysts/${catalyst.id}?values=false`);
  expect(body).toEqual({
    ...catalyst,
    photoIds: [],
    updatedAt: clock.now().toISOString(),
    revision: null,
    isWithdrawn: false,
  });
});

test('values=false reports a withdrawal as the newest change', async ({
  seed,
  sendRequest,
  clock,
}) => {
  const catalyst = await seed.addCatalyst();
  clock.advanceBy(5000);
  await seed.withdrawCatalyst(catalyst);
  const { body } = await sendRequest(`GET /catalyst-summaries?ids=${catalyst.id}&values=false`);
  expect(body.items).toMatchObject([{ isWithdrawn: true, updatedAt: clock.now().toISOString() }]);
});
