import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, RefreshControl } from 'react-native';
import Svg from 'react-native-svg';
import { PRICES } from '../support/fixtures';
import { openChart, openLink } from './openLink';

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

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
  ['price-lists/:list', '3 × R 3,177.17'],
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

test('the chart takes its measured width', async () => {
  await openChart('metal=Pt&range=7');
  const chart = screen.getByTestId('price-chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 251, height: 280 } } });
  expect(within(chart).UNSAFE_getByType(Svg).props.width).toBe(251);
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
