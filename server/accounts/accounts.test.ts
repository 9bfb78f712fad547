import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { BUYER_PROFILE } from '../../test/support/fixtures';
import { test } from '../../test/support/serverTest';
import { createImage, uploadFile } from '../../test/support/upload';

const USER_TABLES = [
  'users',
  'sessions',
  'priceLists',
  'priceListItems',
  'buyerProfiles',
  'contactRequests',
  'media',
];

const PUBLIC_ROUTES =
  /^(GET \/(health|operator|privacy|accounts\/|catalyst|price-guide|market|quotes|history|media|buyers|shared\/|s\/|b\/|dev\/sms)|POST \/auth\/)/;

async function dumpUserTables(db) {
  return JSON.stringify(
    await Promise.all(
      USER_TABLES.map((table) => db.selectFrom(table).selectAll().orderBy('id').execute()),
    ),
  );
}

/** A buyer with a logo, a shared list, and one request sent and one received. */
async function addOwner({ seed, sendRequest }) {
  const buyer = await seed.addBuyer({ companyName: 'Owner Metals' });
  const { session } = buyer;
  const other = await seed.addBuyer();
  const catalyst = await seed.addCatalyst();
  const logo = (await uploadFile(sendRequest, session, await createImage(8, 8).png().toBuffer()))
    .body;
  const list = await seed.addPriceList(session, {
    items: [{ catalystId: catalyst.id }],
    shareToken: 'token',
  });
  const sent = await seed.addContactRequest(session, other);
  const received = await seed.addContactRequest(other.session, buyer);
  return { session, buyer, catalyst, logo, list, sent, received };
}

test('every route that is not public refuses a signed-out request', async ({ sendRequest }) => {
  const { paths } = (await sendRequest('GET /openapi.json')).body;
  const privateRoutes = Object.entries(paths)
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    )
    .filter((route) => !PUBLIC_ROUTES.test(route));
  expect(privateRoutes).toContain('DELETE /price-lists/{id}/items/{itemId}');

  for (const route of [...privateRoutes, 'GET /history?priceListId={id}']) {
    const { status } = await sendRequest(route.replace(/\{\w+\}/g, randomUUID()));
    expect(status, route).toBe(401);
  }
});

test("another user can neither read nor change the owner's records", async ({
  backend,
  seed,
  sendRequest,
  db,
  clock,
}) => {
  const { list, buyer, catalyst, sent, received } = await addOwner(backend);
  const session = await seed.addUser();
  const before = await dumpUserTables(db);
  const updatedAt = clock.now().toISOString();
  const listPath = `/price-lists/${list.id}`;
  const itemPath = `${listPath}/items/${list.items[0].id}`;

  for (const [route, body] of [
    ['POST /price-lists', { id: list.id, title: 'Mine', updatedAt }],
    [`GET ${listPath}`],
    [`PATCH ${listPath}`, { title: 'Mine', updatedAt }],
    [`DELETE ${listPath}`],
    [`PUT ${itemPath}`, { catalystId: catalyst.id, quantity: 9, updatedAt }],
    [`DELETE ${itemPath}`],
    [`GET ${listPath}?values=false`],
    [`POST ${listPath}/edits`, { type: 'createList', title: 'Mine', updatedAt }],
    [`POST ${listPath}/edits`, { type: 'deleteItem', itemId: list.items[0].id, updatedAt }],
    [`POST ${listPath}/share`],
    [`DELETE ${listPath}/share`],
    [`GET /history?priceListId=${list.id}`],
    ['GET /me/buyer-profile'],
    ['POST /contact-requests', { id: sent.id, buyerId: buyer.id, quantity: 1 }],
    [`PATCH /contact-requests/${received.id}`, { status: 'closed' }],
  ]) {
    expect((await sendRequest(route, { session, body })).status, route).toBe(404);
  }
  expect(await dumpUserTables(db)).toBe(before);
});

test.for([
  '/price-lists',
  '/price-lists?values=false',
  '/contact-requests?box=sent',
  '/contact-requests?box=received',
])('%s lists nothing of another user', async (path, { backend, seed, sendRequest }) => {
  await addOwner(backend);
  expect((await sendRequest(`GET ${path}`, { session: await seed.addUser() })).body.items).toEqual(
    [],
  );
});

test("another user's upload cannot be used as a logo", async ({ backend, seed, sendRequest }) => {
  const { logo } = await addOwner(backend);
  const body = { ...BUYER_PROFILE, logoId: logo.id };
  expect(
    (await sendRequest('PUT /me/buyer-profile', { session: await seed.addUser(), body })).status,
  ).toBe(400);
});

test("changing and deleting an account leaves other users' records alone", async ({
  backend,
  seed,
  sendRequest,
  db,
}) => {
  await addOwner(backend);
  const before = await dumpUserTables(db);
  const session = await seed.addUser();
  await sendRequest('PATCH /me', { session, body: { currency: 'EUR' } });
  await sendRequest('PUT /me/buyer-profile', { session, body: BUYER_PROFILE });
  await sendRequest('DELETE /me', { session });
  expect(await dumpUserTables(db)).toBe(before);
});

test("deleting the account removes all of the user's data", async ({
  backend,
  sendRequest,
  db,
}) => {
  const { session, buyer, logo, list, sent, received } = await addOwner(backend);
  expect((await sendRequest('DELETE /me', { session })).status).toBe(204);
  const remaining = await dumpUserTables(db);
  for (const { id } of [session.user, buyer, logo, list, sent, received]) {
    expect(remaining).not.toContain(id);
  }
});
