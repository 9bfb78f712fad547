import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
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

/** `serverUrl` is a prefix because share links point at the server. */
export function createLinking(serverUrl: string): LinkingOptions<RouteParams> {
  return {
    prefixes: [createURL('/'), 'troyline://', serverUrl],
    config: { initialRouteName: 'Home', screens: SCREEN_PATHS },
  };
}
