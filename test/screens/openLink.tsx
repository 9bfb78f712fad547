import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { putBuyerProfileEndpoint } from '@troyline/domain/api/buyerProfile';
import { createPriceListEndpoint, putPriceListItemEndpoint } from '@troyline/domain/api/priceLists';
import { sharePriceListEndpoint } from '@troyline/domain/api/sharing';
import { Linking } from 'react-native';
import { App } from '../../App';
import { runSandboxActionEndpoint } from '../../dev/devApi';
import { openDeviceState } from '../../src/utils/storage/deviceState';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { BUYER_PROFILE, CATALYST, getDailyPrices } from '../support/fixtures';
import { TEST_NOW, createTestClock } from '../support/testClock';

const CATALYST_ID = randomUUID();
const LIST_ID = randomUUID();

/** Opens `path` for a signed-in buyer with one shared list. `:name` stands for that record's id. */
export async function openLink(path) {
  const clock = createTestClock();
  const api = createFakeApi({
    clock,
    catalysts: [{ ...CATALYST, id: CATALYST_ID, photoIds: [], updatedAt: TEST_NOW }],
    getPrices: getDailyPrices,
  });
  const user = {
    id: randomUUID(),
    phone: '+27821234567',
    regionCode: 'ZA',
    currency: 'ZAR',
    createdAt: TEST_NOW,
  };
  const session = { accessToken: 'access', refreshToken: 'refresh', user };
  api.state.users.push(user);
  api.state.sessions.push(session);

  const params = { id: LIST_ID, itemId: randomUUID() };
  const sendRequest = (endpoint, body) =>
    api.request(endpoint, { params, querystring: {}, body }, session);
  await sendRequest(createPriceListEndpoint, {
    id: LIST_ID,
    title: 'Yard May',
    updatedAt: TEST_NOW,
  });
  await sendRequest(putPriceListItemEndpoint, {
    catalystId: CATALYST_ID,
    quantity: 3,
    updatedAt: TEST_NOW,
  });
  const { token } = await sendRequest(sharePriceListEndpoint);
  const buyer = await sendRequest(putBuyerProfileEndpoint, BUYER_PROFILE);
  await sendRequest(runSandboxActionEndpoint, { event: 'purchased' });

  const { pricingStore, sessionStore } = await openDeviceState(AsyncStorage);
  pricingStore.setState({ region: 'ZA', currency: 'ZAR' });
  sessionStore.setState(session);
  await jest.advanceTimersByTimeAsync(0);

  const ids = { catalyst: CATALYST_ID, list: LIST_ID, buyer: buyer.id, token };
  Linking.getInitialURL.mockResolvedValue(
    `troyline://${path.replace(/:(\w+)/, (_, name) => ids[name])}`,
  );
  render(<App services={{ api, clock, createSubscriptionService: null }} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return api;
}

export async function openChart(query) {
  await openLink(`history?${query}`);
  await screen.findByTestId('price-chart');
}

/** Opens the buyer's inbox with one received offer. */
export async function openReceivedOffer() {
  const api = await openLink('inbox?box=sent');
  const [{ id: buyerId, ownerId, companyName }] = api.state.buyers;
  const offer = {
    id: randomUUID(),
    buyerId,
    recipientId: ownerId,
    companyName,
    sellerPhone: '+27825550000',
    catalystId: null,
    catalystCode: null,
    quantity: 1,
    note: '',
    status: 'open',
    createdAt: TEST_NOW,
  };
  api.state.requests.push(offer);
  fireEvent.press(await screen.findByRole('radio', { name: 'Received' }));
  return { api, offer };
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
