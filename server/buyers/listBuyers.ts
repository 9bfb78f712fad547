import type { BuyerSummary } from '@troyline/domain/api/buyers';
import { sortByDistance, type Coordinates } from '@troyline/domain/distance';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { selectListedBuyers } from './queries';

const MIN_KM_PER_LATITUDE_DEGREE = 111;

/** Covers the rounding of distances, which makes ties that are then ordered by name. */
const RADIUS_MARGIN_KM = 1;

interface BuyerFilter {
  region: string;
  origin: Coordinates | null;
  limit: number | undefined;
}

/** By distance from `origin`, or else by name. */
export async function listBuyers(
  db: Database,
  now: Date,
  { region, origin, limit }: BuyerFilter,
): Promise<BuyerSummary[]> {
  const buyers = selectListedBuyers(db, now)
    .select(['id', 'companyName', 'discountPct', 'lat', 'lng'])
    .where('regionCode', '=', region);
  const buyersByName = buyers.orderBy('sortName').orderBy('id');
  if (limit === undefined) return sortByDistance(await buyersByName.execute(), origin);
  if (!origin) return sortByDistance(await buyersByName.limit(limit).execute(), null);

  // The nearest buyers on a flat map give a radius that holds at least `limit` buyers. The truly
  // nearest ones are within it, so only that band of latitudes needs exact distances.
  const nearbyBuyers = await buyers
    .orderBy(sql`point(lng, lat) <-> point(${origin.lng}, ${origin.lat})`)
    .limit(limit)
    .execute();
  const radiusKm = sortByDistance(nearbyBuyers, origin).at(-1)?.distanceKm ?? 0;
  const radiusDegrees = (radiusKm + RADIUS_MARGIN_KM) / MIN_KM_PER_LATITUDE_DEGREE;
  const candidates = await buyersByName
    .where('lat', '>=', origin.lat - radiusDegrees)
    .where('lat', '<=', origin.lat + radiusDegrees)
    .execute();
  return sortByDistance(candidates, origin).slice(0, limit);
}
