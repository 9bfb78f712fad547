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

/** Cast to text, so that decimals do not pass through JSON numbers. */
export const ASSAY_COLUMNS = `
  monolith_weight_kg::text as "monolithWeightKg",
  pt_gpt::text as "ptGpt", pd_gpt::text as "pdGpt", rh_gpt::text as "rhGpt"`;

/** The driver parses one JSON object faster than separate columns and array literals. */
export function toJsonExpression(columns: string): string {
  return `(select to_json(fields) from (select ${columns}) fields)`;
}

/** A `CatalystRow`, in a query on `catalysts`. */
export const CATALYST_ROW = toJsonExpression(`
  id, code, brand, ${ASSAY_COLUMNS},
  serial_aliases as "serialAliases", car_models as "carModels", photo_ids as "photoIds"`);

const SELECT_ROWS = {
  name: 'select_catalyst_rows',
  text: `
    select ${CATALYST_ROW} as catalyst
    from unnest($1::uuid[]) with ordinality requested (id, position) join catalysts using (id)
    where removed_at is null
    order by position`,
};

const SELECT_CATALYST = {
  name: 'select_catalyst',
  text: `
    select ${CATALYST_ROW} as catalyst,
      manufacturer, monolith_type as "monolithType", body_metal as "bodyMetal",
      updated_at as "updatedAt", content_revised_at as "contentRevisedAt"
    from catalysts where id = $1 and removed_at is null`,
};

type DetailRow = Omit<StoredCatalyst, keyof CatalystRow> & { catalyst: CatalystRow };

/** In the order of `ids`, without unknown and removed catalysts. */
export async function selectCatalystRows(
  pool: PreparedPool,
  ids: string[],
): Promise<CatalystRow[]> {
  if (ids.length === 0) return [];
  const { rows } = await pool.query<{ catalyst: CatalystRow }>({ ...SELECT_ROWS, values: [ids] });
  return rows.map((row) => row.catalyst);
}

export async function requireCatalyst(pool: PreparedPool, id: string): Promise<StoredCatalyst> {
  const { rows } = await pool.query<DetailRow>({ ...SELECT_CATALYST, values: [id] });
  if (!rows[0]) throw createNotFoundError('This catalyst is no longer in the catalog.');
  const { catalyst, ...details } = rows[0];
  return Object.assign(catalyst, details);
}
