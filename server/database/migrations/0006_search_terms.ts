import { sql } from 'kysely';
import {
  recomputeSearchColumns,
  updateCodeIndex,
  updateVehicleIndex,
} from '../../search/searchIndex';
import type { Database } from '../connect';

const DROP_OLD_INDEXES = `
drop index catalysts_by_vehicle;
drop table search_vehicles;
`;

const CREATE_INDEXES = `
-- A hash, because the words of many models can exceed what a btree entry holds.
alter table catalysts
  add column vehicle_id uuid not null generated always as (md5(vehicle_words)::uuid) stored;
-- With the assay, so that a price guide reads this index alone.
create index catalysts_by_vehicle on catalysts (vehicle_id, code collate "C", id)
  include (monolith_weight_kg, pt_gpt, pd_gpt, rh_gpt) where removed_at is null;

create table search_vehicles (
  id uuid primary key,
  vehicle_words text collate "C" not null,
  model_count integer not null,
  terms tsvector not null
);
create index search_vehicles_by_term on search_vehicles using gin (terms) with (fastupdate = off);

create index search_suffixes_by_folded
  on search_suffixes (translate(suffix, 'OIBSZG', '018526'), catalyst_id)
  where suffix ~ '[OIBSZG]';
`;

/** Greek letters and the digits of other scripts are now folded; ASCII keys stay as they were. */
const IDS_WITH_NON_ASCII_KEYS = sql`
  select id from catalysts where code || array_to_string(serial_aliases, '') ~ '[^ -~]'`;

/**
 * Rebuilds derived rows with the current indexing code. A later migration that changes the search
 * tables must take over these three calls.
 */
export async function migrateSearchTerms(transaction: Database): Promise<void> {
  const allIds = sql`select id from catalysts`;
  await sql.raw(DROP_OLD_INDEXES).execute(transaction);
  await recomputeSearchColumns(transaction, allIds);
  await sql.raw(CREATE_INDEXES).execute(transaction);
  await updateCodeIndex(transaction, IDS_WITH_NON_ASCII_KEYS);
  await updateVehicleIndex(transaction, allIds);
  await sql`analyze catalysts, search_suffixes, search_vehicles`.execute(transaction);
}
