import {
  applySubscriptionEvent,
  type Subscription,
  type SubscriptionEvent,
} from '@troyline/domain/subscription';
import type { Database } from '../database/connect';

/**
 * Returns `null` if the user with `phone` (E.164) has no buyer profile. `isApplied` is false if
 * the event does not apply in the subscription's status, such as cancelling an expired one.
 */
export function recordSubscriptionEvent(
  db: Database,
  { phone, event, at }: { phone: string; event: SubscriptionEvent; at: Date },
): Promise<{ subscription: Subscription; isApplied: boolean } | null> {
  return db.transaction().execute(async (transaction) => {
    const ownerId = transaction.selectFrom('users').select('id').where('phone', '=', phone);
    const stored = await transaction
      .selectFrom('buyerProfiles')
      .select(['subscriptionStatus', 'subscriptionExpiresAt', 'subscriptionListedUntil'])
      .where('ownerId', '=', ownerId)
      .forUpdate()
      .executeTakeFirst();
    if (!stored) return null;

    const subscription = applySubscriptionEvent(stored, event, at);
    await transaction
      .updateTable('buyerProfiles')
      .set(subscription)
      .where('ownerId', '=', ownerId)
      .execute();
    return { subscription, isApplied: subscription !== stored };
  });
}
