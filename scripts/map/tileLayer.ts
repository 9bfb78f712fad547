import L from 'leaflet';
import { DETAIL_ZOOM, OVERVIEW_ZOOM, TILE_EXTENT, type Atlas } from './atlas';

/** Any zoom is drawn from a part of a bundled vector tile, so outlines stay sharp. */
export function addTileLayer(map: L.Map, { tiles }: Atlas): void {
  class AtlasLayer extends L.GridLayer {
    protected override createTile({ x, y, z }: L.Coords): HTMLElement {
      const sourceZoom = z >= DETAIL_ZOOM ? DETAIL_ZOOM : OVERVIEW_ZOOM;
      const partCount = 2 ** (z - sourceZoom);
      const partExtent = TILE_EXTENT / partCount;
      const tile = tiles[`${sourceZoom}/${Math.floor(x / partCount)}/${Math.floor(y / partCount)}`];
      const viewBox = [
        (x % partCount) * partExtent,
        (y % partCount) * partExtent,
        partExtent,
        partExtent,
      ];

      const element = document.createElement('div');
      if (tile) {
        element.innerHTML = `<svg viewBox="${viewBox.join(' ')}" aria-hidden="true">
          <path class="land" d="${tile.land}"/><path class="borders" d="${tile.borders}"/></svg>`;
      }
      return element;
    }
  }
  new AtlasLayer({ noWrap: true }).addTo(map);
}
