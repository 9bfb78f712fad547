import { createCatalystNotFoundError, type CatalystRecord } from '@troyline/domain/api/catalog';
import type { PreparedPool } from '../database/preparedPool';

/** Cast to text, so that decimals do not pass through JSON numbers. */
export const ASSAY_COLUMNS = `
  monolith_weight_kg::text as "monolithWeightKg",
  pt_gpt::text as "ptGpt", pd_gpt::text as "pdGpt", rh_gpt::text as "rhGpt"`;

/** The driver parses one JSON object faster than separate columns and array literals. */
export function toJsonExpression(columns: string): string {
  return `(select to_json(fields) from (select ${columns}) fields)`;
}

/** The format of `Date.toISOString`, which PostgreSQL's JSON does not use. */
function toTimestampExpression(instant: string): string {
  return `to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const REVISION = toJsonExpression(`
  ${toTimestampExpression('content_revised_at')} as "revisedAt",
  (select json_build_object('day', day, 'netUsd', net_usd::text) from value_snapshots
    where catalyst_id = catalysts.id and taken_at < content_revised_at
    order by day desc limit 1) as "lastPublished"`);

/** A `CatalystRecord`, in a query that has the table `catalysts` under its own name. */
export const CATALYST_RECORD = toJsonExpression(`
  catalysts.id, catalysts.code, brand, ${ASSAY_COLUMNS},
  serial_aliases as "serialAliases", car_models as "carModels", photo_ids as "photoIds",
  manufacturer, monolith_type as "monolithType", body_metal as "bodyMetal",
  ${toTimestampExpression('greatest(catalysts.updated_at, removed_at)')} as "updatedAt",
  removed_at is not null as "isWithdrawn",
  case when content_revised_at is not null then ${REVISION} end as revision`);

const SELECT_CATALYSTS = {
  name: 'select_catalysts',
  text: `
    select ${CATALYST_RECORD} as catalyst
    from unnest($1::uuid[]) with ordinality requested (id, position) join catalysts using (id)
    order by position`,
};

/** In the order of `ids`, with withdrawn catalysts and without unknown ones. */
export async function selectCatalysts(
  pool: PreparedPool,
  ids: string[],
): Promise<CatalystRecord[]> {
  if (ids.length === 0) return [];
  const query = { ...SELECT_CATALYSTS, values: [ids] };
  const { rows } = await pool.query<{ catalyst: CatalystRecord }>(query);
  return rows.map((row) => row.catalyst);
}

/** Throws a 404 if the catalyst is unknown or withdrawn. */
export async function requireCatalyst(pool: PreparedPool, id: string): Promise<CatalystRecord> {
  const [catalyst] = await selectCatalysts(pool, [id]);
  if (!catalyst || catalyst.isWithdrawn) throw createCatalystNotFoundError();
  return catalyst;
}
