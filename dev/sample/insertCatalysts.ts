import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import type { Database } from '../../server/database/connect';
import { computeSearchColumns, updateSearchIndex } from '../../server/search/searchIndex';
import type { SampleCatalyst } from './generateCatalysts';

const BATCH_SIZE = 2000;

export async function insertCatalysts(
  db: Database,
  catalysts: SampleCatalyst[],
  updatedAt: Date,
): Promise<void> {
  for (const batch of chunk(catalysts, BATCH_SIZE)) {
    const rows = batch.map((catalyst) => ({
      ...catalyst,
      ...computeSearchColumns(catalyst),
      updatedAt,
    }));
    await db.insertInto('catalysts').values(rows).execute();
  }
  await updateSearchIndex(db, sql`select unnest(${catalysts.map(({ id }) => id)}::uuid[])`);
}
