import { randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@troyline/domain/days';
import times from 'lodash/times.js';
import { expect } from 'vitest';
import { countStatuses, test as serverTest } from '../../test/support/serverTest';

const test = serverTest.extend({
  buyer: async ({ seed }, provide) => provide(await seed.addBuyer()),
  seller: async ({ seed }, provide) => provide(await seed.addUser()),
  sendOffer: ({ sendRequest, buyer, seller }, provide) =>
    provide((overrides) =>
      sendRequest('POST /contact-requests', {
        session: seller,
        body: { id: randomUUID(), buyerId: buyer.id, quantity: 2, ...overrides },
      }),
    ),
});

test('a user sends 20 requests in 24 hours, also in parallel', async ({ sendOffer }) => {
  expect(await countStatuses(times(25, () => sendOffer()))).toEqual({ 200: 20, 429: 5 });
});

test('a request older than 24 hours no longer counts', async ({
  sendOffer,
  seed,
  seller,
  buyer,
  clock,
}) => {
  const createdAt = new Date(clock.now().getTime() - MS_PER_DAY);
  await Promise.all(times(20, () => seed.addContactRequest(seller, buyer, { createdAt })));
  expect((await sendOffer()).status).toBe(200);
});

test('parallel repeats of one request create one', async ({ sendOffer, db }) => {
  const id = randomUUID();
  expect(await countStatuses(times(5, () => sendOffer({ id })))).toEqual({ 200: 5 });
  expect(await db.selectFrom('contactRequests').select('id').execute()).toEqual([{ id }]);
});

test('an inactive buyer receives nothing', async ({ sendOffer, seed }) => {
  const inactiveBuyer = await seed.addBuyer({}, { isSubscribed: false });
  expect((await sendOffer({ buyerId: inactiveBuyer.id })).status).toBe(404);
});

test('the seller cannot set the status', async ({ sendOffer, sendRequest, seller }) => {
  const { id } = (await sendOffer()).body;
  const response = await sendRequest(`PATCH /contact-requests/${id}`, {
    session: seller,
    body: { status: 'closed' },
  });
  expect(response.status).toBe(404);
});

test('the open count covers every page', async ({ seed, seller, buyer, sendRequest }) => {
  await Promise.all(
    times(55, (index) =>
      seed.addContactRequest(seller, buyer, { status: index < 2 ? 'closed' : 'open' }),
    ),
  );
  const { body } = await sendRequest('GET /contact-requests?box=received', {
    session: buyer.session,
  });
  expect(body).toMatchObject({ openCount: 53, nextPage: 2 });
});

test('a buyer cannot send an offer to their own company', async ({ sendRequest, buyer }) => {
  const response = await sendRequest('POST /contact-requests', {
    session: buyer.session,
    body: { id: randomUUID(), buyerId: buyer.id, quantity: 1 },
  });
  expect(response).toMatchObject({ status: 409, body: { code: 'own_profile' } });
});

test('a repeat with replace changes the one offer', async ({ sendOffer, db }) => {
  const { id } = (await sendOffer()).body;
  await sendOffer({ id, quantity: 7, replace: true });
  expect(await db.selectFrom('contactRequests').select('quantity').execute()).toEqual([
    { quantity: 7 },
  ]);
});

test('a first attempt that arrives late does not undo its replacement', async ({ sendOffer }) => {
  const { id } = (await sendOffer({ quantity: 7, replace: true })).body;
  expect((await sendOffer({ id })).body.quantity).toBe(7);
});

test('an answered offer cannot be replaced', async ({ sendOffer, seed, seller, buyer }) => {
  const { id } = await seed.addContactRequest(seller, buyer, { status: 'replied' });
  expect(await sendOffer({ id, quantity: 7, replace: true })).toMatchObject({
    status: 409,
    body: { code: 'offer_answered' },
  });
});

test('an answered offer can be repeated unchanged', async ({ sendOffer, seed, seller, buyer }) => {
  const { id, quantity } = await seed.addContactRequest(seller, buyer, { status: 'replied' });
  expect((await sendOffer({ id, quantity, replace: true })).body.status).toBe('replied');
});

test("another user's offer cannot be replaced", async ({ sendOffer, seed, buyer, db }) => {
  const { id, quantity } = await seed.addContactRequest(await seed.addUser(), buyer);
  expect((await sendOffer({ id, quantity: 7, replace: true })).status).toBe(404);
  expect(await db.selectFrom('contactRequests').select('quantity').execute()).toEqual([
    { quantity },
  ]);
});

test('the page after a cursor holds the remaining offers, also after a new one arrives', async ({
  seed,
  seller,
  buyer,
  sendRequest,
  clock,
}) => {
  const getPage = async (query = '') =>
    (await sendRequest(`GET /contact-requests?box=received${query}`, { session: buyer.session }))
      .body;
  const getSortedIds = (requests) => requests.map(({ id }) => id).sort();
  const requests = await Promise.all(times(55, () => seed.addContactRequest(seller, buyer)));

  const firstPage = await getPage();
  clock.advanceBy(1);
  await seed.addContactRequest(seller, buyer);
  const secondPage = await getPage(`&cursor=${firstPage.nextCursor}`);
  expect(getSortedIds([...firstPage.items, ...secondPage.items])).toEqual(getSortedIds(requests));
});
