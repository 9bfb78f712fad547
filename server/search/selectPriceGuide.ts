import type { PriceGuide, RankingPrices } from '@troyline/domain/api/priceGuide';
import {
  MIN_GUIDE_MATCHES,
  OUNCE_PER_KG_GPT,
  QUARTILE_FRACTIONS,
} from '@troyline/domain/search/priceGuide';
import { listVehicleQueries } from '@troyline/domain/search/vehicleQuery';
import { ASSAY_COLUMNS, toJsonExpression } from '../catalog/queries';
import type { PreparedPool } from '../database/preparedPool';
import { MATCHING_VEHICLES, toTsQuery, toVehicleParameters } from './findByVehicle';

/** Bounds the index entries that one guide reads. */
export const MAX_GUIDE_MATCHES = 10_000;
/** A range across more of a brand's catalysts than this says little about any one car. */
export const MAX_BRAND_GUIDE_MATCHES = 500;

/** `null` if the metal is contained and has no price. */
function multiplyContent(column: string, price: string): string {
  return `case when ${column} = 0 then 0 else ${column} * ${price}::numeric end`;
}

/** The SQL form of `buildPriceGuide`, which would block the event loop on 10,000 matches. */
const SELECT_PRICE_GUIDE = {
  name: 'select_price_guide',
  text: `
    with vehicles as (${MATCHING_VEHICLES}),
    bound as (
      select case when bool_or(terms @@ $3::tsquery) then ${MAX_BRAND_GUIDE_MATCHES}
        else ${MAX_GUIDE_MATCHES} end as max_count
      from vehicles
    ),
    matches as (
      select assay.* from vehicles, lateral (
        select monolith_weight_kg, pt_gpt, pd_gpt, rh_gpt from catalysts
        where vehicle_id = vehicles.id and removed_at is null limit ${MAX_GUIDE_MATCHES + 1}
      ) assay
      limit (select max_count + 1 from bound)
    ),
    total as (select nullif(count(*), (select max_count + 1 from bound)) as match_count from matches),
    scored as materialized (
      select *, monolith_weight_kg * (
        ${multiplyContent('pt_gpt', '$4')} + ${multiplyContent('pd_gpt', '$5')} +
        ${multiplyContent('rh_gpt', '$6')} - (select $7::numeric * ${OUNCE_PER_KG_GPT})
      ) as score
      from matches where (select match_count from total) >= ${MIN_GUIDE_MATCHES}
    )
    select match_count::integer as "matchCount", (
      select json_agg(${toJsonExpression(ASSAY_COLUMNS)} order by rank)
      from (select *, row_number() over (order by score) as rank from scored) ranked
      where (select count(score) from scored) = match_count and rank = any(array(
        select ceil(fraction * match_count)::bigint
        from unnest(array[${QUARTILE_FRACTIONS.join()}]) fraction
      ))
    ) as quartiles
    from total`,
};

/** Covers all the matches that a car-model search for `q` returns. */
export async function selectPriceGuide(
  pool: PreparedPool,
  { q, pt, pd, rh, costPerKg }: RankingPrices & { q: string },
): Promise<PriceGuide> {
  for (const query of listVehicleQueries(q)) {
    const { rows } = await pool.query<PriceGuide>({
      ...SELECT_PRICE_GUIDE,
      values: [...toVehicleParameters(query), toTsQuery(query.isBrandMatch), pt, pd, rh, costPerKg],
    });
    if (rows[0] && rows[0].matchCount !== 0) return rows[0];
  }
  return { matchCount: 0, quartiles: null };
}
