/** These screens need the phone-number tables, which the first screen should not wait for. */
export { AccountScreen as Account } from '../screens/AccountScreen';
export { BuyerScreen as Buyer } from '../screens/BuyerScreen';
export { BuyerRegistrationScreen as BuyerRegistration } from '../screens/BuyerRegistrationScreen';
export { InboxScreen as Inbox } from '../screens/InboxScreen';
export { SignInScreen as SignIn } from '../screens/SignInScreen';
