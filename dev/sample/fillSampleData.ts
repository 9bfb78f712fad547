import { sql } from 'kysely';
import type { Database } from '../../server/database/connect';
import { generateCatalysts, type SampleCatalyst } from './generateCatalysts';
import { insertBuyers } from './insertBuyers';
import { insertCatalysts } from './insertCatalysts';
import { insertMarketHistory } from './insertMarketHistory';
import { choosePhotoIds, insertPhotos } from './insertPhotos';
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

/**
 * Marks the database as sample data, and keeps imported data from mixing with it. Every catalog
 * import that changes a catalyst writes `monolith_weight_kg`, which migrations and removals do not.
 */
const REJECT_IMPORTS = sql`
  drop function if exists reject_import_into_sample_data cascade;
  create function reject_import_into_sample_data() returns trigger language plpgsql as $$
  begin
    raise 'This database holds invented sample data. Set DATABASE_URL to a new database.';
  end $$;
  create trigger reject_import before insert or update of monolith_weight_kg, photo_ids on catalysts
    for each row execute function reject_import_into_sample_data();
  create trigger reject_import before insert or update on deduction_settings
    for each row execute function reject_import_into_sample_data();
  create trigger reject_import before insert on metal_quotes
    for each row when (not new.is_from_feed) execute function reject_import_into_sample_data();
  create trigger reject_import before insert on fx_rates
    for each row when (not new.is_from_feed) execute function reject_import_into_sample_data()`;

async function insertCatalog(db: Database, now: Date): Promise<void> {
  const bodyPhotoIds = await insertPhotos(db, createRandom(SEED + 1), now);
  const catalysts = [...generateCatalysts(CATALYST_COUNT, SEED)].map((catalyst, index) => ({
    ...catalyst,
    ...FIXED_CATALYSTS[index],
    photoIds: choosePhotoIds(catalyst.id, bodyPhotoIds),
  }));
  await insertCatalysts(db, catalysts, now);
}

export async function isSampleDatabase(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select where to_regproc('reject_import_into_sample_data') is not null`.execute(db);
  return rows.length > 0;
}

/**
 * Fills an empty database, and brings the prices of one that it filled earlier up to `now`.
 * Returns false, and writes nothing, for a database that holds imported data.
 */
export async function fillSampleData(db: Database, now: Date): Promise<boolean> {
  const isSample = await isSampleDatabase(db);
  const { rows } = await sql`
    select from catalysts union all select from metal_quotes union all select from fx_rates limit 1
  `.execute(db);
  const isEmpty = rows.length === 0;
  if (!isSample && !isEmpty) return false;

  if (isSample) {
    // Replaces the triggers that an earlier release created.
    await REJECT_IMPORTS.execute(db);
  } else {
    await db.transaction().execute(async (transaction) => {
      await insertCatalog(transaction, now);
      await REJECT_IMPORTS.execute(transaction);
    });
    await insertBuyers(db, now);
  }
  await insertMarketHistory(db, now);
  await sql`analyze`.execute(db);
  return true;
}
