import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_DAY } from '@troyline/domain/days';
import { AppState, RefreshControl } from 'react-native';
import { ConnectionError } from '../../src/utils/errors';
import { PRICES } from '../support/fixtures';
import { createTestClock } from '../support/testClock';
import { openLink } from './openLink';

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

const RESPONSE_DELAY_MS = 500;

async function setTargetAndGoHome(path, amount) {
  const api = await openLink(path);
  fireEvent.press(await screen.findByText('Set a target value'));
  fireEvent.changeText(screen.getByLabelText(/^Target(?! value)/), amount);
  fireEvent.press(screen.getByText('Save'));
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByText(/to target$/);
  return api;
}

/** Ten days pass, with one high close on 7 October. The market's response then arrives first. */
function advancePastHighClose(api) {
  api.state.clock.advanceBy(10 * MS_PER_DAY);
  api.state.getPrices = (daysAgo) => ({ ...PRICES, Pt: daysAgo === 3 ? 1200 : 1000 });
  const { request } = api;
  api.request = async (endpoint, ...args) => {
    if (endpoint.url !== '/market') {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    }
    return request(endpoint, ...args);
  };
}

function halveCatalystWeight({ state }) {
  const updatedAt = '2024-10-01T00:00:00.000Z';
  Object.assign(state.catalysts[0], { monolithWeightKg: '0.6', updatedAt });
}

function updateListItem({ state }, fields) {
  const [list] = state.lists;
  Object.assign(Object.values(list.itemsById)[0], fields);
  list.revision++;
}

const reduceListQuantity = (api) => updateListItem(api, { quantity: 1 });

async function returnToApp() {
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => ['background', 'active'].forEach(setAppState));
  await act(() => jest.advanceTimersByTimeAsync(4 * RESPONSE_DELAY_MS));
}

const SUBJECTS = [
  { path: 'catalysts/:catalyst', amount: '3200', changeSubject: halveCatalystWeight },
  { path: 'price-lists/:list', amount: '9600', changeSubject: reduceListQuantity },
];

test.each(SUBJECTS)(
  'a target on $path reports no pass that only the outdated copy had',
  async ({ path, amount, changeSubject }) => {
    const api = await setTargetAndGoHome(path, amount);
    changeSubject(api);
    advancePastHighClose(api);
    await returnToApp();
    expect(screen.getByText(/target/)).toHaveTextContent(/to target$/);
  },
);

test.each(SUBJECTS)(
  'a target on $path keeps a pass that was found before a change',
  async ({ path, amount, changeSubject }) => {
    const api = await setTargetAndGoHome(path, amount);
    advancePastHighClose(api);
    await returnToApp();
    changeSubject(api);
    await returnToApp();
    expect(screen.getByText(/target/)).toHaveTextContent('✓ Passed target on 7 Oct');
  },
);

test("an unchanged market is still today's after the phone's clock was set forward", async () => {
  const api = await openLink('history?metal=Pt&range=7');
  fireEvent.press(await screen.findByRole('button', { name: 'Show as table' }));
  const phoneClock = api.state.clock;
  api.state.clock = createTestClock();
  phoneClock.advanceBy(30 * MS_PER_DAY);
  await returnToApp();
  expect(screen.getByTestId('day-2024-09-30')).toHaveTextContent(/^Now/);
});

test("pulling down on a list's chart fetches the list's changes", async () => {
  const api = await openLink('history?priceListId=:list');
  await screen.findByTestId('headline');
  reduceListQuantity(api);
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  expect(screen.getByTestId('headline')).toHaveTextContent(/^R.3,177\.17/);
});

test('a search of the phone finds a listed catalyst that arrives after it', async () => {
  const api = await openLink('search');
  const { state, request } = api;
  api.request = (endpoint, ...args) =>
    endpoint.url === '/catalysts'
      ? Promise.reject(new ConnectionError())
      : request(endpoint, ...args);
  fireEvent.changeText(await screen.findByDisplayValue(''), 'KT 0124');
  await screen.findByText(/is not among them/);

  const catalystId = randomUUID();
  state.catalysts.push({ ...state.catalysts[0], id: catalystId, code: 'KT 0124' });
  updateListItem(api, { catalystId });
  await returnToApp();
  expect(screen.getByTestId('result-code')).toHaveTextContent('KT 0124');
});
