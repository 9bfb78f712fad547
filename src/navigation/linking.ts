import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { RouteParams } from './routes';

const SCREEN_PATHS: Record<keyof RouteParams, string> = {
  Home: '',
  Region: 'region',
  Search: 'search',
  Catalyst: 'catalysts/:id',
  Calculation: 'catalysts/:id/calculation',
  AddToPriceList: 'catalysts/:catalystId/add',
  Calculator: 'calculator',
  PriceHistory: 'history',
  Watchlist: 'watching',
  SignIn: 'sign-in',
  Account: 'account',
  PriceLists: 'price-lists',
  PriceListEditor: 'price-lists/:id',
  SharedList: 's/:token',
  Buyers: 'buyers',
  Buyer: 'buyers/:id',
  BuyerRegistration: 'account/buyer',
  Inbox: 'inbox',
};

/**
 * Makes every query parameter one string, as `RouteParams` declares. React Navigation would
 * otherwise give an array for a repeated parameter, and `null` for one without a value.
 */
function normalizeQuery(path: string): string {
  const queryIndex = path.indexOf('?');
  if (queryIndex === -1) return path;
  const params = new URLSearchParams(path.slice(queryIndex));
  for (const name of new Set(params.keys())) params.set(name, params.getAll(name).join());
  return `${path.slice(0, queryIndex)}?${params.toString()}`;
}

/** `serverUrl` is a prefix because share links point at the server. */
export function createLinking(serverUrl: string): LinkingOptions<RouteParams> {
  return {
    prefixes: [createURL('/'), 'troyline://', serverUrl],
    // The default drops the link if the native module takes more than 150 ms to return it.
    getInitialURL: () => Linking.getInitialURL(),
    getStateFromPath: (path, options) => getStateFromPath(normalizeQuery(path), options),
    config: { initialRouteName: 'Home', screens: SCREEN_PATHS },
  };
}
