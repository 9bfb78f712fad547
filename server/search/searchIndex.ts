import { LOOK_ALIKES, MIN_KEY_LENGTH, toCodeGroups } from '@troyline/domain/search/keys';
import {
  listVehicleTerms,
  toVehicleKey,
  type VehicleFields,
} from '@troyline/domain/search/vehicleWords';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connect';
import type { CatalystTable } from '../database/tables';
import { readBatches } from '../imports/readBatches';

type SearchedFields = Pick<CatalystTable, 'code' | 'serialAliases' | 'brand' | 'carModels'>;

/** The columns of `catalysts` from which `updateSearchIndex` builds the search tables. */
export function computeSearchColumns(
  catalyst: SearchedFields,
): Pick<CatalystTable, 'searchCodes' | 'vehicleWords'> {
  const codes = [catalyst.code, ...catalyst.serialAliases];
  return {
    searchCodes: codes.map((code) => toCodeGroups(code).join(' ')),
    vehicleWords: toVehicleKey(catalyst),
  };
}

/** Stores the result of `computeSearchColumns` for the catalysts whose ids `idQuery` selects. */
export async function recomputeSearchColumns(
  transaction: Database,
  idQuery: Expression<unknown>,
): Promise<void> {
  const query = sql<SearchedFields & { id: string }>`
    select id, code, serial_aliases, brand, car_models from catalysts where id in (${idQuery})`;
  for await (const catalysts of readBatches(transaction, query)) {
    const batch = catalysts.map((catalyst) => ({
      id: catalyst.id,
      ...computeSearchColumns(catalyst),
    }));
    await sql`
      update catalysts set search_codes = "searchCodes", vehicle_words = "vehicleWords"
      from json_to_recordset(${JSON.stringify(batch)})
        as batch (id uuid, "searchCodes" text[], "vehicleWords" text)
      where catalysts.id = batch.id`.execute(transaction);
  }
}

/** Rows are inserted in index order, which keeps the time of a large import linear. */
export async function updateCodeIndex(db: Database, idQuery: Expression<unknown>): Promise<void> {
  const suffixesOfIndexedKeys = sql`
    select distinct on (1, 2) substr(key, start) as suffix, catalyst_id
    from search_keys, generate_series(2, length(key) - ${sql.lit(MIN_KEY_LENGTH - 1)}) start
    where catalyst_id in (${idQuery})`;

  // The planner expects 1,000 suffixes a key, and would spend seconds compiling these statements.
  await sql`select set_config('jit', 'off', true)`.execute(db);

  await sql`
    delete from search_suffixes
    where (suffix, catalyst_id) in (${suffixesOfIndexedKeys})`.execute(db);
  await sql`delete from search_keys where catalyst_id in (${idQuery})`.execute(db);

  await sql`
    insert into search_keys (key, catalyst_id, code, folded_code, folded_key)
    select distinct on (1, 2)
      replace(search_code, ' ', '') collate "C", id, search_code, folded, replace(folded, ' ', '')
    from catalysts,
      unnest(search_codes) search_code,
      translate(search_code, ${LOOK_ALIKES.from}, ${LOOK_ALIKES.to}) folded
    where id in (${idQuery}) and removed_at is null
    order by 1, 2`.execute(db);
  await sql`insert into search_suffixes ${suffixesOfIndexedKeys} order by 1, 2`.execute(db);

  // Every search would otherwise scan the pending entries until the next vacuum.
  await sql`select gin_clean_pending_list('search_keys_by_variant')`.execute(db);
}

/** Adds each combination of brand and models that is not yet indexed. */
export async function updateVehicleIndex(
  transaction: Database,
  idQuery: Expression<unknown>,
): Promise<void> {
  // The planner expects one row from the anti-join, so any join after it would be quadratic.
  const newVehicles = sql<VehicleFields & { id: string; words: string }>`
    select * from (
      select distinct on (vehicle_id) vehicle_id as id, vehicle_words as words, code, brand, car_models
      from catalysts where id in (${idQuery})
    ) vehicles
    where not exists (select from search_vehicles where search_vehicles.id = vehicles.id)`;
  for await (const vehicles of readBatches(transaction, newVehicles)) {
    const batch = vehicles.map((vehicle) => ({
      id: vehicle.id,
      words: vehicle.words,
      modelCount: vehicle.carModels.length,
      terms: listVehicleTerms(vehicle),
    }));
    await sql`
      insert into search_vehicles (id, vehicle_words, model_count, terms)
      select id, words, "modelCount", array_to_tsvector(terms)
      from json_to_recordset(${JSON.stringify(batch)})
        as batch (id uuid, words text, "modelCount" integer, terms text[])`.execute(transaction);
  }
}

/**
 * Rebuilds the search rows of the catalysts whose ids `idQuery` selects. Call it once, in the
 * transaction that added, changed or removed them.
 */
export async function updateSearchIndex(
  transaction: Database,
  idQuery: Expression<unknown>,
): Promise<void> {
  await updateCodeIndex(transaction, idQuery);
  await updateVehicleIndex(transaction, idQuery);
}
