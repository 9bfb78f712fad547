import { randomUUID } from 'node:crypto';
import { BASE_CURRENCY } from '@troyline/domain/market';
import { DEFAULT_REGION } from '@troyline/domain/regions';
import type { Database } from '../database/connect';

export function findOrCreateUser(db: Database, phone: string, now: Date) {
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      authSubject: randomUUID(),
      phone,
      regionCode: DEFAULT_REGION,
      currency: BASE_CURRENCY,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returningAll()
    .executeTakeFirstOrThrow();
}
