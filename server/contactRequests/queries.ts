import type { Mailbox } from '@troyline/domain/api/contactRequests';
import { createNotFoundError } from '@troyline/domain/api/errors';
import type { Database } from '../database/connect';

/** The requests that a user sent, or that their buyer profile received. */
export function selectMailbox(db: Database, userId: string, box: Mailbox) {
  return db
    .selectFrom('contactRequests as request')
    .innerJoin('buyerProfiles as buyer', 'buyer.id', 'request.buyerId')
    .innerJoin('users as seller', 'seller.id', 'request.fromUserId')
    .leftJoin('catalysts', 'catalysts.id', 'request.catalystId')
    .select([
      'request.id',
      'request.buyerId',
      'buyer.companyName',
      'seller.phone as sellerPhone',
      'request.catalystId',
      'catalysts.code as catalystCode',
      'request.quantity',
      'request.note',
      'request.status',
      'request.createdAt',
    ])
    .where(box === 'sent' ? 'request.fromUserId' : 'buyer.ownerId', '=', userId);
}

export function findRequest(db: Database, userId: string, box: Mailbox, requestId: string) {
  return selectMailbox(db, userId, box).where('request.id', '=', requestId).executeTakeFirst();
}

export async function requireRequest(
  db: Database,
  userId: string,
  box: Mailbox,
  requestId: string,
) {
  const request = await findRequest(db, userId, box, requestId);
  if (!request) throw createNotFoundError('This request no longer exists.');
  return request;
}
