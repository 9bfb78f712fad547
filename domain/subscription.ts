import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Timestamp } from './days';

dayjs.extend(utc);

export const SUBSCRIPTION_STATUSES = ['inactive', 'active', 'grace', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const SUBSCRIPTION_EVENTS = ['purchased', 'renewed', 'renewal-failed', 'cancelled'] as const;
export type SubscriptionEvent = (typeof SUBSCRIPTION_EVENTS)[number];

const GRACE_DAYS = 7;

export interface Subscription {
  /** The status at the last event. `getSubscriptionStatus` gives the status at a later time. */
  subscriptionStatus: SubscriptionStatus;
  /** The end of the paid period. */
  subscriptionExpiresAt: Timestamp | null;
  /** When the buyer becomes expired unless another event is recorded. */
  subscriptionListedUntil: Timestamp | null;
}

export const NO_SUBSCRIPTION: Subscription = {
  subscriptionStatus: 'inactive',
  subscriptionExpiresAt: null,
  subscriptionListedUntil: null,
};

/** Derived from the dates, so a buyer expires on time without any scheduled job. */
export function getSubscriptionStatus(subscription: Subscription, now: Date): SubscriptionStatus {
  const { subscriptionStatus, subscriptionExpiresAt, subscriptionListedUntil } = subscription;
  if (subscriptionExpiresAt === null || subscriptionListedUntil === null) return 'inactive';
  if (now >= new Date(subscriptionListedUntil)) return 'expired';
  return now >= new Date(subscriptionExpiresAt) ? 'grace' : subscriptionStatus;
}

export function isListed(status: SubscriptionStatus): boolean {
  return status === 'active' || status === 'grace';
}

/** A cancelled subscription stays active until the end of its paid period, and gets no grace. */
export function isCancelled(subscription: Subscription): boolean {
  const { subscriptionStatus, subscriptionExpiresAt, subscriptionListedUntil } = subscription;
  return subscriptionStatus === 'active' && subscriptionListedUntil === subscriptionExpiresAt;
}

function addGracePeriod(start: Date): Date {
  return dayjs.utc(start).add(GRACE_DAYS, 'day').toDate();
}

/** Returns `subscription` itself if the event does not apply in its status. */
export function applySubscriptionEvent(
  subscription: Subscription,
  event: SubscriptionEvent,
  at: Date,
): Subscription {
  const status = getSubscriptionStatus(subscription, at);
  const { subscriptionExpiresAt } = subscription;
  const paidUntil = new Date(subscriptionExpiresAt ?? at);

  if (event === 'purchased' || event === 'renewed') {
    const periodStart = paidUntil > at ? paidUntil : at;
    const periodEnd = dayjs.utc(periodStart).add(1, 'month').toDate();
    return {
      subscriptionStatus: 'active',
      subscriptionExpiresAt: periodEnd.toISOString(),
      subscriptionListedUntil: addGracePeriod(periodEnd).toISOString(),
    };
  }

  if (!isListed(status)) return subscription;
  if (event === 'renewal-failed') {
    const hasFailedBefore = subscription.subscriptionStatus === 'grace';
    if (isCancelled(subscription) || hasFailedBefore) return subscription;
    const graceEnd = addGracePeriod(at < paidUntil ? at : paidUntil);
    const listedUntil = graceEnd > paidUntil ? graceEnd : paidUntil;
    return {
      subscriptionStatus: 'grace',
      subscriptionExpiresAt,
      subscriptionListedUntil: listedUntil.toISOString(),
    };
  }
  return {
    subscriptionStatus: 'active',
    subscriptionExpiresAt,
    subscriptionListedUntil: subscriptionExpiresAt,
  };
}
