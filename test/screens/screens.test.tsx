import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { putBuyerProfileEndpoint } from '@troyline/domain/api/buyerProfile';
import { createPriceListEndpoint, putPriceListItemEndpoint } from '@troyline/domain/api/priceLists';
import { sharePriceListEndpoint } from '@troyline/domain/api/sharing';
import { AccessibilityInfo, AppState, Linking, RefreshControl } from 'react-native';
import { App } from '../../App';
import { runSandboxActionEndpoint } from '../../dev/devApi';
import { openDeviceState } from '../../src/utils/storage/deviceState';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { BUYER_PROFILE, CATALYST, PRICES, getDailyPrices } from '../support/fixtures';
import { TEST_NOW, createTestClock } from '../support/testClock';

const CATALYST_ID = randomUUID();
const LIST_ID = randomUUID();

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

/** Opens `path` for a signed-in buyer with one shared list. `:name` stands for that record's id. */
async function openLink(path) {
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

async function openChart(query) {
  await openLink(`history?${query}`);
  fireEvent(await screen.findByTestId('price-chart'), 'layout', {
    nativeEvent: { layout: { width: 332, height: 280 } },
  });
}

test.each([
  ['', 'R 17,172.00'],
  ['region', 'ZAR · South African Rand'],
  ['search?q=1k0178ea', 'Exact match'],
  ['catalysts/:catalyst', 'Buyers offer R 2,224.02 – R 3,018.32'],
  ['catalysts/:catalyst/calculation', '−R 281.46'],
  ['catalysts/:catalyst/add', 'Pick a list for 1K0 178 EA'],
  ['calculator?catalystId=:catalyst', 'Starting from 1K0 178 EA'],
  ['history?catalystId=:catalyst', 'What moved it in 30 days'],
  ['sign-in', 'Welcome to Troyline'],
  ['account', 'Sample Metals'],
  ['account/buyer', 'Active'],
  ['price-lists', 'R 9,531.53'],
  ['price-lists/:list', 'Send link'],
  ['s/:token', '3 × R 3,177.17'],
  ['buyers', '8% below catalog'],
  ['buyers/:buyer', 'Pays 8% below catalog value'],
  ['inbox', 'No offers received'],
])('the link troyline://%s shows "%s"', async (path, expectedText) => {
  await openLink(path);
  expect(await screen.findByText(expectedText)).toBeTruthy();
});

test('the chart draws a line for each series', async () => {
  await openChart('metal=Pt,Pd,Rh&catalystId=:catalyst&range=365');
  expect(screen.getAllByTestId('chart-line', { hidden: true })).toHaveLength(4);
});

test("a screen reader's swipe steps the chart back a day", async () => {
  await openChart('metal=Pt&range=7');
  fireEvent(screen.getByLabelText(/^Price chart/), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(await screen.findByText('R 17,154.82')).toBeTruthy();
});

test('with a screen reader on, a region is picked from a plain list', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await openLink('region');
  fireEvent.press(await screen.findByRole('button', { name: /South Africa/ }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'pola');
  fireEvent.press(screen.getByRole('button', { name: 'Poland' }));
  expect(await screen.findByText(/^PLN/)).toBeTruthy();
});

test.each([
  ['pulling down', () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh()],
  [
    'returning to the app',
    () =>
      ['background', 'active'].forEach((state) =>
        AppState.addEventListener.mock.lastCall[1](state),
      ),
  ],
])('%s refreshes the prices', async (_, triggerRefresh) => {
  const api = await openLink('');
  await screen.findByText('R 17,172.00');
  api.state.getPrices = () => ({ ...PRICES, Pt: 1100 });
  await act(async () => triggerRefresh());
  expect(await screen.findByText('R 18,889.20')).toBeTruthy();
});
