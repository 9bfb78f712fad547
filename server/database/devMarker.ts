import type { Database } from './connect';

/** An empty table. While it exists, `npm run dev` serves the database although it has users. */
export const DEV_MARKER_TABLE = 'dev_marker';

export async function removeDevMarker(db: Database): Promise<void> {
  await db.schema.dropTable(DEV_MARKER_TABLE).ifExists().execute();
}
