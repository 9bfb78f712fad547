/** These bring the form library and phone-number tables, which the first screen does not need. */
export { AccountScreen as Account } from '../screens/AccountScreen';
export { AddToPriceListScreen as AddToPriceList } from '../screens/AddToPriceListScreen';
export { BuyerScreen as Buyer } from '../screens/BuyerScreen';
export { BuyerRegistrationScreen as BuyerRegistration } from '../screens/BuyerRegistrationScreen';
export { InboxScreen as Inbox } from '../screens/InboxScreen';
export { PriceListEditorScreen as PriceListEditor } from '../screens/PriceListEditorScreen';
export { PriceListsScreen as PriceLists } from '../screens/PriceListsScreen';
export { SignInScreen as SignIn } from '../screens/SignInScreen';
