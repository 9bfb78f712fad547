import type { Database } from '../database/connect';

/** An incident stays open, and is reported only once, until `closeIncidents` gets its key. */
export async function openIncident(
  db: Database,
  incident: { key: string; message: string; openedAt: Date },
): Promise<void> {
  await db
    .insertInto('incidents')
    .values(incident)
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ message: incident.message }))
    .execute();
}

export async function closeIncidents(db: Database, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await db.deleteFrom('incidents').where('key', 'in', keys).execute();
}
