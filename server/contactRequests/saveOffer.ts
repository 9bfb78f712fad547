import {
  MAX_CONTACT_REQUESTS_PER_DAY,
  OFFER_ANSWERED_CODE,
  type ContactRequest,
  type Offer,
} from '@troyline/domain/api/contactRequests';
import { ApiError } from '@troyline/domain/api/errors';
import { MS_PER_DAY } from '@troyline/domain/days';
import { runAsUser } from '../accounts/runAsUser';
import { createBuyerNotFoundError, selectListedBuyers } from '../buyers/queries';
import { requireCatalyst } from '../catalog/queries';
import type { Database } from '../database/connect';
import type { RouteContext } from '../http/server';
import { assertWithinLimit, getWindowStart } from '../http/slidingWindow';
import { findRequest, requireRequest } from './queries';

const REQUEST_LIMIT = {
  maxCount: MAX_CONTACT_REQUESTS_PER_DAY,
  windowMs: MS_PER_DAY,
  message: `You can send ${MAX_CONTACT_REQUESTS_PER_DAY} offers in 24 hours. Call the buyer, or try again later.`,
};

async function assertRequestAllowed(db: Database, userId: string, now: Date): Promise<void> {
  const recentRequests = await db
    .selectFrom('contactRequests')
    .select('createdAt')
    .where('fromUserId', '=', userId)
    .where('createdAt', '>', getWindowStart(REQUEST_LIMIT, now))
    .execute();
  const requestTimes = recentRequests.map((request) => request.createdAt);
  assertWithinLimit(REQUEST_LIMIT, requestTimes, now);
}

async function insertOffer(
  db: Database,
  fromUserId: string,
  offer: Offer,
  createdAt: Date,
): Promise<void> {
  await assertRequestAllowed(db, fromUserId, createdAt);
  const buyer = await selectListedBuyers(db, createdAt)
    .select('ownerId')
    .where('id', '=', offer.buyerId)
    .forKeyShare()
    .executeTakeFirstOrThrow(createBuyerNotFoundError);
  if (buyer.ownerId === fromUserId) {
    const message = "You can't send an offer to your own company.";
    throw new ApiError(409, { code: 'own_profile', message });
  }
  await db
    .insertInto('contactRequests')
    .values({ ...offer, fromUserId, status: 'open', createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function replaceOffer(
  db: Database,
  { id, catalystId, quantity, note }: Offer,
): Promise<void> {
  const message =
    'The buyer has already answered this offer as you first sent it. Send it again to make a new offer.';
  await db
    .updateTable('contactRequests')
    .set({ catalystId, quantity, note })
    .where('id', '=', id)
    .where('status', '=', 'open')
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(409, { code: OFFER_ANSWERED_CODE, message }));
}

function hasSameContent(stored: ContactRequest, { catalystId, quantity, note }: Offer): boolean {
  return stored.catalystId === catalystId && stored.quantity === quantity && stored.note === note;
}

/** One id makes one request. A repeat changes it only with `replace`, and while it is open. */
export function saveOffer(
  { db, preparedPool, clock }: RouteContext,
  fromUserId: string,
  { replace, ...offer }: Offer & { replace: boolean },
): Promise<ContactRequest> {
  return runAsUser(db, fromUserId, async (transaction) => {
    const stored = await findRequest(transaction, fromUserId, 'sent', offer.id);
    if (stored && (!replace || hasSameContent(stored, offer))) return stored;

    if (offer.catalystId) await requireCatalyst(preparedPool, offer.catalystId);
    if (stored) await replaceOffer(transaction, offer);
    else await insertOffer(transaction, fromUserId, offer, clock.now());
    // Nothing is found if the id belongs to another user's request.
    return requireRequest(transaction, fromUserId, 'sent', offer.id);
  });
}
