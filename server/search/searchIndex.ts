import { LOOK_ALIKES, MIN_KEY_LENGTH, toCodeGroups } from '@troyline/domain/search/keys';
import { listVehicleWords } from '@troyline/domain/search/vehicleWords';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connect';
import type { CatalystTable } from '../database/tables';

/** The columns of `catalysts` from which `updateSearchIndex` builds the search tables. */
export function computeSearchColumns(
  catalyst: Pick<CatalystTable, 'code' | 'serialAliases' | 'brand' | 'carModels'>,
): Pick<CatalystTable, 'searchCodes' | 'vehicleWords'> {
  const codes = [catalyst.code, ...catalyst.serialAliases];
  return {
    searchCodes: codes.map((code) => toCodeGroups(code).join(' ')),
    vehicleWords: listVehicleWords(catalyst).join(' '),
  };
}

/**
 * Rebuilds the search rows of the catalysts whose ids `idQuery` selects. Call it once, in the
 * transaction that added, changed or removed them: rows are inserted in index order, which keeps
 * the time of a large import linear.
 */
export async function updateSearchIndex(db: Database, idQuery: Expression<unknown>): Promise<void> {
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
  await sql`
    insert into search_vehicles (vehicle_words, lexemes)
    select vehicle_words, array_to_tsvector(string_to_array(vehicle_words, ' '))
    from catalysts where id in (${idQuery})
    group by vehicle_words
    on conflict do nothing`.execute(db);

  // Every search would otherwise scan the pending entries until the next vacuum.
  await sql`select gin_clean_pending_list('search_keys_by_variant')`.execute(db);
}
