import type { Catalyst } from '@troyline/domain/api/catalog';
import { createNotFoundError } from '@troyline/domain/api/errors';
import type { PreparedPool } from '../database/preparedPool';

export interface StoredCatalyst extends Catalyst {
  contentRevisedAt: string | null;
}

export type CatalystRow = Omit<
  Catalyst,
  'manufacturer' | 'monolithType' | 'bodyMetal' | 'updatedAt'
>;

// The driver parses JSON arrays several times faster than PostgreSQL array literals.
const ROW_COLUMNS = `
  id, code, brand,
  to_json(serial_aliases) as "serialAliases",
  to_json(car_models) as "carModels",
  to_json(photo_ids) as "photoIds",
  monolith_weight_kg as "monolithWeightKg", pt_gpt as "ptGpt", pd_gpt as "pdGpt", rh_gpt as "rhGpt"`;

const SELECT_ROWS = {
  name: 'select_catalyst_rows',
  text: `
    select ${ROW_COLUMNS}
    from unnest($1::uuid[]) with ordinality requested (id, position) join catalysts using (id)
    where removed_at is null
    order by position`,
};

const SELECT_CATALYST = {
  name: 'select_catalyst',
  text: `
    select ${ROW_COLUMNS}, manufacturer, monolith_type as "monolithType", body_metal as "bodyMetal",
      updated_at as "updatedAt", content_revised_at as "contentRevisedAt"
    from catalysts where id = $1 and removed_at is null`,
};

/** In the order of `ids`, without unknown and removed catalysts. */
export async function selectCatalystRows(
  pool: PreparedPool,
  ids: string[],
): Promise<CatalystRow[]> {
  if (ids.length === 0) return [];
  const { rows } = await pool.query<CatalystRow>({ ...SELECT_ROWS, values: [ids] });
  return rows;
}

export async function requireCatalyst(pool: PreparedPool, id: string): Promise<StoredCatalyst> {
  const { rows } = await pool.query<StoredCatalyst>({ ...SELECT_CATALYST, values: [id] });
  if (!rows[0]) throw createNotFoundError('This catalyst is no longer in the catalog.');
  return rows[0];
}
