/** SVG paths in a square of `TILE_EXTENT` units. */
interface Tile {
  land: string;
  borders: string;
}

export type LatLng = [lat: number, lng: number];

export interface Atlas {
  /** Web Mercator tiles by `zoom/x/y`, at `OVERVIEW_ZOOM` and `DETAIL_ZOOM`. Open sea has none. */
  tiles: Record<string, Tile>;
  countries: { code: string; name: string; center: LatLng; bounds: [LatLng, LatLng] }[];
  /** By falling population. */
  towns: [name: string, lat: number, lng: number][];
}

export const TILE_EXTENT = 8192;
export const OVERVIEW_ZOOM = 1;
export const DETAIL_ZOOM = 3;
