export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Nearest first, to 100 m. Without an origin, and among equal distances, the order is kept. */
export function sortByDistance<Located extends Coordinates>(
  items: Located[],
  origin: Coordinates | null,
): (Located & { distanceKm: number | null })[] {
  if (!origin) return items.map((item) => ({ ...item, distanceKm: null }));
  return items
    .map((item) => ({ ...item, distanceKm: Math.round(computeDistanceKm(origin, item) * 10) / 10 }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}
