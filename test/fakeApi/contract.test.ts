import { randomUUID } from 'node:crypto';
import { deleteUserEndpoint } from '@troyline/domain/api/accounts';
import { putBuyerProfileEndpoint } from '@troyline/domain/api/buyerProfile';
import { listBuyersEndpoint } from '@troyline/domain/api/buyers';
import { getCatalystRecordsEndpoint } from '@troyline/domain/api/catalog';
import * as contactRequests from '@troyline/domain/api/contactRequests';
import { editPriceListEndpoint } from '@troyline/domain/api/listEdits';
import { getMarketEndpoint } from '@troyline/domain/api/market';
import * as priceLists from '@troyline/domain/api/priceLists';
import { searchCatalystsEndpoint } from '@troyline/domain/api/search';
import * as sharing from '@troyline/domain/api/sharing';
import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@troyline/domain/api/signIn';
import { beforeEach, describe, expect, test } from 'vitest';
import { getLastSmsEndpoint, runSandboxActionEndpoint } from '../../dev/devApi';
import { createApiClient } from '../../src/utils/apiClient';
import { BUYER_PROFILE, CATALYST, getDailyPrices } from '../support/fixtures';
import { startServerForTest } from '../support/serverTest';
import { TEST_NOW, createTestClock } from '../support/testClock';
import { createFakeApi } from './createFakeApi';

const catalyst = { ...CATALYST, id: randomUUID(), photoIds: [], updatedAt: TEST_NOW };
const IN_RAND = { currency: 'ZAR' };
const atHour = (hour) => `2024-09-30T${hour}:00:00.000Z`;

async function startRealApi() {
  const { server, seed } = await startServerForTest();
  await seed.addCatalyst(catalyst);
  await seed.addDailyPrices(400, getDailyPrices);
  const api = createApiClient(await server.listen({ host: '127.0.0.1', port: 0 }));
  const readCode = async (phone) =>
    (await api.request(getLastSmsEndpoint, { querystring: { phone } })).text.slice(0, 6);
  return { api, readCode };
}

function startFakeApi() {
  const api = createFakeApi({
    clock: createTestClock(),
    catalysts: [catalyst],
    getPrices: getDailyPrices,
  });
  return { api, readCode: (phone) => api.state.codesByPhone.get(phone) };
}

describe.each([
  ['the real server', startRealApi],
  ['the fake', startFakeApi],
])('%s', (_, startApi) => {
  let api, readCode;
  beforeEach(async () => {
    ({ api, readCode } = await startApi());
  });

  const expectStatus = (response, statusCode) =>
    expect(response).rejects.toMatchObject({ statusCode });

  async function signIn(phone = '+27821234567') {
    await api.request(requestSignInCodeEndpoint, { body: { phone } });
    const body = { phone, code: await readCode(phone) };
    const { accessToken } = await api.request(verifySignInCodeEndpoint, { body });
    return (endpoint, input) =>
      api.request(endpoint, { querystring: IN_RAND, ...input }, { accessToken });
  }

  async function createListWithItem() {
    const sendAsOwner = await signIn();
    const params = { id: randomUUID(), itemId: randomUUID() };
    const sendForList = (endpoint, input) => sendAsOwner(endpoint, { params, ...input });
    const putItem = (quantity, updatedAt) =>
      sendForList(priceLists.putPriceListItemEndpoint, {
        body: { catalystId: catalyst.id, quantity, updatedAt },
      });
    await sendAsOwner(priceLists.createPriceListEndpoint, {
      body: { id: params.id, title: 'Yard May', updatedAt: atHour(10) },
    });
    await putItem(3, atHour(12));
    return { sendForList, putItem };
  }

  async function createListedBuyer() {
    const sendAsBuyer = await signIn('+27827654321');
    const { id } = await sendAsBuyer(putBuyerProfileEndpoint, { body: BUYER_PROFILE });
    await sendAsBuyer(runSandboxActionEndpoint, { body: { event: 'purchased' } });
    return { id, sendAsBuyer };
  }

  test('search returns records with their kind of match', async () => {
    const { items } = await api.request(searchCatalystsEndpoint, {
      querystring: { q: '1k0178ea', values: 'false' },
    });
    expect(items).toMatchObject([{ ...CATALYST, match: 'exact', isWithdrawn: false }]);
  });

  test('a query of one character is a 400', async () => {
    await expectStatus(api.request(searchCatalystsEndpoint, { querystring: { q: 'a' } }), 400);
  });

  test('an unknown id is left out of the catalysts', async () => {
    const { items } = await api.request(getCatalystRecordsEndpoint, {
      querystring: { ids: [randomUUID(), catalyst.id].join(), values: 'false' },
    });
    expect(items.map(({ id }) => id)).toEqual([catalyst.id]);
  });

  test("the market ends with today's close and rate", async () => {
    const { days, usdPerOz, rates } = await api.request(getMarketEndpoint, {
      querystring: IN_RAND,
    });
    expect([days, usdPerOz.Pt, rates.ZAR].map((column) => column.at(-1))).toEqual([
      '2024-09-30',
      '1000',
      '17.172',
    ]);
  });

  test('a known market is not sent again', async () => {
    const { version: knownVersion } = await api.request(getMarketEndpoint, { querystring: {} });
    expect(await api.request(getMarketEndpoint, { querystring: { knownVersion } })).toBeUndefined();
  });

  test('a list has the total of its items', async () => {
    const { sendForList } = await createListWithItem();
    expect((await sendForList(priceLists.listPriceListsEndpoint)).items).toMatchObject([
      { title: 'Yard May', total: '9531.5371' },
    ]);
  });

  test('an older edit returns the item as it stands', async () => {
    const { putItem } = await createListWithItem();
    expect((await putItem(9, atHour(11))).quantity).toBe(3);
  });

  test('a deleted item is not restored by a replay', async () => {
    const { sendForList, putItem } = await createListWithItem();
    await sendForList(priceLists.deletePriceListItemEndpoint, {
      querystring: { updatedAt: atHour(13) },
    });
    expect((await putItem(3, atHour(12))).isDeleted).toBe(true);
  });

  test('an addition returns the changed item and the cursor that the index gives', async () => {
    const { sendForList } = await createListWithItem();
    const [{ id: itemId }] = (await sendForList(priceLists.getPriceListEndpoint)).items;
    const { changes } = await sendForList(editPriceListEndpoint, {
      body: {
        type: 'addUnit',
        itemId,
        catalystId: catalyst.id,
        additionId: randomUUID(),
        updatedAt: atHour(13),
      },
    });
    const { items: headers } = await sendForList(priceLists.getListHeadersEndpoint, {
      querystring: { values: 'false' },
    });
    expect(changes).toMatchObject({ cursor: headers[0].cursor, items: [{ quantity: 4 }] });
  });

  test('a list can be renamed', async () => {
    const { sendForList } = await createListWithItem();
    await sendForList(priceLists.renamePriceListEndpoint, {
      body: { title: ' Yard June ', updatedAt: atHour(13) },
    });
    expect((await sendForList(priceLists.getPriceListEndpoint)).title).toBe('Yard June');
  });

  test.each([
    ['unsharing', sharing.unsharePriceListEndpoint],
    ['deleting the list', priceLists.deletePriceListEndpoint],
    ['deleting the account', deleteUserEndpoint],
  ])('%s ends a share link', async (_, endpoint) => {
    const { sendForList } = await createListWithItem();
    const { token } = await sendForList(sharing.sharePriceListEndpoint);
    const getSharedList = () => api.request(sharing.getSharedListEndpoint, { params: { token } });
    expect((await getSharedList()).items).toMatchObject([{ code: '1K0 178 EA', quantity: 3 }]);
    await sendForList(endpoint);
    await expectStatus(getSharedList(), 404);
  });

  test('a subscribed buyer is listed with a distance', async () => {
    await createListedBuyer();
    const { items } = await api.request(listBuyersEndpoint, {
      querystring: { region: 'ZA', lat: -25.2, lng: 28.05 },
    });
    expect(items).toMatchObject([{ companyName: 'Sample Metals', distanceKm: 111.2 }]);
  });

  test('the seller sees the status that the buyer sets', async () => {
    const { id: buyerId, sendAsBuyer } = await createListedBuyer();
    const sendAsSeller = await signIn();
    const { id } = await sendAsSeller(contactRequests.createContactRequestEndpoint, {
      body: { id: randomUUID(), buyerId, quantity: 2 },
    });
    await sendAsBuyer(contactRequests.updateContactRequestEndpoint, {
      params: { id },
      body: { status: 'replied' },
    });
    const { items } = await sendAsSeller(contactRequests.listContactRequestsEndpoint, {
      querystring: { box: 'sent' },
    });
    expect(items).toMatchObject([{ id, status: 'replied' }]);
  });
});
