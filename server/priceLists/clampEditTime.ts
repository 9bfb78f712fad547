import type { Edit } from '@troyline/domain/api/listEdits';
import type { Timestamp } from '@troyline/domain/days';
import { getNextEditTime, type ListRecord } from '@troyline/domain/priceLists/merge';
import type { Database } from '../database/connect';

/**
 * An edit stamped in the future counts as made when it first arrived, so a wrong clock does not
 * win for ever. That time is stored, or a replay would count as a newer edit.
 */
export async function clampEditTime(
  db: Database,
  edit: Edit,
  { userId, list, now }: { userId: string; list: ListRecord | undefined; now: Date },
): Promise<Timestamp> {
  const targetId = 'itemId' in edit ? edit.itemId : edit.listId;
  const key = { userId, targetId, claimedAt: edit.updatedAt };
  const clamped = await db
    .selectFrom('clampedEdits')
    .select('effectiveAt')
    .where((expression) => expression.and(key))
    .executeTakeFirst();
  if (clamped) return clamped.effectiveAt;
  if (edit.updatedAt <= now.toISOString()) return edit.updatedAt;

  const effectiveAt = getNextEditTime(list?.updatedAt, now);
  await db
    .insertInto('clampedEdits')
    .values({ ...key, effectiveAt })
    .execute();
  return effectiveAt;
}
