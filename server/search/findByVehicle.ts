import type { TermCondition, VehicleQuery } from '@troyline/domain/search/vehicleQuery';
import type { PreparedPool } from '../database/preparedPool';
import type { SearchHits } from './searchHits';

/** A term holds only letters, digits and `=`, so it cannot contain tsquery syntax. */
export function toTsQuery(condition: TermCondition): string {
  return condition
    .map((tests) => tests.map(({ text, isPrefix }) => (isPrefix ? `${text}:*` : text)).join('|'))
    .map((alternatives) => `(${alternatives})`)
    .join('&');
}

/** Many catalysts share a brand and models, so the terms are matched once per combination. */
export const MATCHING_VEHICLES = `
  with candidates as (select * from search_vehicles where terms @@ $1::tsquery)
  select * from candidates where exists (select from candidates where terms @@ $2::tsquery)`;

/** The parameters `$1` and `$2` of `MATCHING_VEHICLES`. */
export function toVehicleParameters({ isMatch, isRequiredMatch }: VehicleQuery): string[] {
  return [toTsQuery(isMatch), toTsQuery([...isMatch, ...isRequiredMatch])];
}

const SELECT_IDS = {
  name: 'select_ids_by_vehicle',
  text: `
    select catalyst.id, null as match from (
      ${MATCHING_VEHICLES}
      order by terms @@ $3::tsquery desc, model_count, vehicle_words
    ) vehicle, lateral (
      select id from catalysts
      where vehicle_id = vehicle.id and removed_at is null
      order by code collate "C", id limit $4
    ) catalyst
    limit $4`,
};

/** Returns the first `count` matches, in the order of `searchInMemory`. */
export async function findByVehicle(
  pool: PreparedPool,
  query: VehicleQuery,
  count: number,
): Promise<SearchHits> {
  const { rows } = await pool.query<{ id: string; match: null }>({
    ...SELECT_IDS,
    values: [...toVehicleParameters(query), toTsQuery(query.isWholeWordMatch), count],
  });
  return { hits: rows, prefetchedRows: [] };
}
