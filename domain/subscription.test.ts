import { expect, test } from 'vitest';
import {
  NO_SUBSCRIPTION,
  applySubscriptionEvent,
  getSubscriptionStatus,
  isCancelled,
} from './subscription';

const toDate = (monthAndDay) => new Date(`2024-${monthAndDay}T00:00:00Z`);

function applyEvents(eventsByDay) {
  return Object.entries(eventsByDay).reduce(
    (subscription, [day, event]) => applySubscriptionEvent(subscription, event, toDate(day)),
    NO_SUBSCRIPTION,
  );
}

const PURCHASE = { '03-01': 'purchased' };
const FAILED_RENEWAL = { ...PURCHASE, '03-30': 'renewal-failed' };
const EARLY_FAILURE = { ...PURCHASE, '03-10': 'renewal-failed' };
const CANCELLATION = { ...PURCHASE, '03-10': 'cancelled' };

test.each([
  ['without a purchase', {}, '03-01', 'inactive'],
  ['a failed renewal without a purchase', { '03-01': 'renewal-failed' }, '03-02', 'inactive'],
  ['within the paid month', PURCHASE, '03-31', 'active'],
  ['after a month neither renewed nor cancelled', PURCHASE, '04-01', 'grace'],
  ['7 days after that month', PURCHASE, '04-08', 'expired'],
  ['on the day of a failed renewal', FAILED_RENEWAL, '03-30', 'grace'],
  ['6 days after a failed renewal', FAILED_RENEWAL, '04-05', 'grace'],
  ['7 days after a failed renewal', FAILED_RENEWAL, '04-06', 'expired'],
  [
    'after a second failure in grace',
    { ...FAILED_RENEWAL, '04-03': 'renewal-failed' },
    '04-06',
    'expired',
  ],
  ['after renewing in grace', { ...FAILED_RENEWAL, '04-03': 'renewed' }, '04-07', 'active'],
  ['an early failure, on the last paid day', EARLY_FAILURE, '03-31', 'grace'],
  ['an early failure, after the paid month', EARLY_FAILURE, '04-01', 'expired'],
  ['cancelled, within the paid month', CANCELLATION, '03-31', 'active'],
  ['cancelled, after the paid month', CANCELLATION, '04-01', 'expired'],
  [
    'cancelled in grace after the paid month',
    { ...PURCHASE, '04-02': 'cancelled' },
    '04-02',
    'expired',
  ],
  [
    'a failure on day 6 of grace, 7 days after the paid month',
    { ...PURCHASE, '04-07': 'renewal-failed' },
    '04-08',
    'expired',
  ],
  [
    'a failure after a cancellation',
    { ...CANCELLATION, '03-31': 'renewal-failed' },
    '04-01',
    'expired',
  ],
  ['after resubscribing', { ...CANCELLATION, '06-01': 'purchased' }, '06-30', 'active'],
])('%s', (_, events, day, expected) => {
  expect(getSubscriptionStatus(applyEvents(events), toDate(day))).toBe(expected);
});

test('an early renewal adds a month to the end of the paid period', () => {
  expect(applyEvents({ ...PURCHASE, '03-30': 'renewed' }).subscriptionExpiresAt).toBe(
    '2024-05-01T00:00:00.000Z',
  );
});

test.each([
  ['a cancellation', true, CANCELLATION],
  ['a purchase', false, PURCHASE],
  ['an early failure', false, EARLY_FAILURE],
  ['no event', false, {}],
])('after %s, isCancelled is %s', (_, expected, events) => {
  expect(isCancelled(applyEvents(events))).toBe(expected);
});
