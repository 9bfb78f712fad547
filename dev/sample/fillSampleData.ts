import { sql } from 'kysely';
import type { Database } from '../../server/database/connect';
import { DatabaseSetupError } from '../database/localServer';
import { generateCatalysts, type SampleCatalyst } from './generateCatalysts';
import { insertBuyers } from './insertBuyers';
import { insertCatalysts } from './insertCatalysts';
import { insertMarketHistory } from './insertMarketHistory';
import { insertPhotos } from './insertPhotos';
import { createRandom } from './random';

const SEED = 178;
const CATALYST_COUNT = 4000;

/** The README's example, with a longer code and a look-alike beside it. */
const FIXED_CATALYSTS: Partial<SampleCatalyst>[] = [
  {
    code: '1K0 178 EA',
    serialAliases: ['1K0 131 701 DQ'],
    brand: 'Volkswagen',
    carModels: ['Golf', 'Jetta'],
    monolithType: 'ceramic',
    monolithWeightKg: '1.2',
    ptGpt: '850',
    pdGpt: '3120',
    rhGpt: '310',
  },
  { code: '1K0 178 EAB', serialAliases: [], brand: 'Škoda', carModels: ['Octavia'] },
  { code: '1K0 178 CA', serialAliases: [], brand: 'Audi', carModels: ['A3'] },
];

async function insertCatalog(db: Database, now: Date): Promise<void> {
  const random = createRandom(SEED + 1);
  const photoIds = await insertPhotos(db, random, now);
  const catalysts = [...generateCatalysts(CATALYST_COUNT, SEED)].map((catalyst, index) => ({
    ...catalyst,
    ...FIXED_CATALYSTS[index],
    photoIds: [...new Set([random.pickItem(photoIds), random.pickItem(photoIds)])],
  }));
  await insertCatalysts(db, catalysts, now);
}

/**
 * Fills an empty database, and brings the prices of one that it filled earlier up to `now`.
 * Returns false, and writes nothing, for a database that holds imported data.
 */
export async function fillSampleData(db: Database, now: Date): Promise<boolean> {
  const { rows } = await sql<{ isSample: boolean; isEmpty: boolean; hasImportedPrices: boolean }>`
    select
      to_regclass('sample_data_marker') is not null as is_sample,
      not exists (
        select from catalysts union all select from metal_quotes union all select from fx_rates
      ) as is_empty,
      exists (
        select from metal_quotes where not is_from_feed
        union all select from fx_rates where not is_from_feed
      ) as has_imported_prices`.execute(db);
  const { isSample, isEmpty, hasImportedPrices } = rows[0] ?? {};
  if (!isSample && !isEmpty) return false;
  if (hasImportedPrices) {
    throw new DatabaseSetupError(
      'Prices were imported into a database that holds invented sample prices.\n' +
        'Import them into a new database, and set DATABASE_URL to that one.',
    );
  }

  if (!isSample) {
    await db.transaction().execute(async (transaction) => {
      await sql`create table sample_data_marker ()`.execute(transaction);
      await insertCatalog(transaction, now);
    });
    await insertBuyers(db, now);
  }
  await insertMarketHistory(db, now);
  await sql`analyze`.execute(db);
  return true;
}
