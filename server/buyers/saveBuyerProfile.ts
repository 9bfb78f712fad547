import { randomUUID } from 'node:crypto';
import type { BuyerProfileInput } from '@troyline/domain/api/buyerProfile';
import { createInvalidRequestError } from '@troyline/domain/api/errors';
import { NO_SUBSCRIPTION } from '@troyline/domain/subscription';
import { toSortKey } from '@troyline/domain/text';
import { runAsUser } from '../accounts/runAsUser';
import type { Database } from '../database/connect';
import { requireProfile } from './queries';

const MAX_SLUG_NAME_LENGTH = 60;

function createPageSlug(companyName: string, id: string): string {
  const words =
    toSortKey(companyName)
      .slice(0, MAX_SLUG_NAME_LENGTH)
      .match(/[a-z0-9]+/g) ?? [];
  return [...words, id.slice(0, 8)].join('-');
}

async function assertOwnUpload(db: Database, ownerId: string, logoId: string): Promise<void> {
  const message = 'logoId: must be a picture that you uploaded';
  await db
    .selectFrom('media')
    .select('id')
    .where('id', '=', logoId)
    .where('uploaderId', '=', ownerId)
    .executeTakeFirstOrThrow(() => createInvalidRequestError(message));
}

/** An update keeps the id, the page's address and the subscription. */
export function saveBuyerProfile(db: Database, ownerId: string, input: BuyerProfileInput) {
  return runAsUser(db, ownerId, async (transaction) => {
    if (input.logoId) await assertOwnUpload(transaction, ownerId, input.logoId);
    const id = randomUUID();
    const pageSlug = createPageSlug(input.companyName, id);
    const fields = { ...input, sortName: toSortKey(input.companyName) };
    return transaction
      .insertInto('buyerProfiles')
      .values({ id, ownerId, pageSlug, ...fields, ...NO_SUBSCRIPTION })
      .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(fields))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Keeps the fields that `changes` omits. */
export function updateBuyerProfile(
  db: Database,
  ownerId: string,
  changes: Partial<BuyerProfileInput>,
) {
  return runAsUser(db, ownerId, async (transaction) => {
    const stored = await requireProfile(transaction, ownerId);
    if (changes.logoId) await assertOwnUpload(transaction, ownerId, changes.logoId);
    return transaction
      .updateTable('buyerProfiles')
      .set({ ...changes, sortName: toSortKey(changes.companyName ?? stored.companyName) })
      .where('id', '=', stored.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
