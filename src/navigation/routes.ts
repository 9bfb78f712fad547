import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Mailbox } from '@troyline/domain/api/contactRequests';
import type { SearchRequest } from '@troyline/domain/api/search';
import type { SelectionParams } from '../utils/chart/selection';

/** Updating a screen's link renders the navigator, so it waits until the screen has been redrawn. */
export const LINK_UPDATE_DELAY_MS = 300;

export type RouteParams = {
  Home: undefined;
  Region: { after?: 'sign-in' } | undefined;
  Search: Partial<SearchRequest> | undefined;
  Catalyst: { id: string };
  Calculation: { id: string };
  Calculator: { catalystId?: string } | undefined;
  PriceHistory: SelectionParams | undefined;
  Watchlist: undefined;
  SignIn: undefined;
  Account: undefined;
  PriceLists: undefined;
  PriceListEditor: { id: string };
  AddToPriceList: { catalystId: string };
  SharedList: { token: string };
  Buyers: { view?: 'list' | 'map'; catalystId?: string } | undefined;
  Buyer: { id: string; catalystId?: string };
  BuyerRegistration: undefined;
  Inbox: { box?: Mailbox } | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type Navigation = ScreenProps<keyof RouteParams>['navigation'];
