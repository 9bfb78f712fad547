import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/connect';
import type { Mailer } from './mailer';

/** Logs and mails each open incident once. If the mail fails, the next call sends it again. */
export async function reportIncidents(
  { db, mailer, log }: { db: Database; mailer: Mailer | null; log: FastifyBaseLogger },
  now: Date,
): Promise<void> {
  const unlogged = await db
    .updateTable('incidents')
    .set({ isLogged: true })
    .where('isLogged', '=', false)
    .returning(['key', 'message'])
    .execute();
  for (const { key, message } of unlogged) log.error({ incident: key }, message);

  if (!mailer) return;
  const unmailed = await db
    .selectFrom('incidents')
    .select(['key', 'message'])
    .where('mailedAt', 'is', null)
    .orderBy('key')
    .execute();
  if (unmailed.length === 0) return;

  await mailer.sendAlert({
    subject: 'Troyline needs attention',
    text: unmailed.map(({ message }) => message).join('\n\n'),
  });
  const mailedKeys = unmailed.map(({ key }) => key);
  await db.updateTable('incidents').set({ mailedAt: now }).where('key', 'in', mailedKeys).execute();
}
