import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ConnectionError } from '../../src/utils/errors';
import { PRICES } from '../support/fixtures';
import { openChart, openLink, pressButton } from './openLink';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 52.23, longitude: 21.01 } }),
}));

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const getShareUrl = ({ baseUrl, state }) => `${baseUrl}/s/${state.lists[0].shareToken}`;

describe.each(['scrub-drag', 'scrub-hold'])('the %s gesture', (testId) => {
  const OLDEST_PRICE = /R\s17,051.79/;
  const CURRENT_PRICE = /R\s17,172.00/;

  /** `fireGestureHandler` always ends a gesture, which would reset the day before it is read. */
  async function emitGestureEvent(eventName, event) {
    const { handlerTag } = getByGestureTestId(testId);
    act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
    await advanceTimers(20);
  }

  async function startScrubbing(x) {
    await openChart('metal=Pt&range=7');
    const event = { oldState: State.BEGAN, state: State.ACTIVE, x };
    await emitGestureEvent('onGestureHandlerStateChange', event);
  }

  test('shows the price of the day where it starts', async () => {
    await startScrubbing(0);
    expect(screen.getByTestId('hero-amount')).toHaveTextContent(OLDEST_PRICE);
  });

  test('follows the finger, and stops at the edge of the chart', async () => {
    await startScrubbing(160);
    await emitGestureEvent('onGestureHandlerEvent', { state: State.ACTIVE, x: -500 });
    expect(screen.getByTestId('hero-amount')).toHaveTextContent(OLDEST_PRICE);
  });

  test.each(['END', 'CANCELLED'])('returns to the current price on %s', async (stateName) => {
    await startScrubbing(0);
    const event = { oldState: State.ACTIVE, state: State[stateName], x: 0 };
    await emitGestureEvent('onGestureHandlerStateChange', event);
    expect(screen.getByTestId('hero-amount')).toHaveTextContent(CURRENT_PRICE);
  });
});

describe('a share link', () => {
  test('is handed to the system share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const api = await openLink('price-lists/:list');
    await pressButton('Share list');
    await pressButton('Send link');
    expect(share).toHaveBeenCalledWith({ message: getShareUrl(api) });
  });

  test('opens its list on a cold start that takes 2 seconds to deliver it', async () => {
    let deliverUrl;
    Linking.getInitialURL.mockReturnValueOnce(new Promise((resolve) => (deliverUrl = resolve)));
    const api = await openLink('');
    await advanceTimers(2000);
    deliverUrl(getShareUrl(api));
    expect(await screen.findByText('3 × R 3,177.17')).toBeTruthy();
  });

  test('opens its list while the app is running', async () => {
    const api = await openLink('');
    await screen.findByText('R 17,172.00');
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    act(() => handleUrl({ url: getShareUrl(api) }));
    expect(await screen.findByText('3 × R 3,177.17')).toBeTruthy();
  });
});

describe('reconnecting', () => {
  /** Returns a function that restores the connection, without waiting for any retry timer. */
  function disconnectNetwork(api) {
    const [handleNetworkState] = NetInfo.addEventListener.mock.lastCall;
    const request = jest.spyOn(api, 'request').mockRejectedValue(new ConnectionError());
    act(() => handleNetworkState({ isConnected: false }));
    return async function reconnectNetwork() {
      request.mockRestore();
      act(() => handleNetworkState({ isConnected: true }));
      await advanceTimers(20);
    };
  }

  test('refreshes the prices', async () => {
    const api = await openLink('');
    await screen.findByText('R 17,172.00');
    const reconnectNetwork = disconnectNetwork(api);
    api.state.getPrices = () => ({ ...PRICES, Pt: 1100 });
    await reconnectNetwork();
    expect(screen.getByText('R 18,889.20')).toBeTruthy();
  });

  test('sends a list edit that was made offline', async () => {
    const api = await openLink('price-lists/:list');
    await pressButton('Rename or delete list');
    const reconnectNetwork = disconnectNetwork(api);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Yard June');
    await pressButton('Save');
    await screen.findByText(/^1 change saved on this phone/);
    await reconnectNetwork();
    expect(api.state.lists[0].title).toBe('Yard June');
  });
});

test("the phone's position in Warsaw selects Poland", async () => {
  await openLink('region');
  await pressButton('Use my location');
  expect(await screen.findByText(/^PLN/)).toBeTruthy();
});
