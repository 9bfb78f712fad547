import L from 'leaflet';
import type { Atlas } from './atlas';
import { createLabelLayer } from './labelLayer';
import { areOverlapping, createSquare, padBox } from './layout';
import type { CoveredBoxes } from './pinLayer';

const MIN_LABELLED_COUNTRY_WIDTH_PX = 64;
const MAX_TOWN_COUNT = 40;
const TOWN_DOT_SIZE_PX = 5;
const NAME_SPACING_PX = 6;

/** The wider gap clears a marker that stands on the town. */
const TOWN_GAPS_PX = [4, 16];

/** The names of the countries and of the largest towns in view. */
export function createNameLayer(map: L.Map, { countries, towns }: Atlas) {
  const dotLayer = L.layerGroup().addTo(map);
  const labelLayer = createLabelLayer(map, 'overlayPane');

  function drawNames({ markerBoxes, opaqueBoxes }: CoveredBoxes): void {
    dotLayer.clearLayers();
    labelLayer.clearLabels();
    const view = map.getBounds();
    const usedBoxes = [...opaqueBoxes];

    function addName(text: string, className: string, position: L.LatLngTuple, gapsPx: number[]) {
      const obstacles = [...markerBoxes, ...usedBoxes];
      const box = labelLayer.addLabel({ text, className, position, gapsPx, obstacles });
      if (box) usedBoxes.push(padBox(box, NAME_SPACING_PX));
      return box;
    }

    for (const { name, center, bounds } of countries) {
      const widthPx = map.project(bounds[1]).x - map.project(bounds[0]).x;
      if (widthPx >= MIN_LABELLED_COUNTRY_WIDTH_PX && view.contains(center)) {
        addName(name, 'country', center, [0]);
      }
    }

    const visibleTowns = towns.filter(([, lat, lng]) => view.contains([lat, lng]));
    for (const [name, lat, lng] of visibleTowns.slice(0, MAX_TOWN_COUNT)) {
      const dotBox = createSquare(map.latLngToContainerPoint([lat, lng]), TOWN_DOT_SIZE_PX);
      if (usedBoxes.some((box) => areOverlapping(box, dotBox))) continue;
      if (!addName(name, 'town', [lat, lng], TOWN_GAPS_PX)) continue;
      usedBoxes.push(padBox(dotBox, NAME_SPACING_PX));
      L.circleMarker([lat, lng], {
        className: 'town-dot',
        radius: TOWN_DOT_SIZE_PX / 2,
        interactive: false,
      }).addTo(dotLayer);
    }
  }

  return { drawNames };
}
