import { toVehicleWords } from '@troyline/domain/search/vehicleWords';
import type { PreparedPool } from '../database/preparedPool';

/** Many catalysts share a brand and models, so the words are matched once per combination. */
const SELECT_IDS = {
  name: 'select_ids_by_vehicle',
  text: `
    select id from (
      select vehicle_words from search_vehicles
      where lexemes @@ $1::tsquery
      order by lexemes @@ $2::tsquery desc, length(lexemes), vehicle_words
    ) vehicle, lateral (
      select id from catalysts
      where catalysts.vehicle_words = vehicle.vehicle_words and removed_at is null
      order by id limit $3
    ) catalyst
    limit $3`,
};

/** Catalysts where every typed word starts a word of the brand or a model; whole words first. */
export async function findByVehicle(
  pool: PreparedPool,
  text: string,
  count: number,
): Promise<{ id: string }[]> {
  // A word holds only letters and digits, so it cannot contain tsquery syntax.
  const words = toVehicleWords(text);
  const prefixQuery = words.map((word) => `${word}:*`).join(' & ');
  const { rows } = await pool.query<{ id: string }>({
    ...SELECT_IDS,
    values: [prefixQuery, words.join(' & '), count],
  });
  return rows;
}
