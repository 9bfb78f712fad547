import L from 'leaflet';
import type { MapEvent, MapPin, MapState } from '../../src/utils/mapMessages';
import { createLabelLayer } from './labelLayer';
import { MARKER_SIZE_PX, createSquare, groupOverlapping, type Box, type Group } from './layout';

/** Keeps fitted pins clear of the zoom buttons and the credit. */
export const FIT_PADDING: L.PointTuple = [68, 56];

const VISIBLE_MARKER_SIZE_PX = 28;
const LABEL_GAP_PX = 14;

export interface CoveredBoxes {
  markerBoxes: Box[];
  /** The controls, and the labels of the pins. */
  opaqueBoxes: Box[];
}

/** The zoom buttons, the scale and the credit. The map fills the page, so they share its origin. */
function listControlBoxes(): Box[] {
  return [...document.querySelectorAll('.leaflet-control')].map((control) =>
    control.getBoundingClientRect(),
  );
}

function createMarker({ items }: Group<MapPin>, isInteractive: boolean): L.Marker {
  const isGroup = items.length > 1;
  const button = Object.assign(document.createElement('button'), {
    className: isGroup ? 'marker group' : 'marker pin',
    textContent: isGroup ? String(items.length) : '',
    disabled: !isInteractive,
  });
  button.setAttribute('aria-label', isGroup ? `${items.length} buyers` : items[0].label);
  const icon = L.divIcon({
    html: button,
    className: '',
    iconSize: [MARKER_SIZE_PX, MARKER_SIZE_PX],
  });
  return L.marker(items[0], { icon, interactive: isInteractive, keyboard: false });
}

export function createPinLayer(map: L.Map, sendEvent: (event: MapEvent) => void) {
  const markerLayer = L.layerGroup().addTo(map);
  const labelLayer = createLabelLayer(map, 'tooltipPane');

  function canSeparate(pins: MapPin[]): boolean {
    return groupOverlapping(pins, (pin) => map.project(pin, map.getMaxZoom()).round()).length > 1;
  }

  function zoomToPins(pins: MapPin[]): void {
    const bounds = L.latLngBounds(pins);
    const fittedZoom = map.getBoundsZoom(bounds, false, L.point(FIT_PADDING).multiplyBy(2));
    map.setView(bounds.getCenter(), Math.max(fittedZoom, map.getZoom() + 1));
  }

  function handlePress({ items: pins }: Group<MapPin>): void {
    if (pins.length === 1) sendEvent({ type: 'pinPress', id: pins[0].id });
    else if (canSeparate(pins)) zoomToPins(pins);
    else sendEvent({ type: 'groupPress', ids: pins.map(({ id }) => id) });
  }

  function drawPins({ pins, isPicking }: MapState): CoveredBoxes {
    markerLayer.clearLayers();
    labelLayer.clearLabels();
    const bounds = map.getBounds();
    const groups = groupOverlapping(
      pins.filter((pin) => bounds.contains(pin)),
      (pin) => map.latLngToContainerPoint(pin),
    );
    const opaqueBoxes = listControlBoxes();

    for (const group of groups) {
      const pressGroup = () => handlePress(group);
      createMarker(group, !isPicking).on('click', pressGroup).addTo(markerLayer);
      if (group.items.length > 1) continue;

      const otherTargets = groups.filter((other) => other !== group).map(({ target }) => target);
      const labelBox = labelLayer.addLabel({
        text: group.items[0].label,
        className: 'company',
        position: group.items[0],
        gapsPx: [LABEL_GAP_PX],
        obstacles: [...opaqueBoxes, ...otherTargets],
        onPress: isPicking ? undefined : pressGroup,
      });
      if (labelBox) opaqueBoxes.push(labelBox);
    }
    return {
      markerBoxes: groups.map(({ point }) => createSquare(point, VISIBLE_MARKER_SIZE_PX)),
      opaqueBoxes,
    };
  }

  return { drawPins };
}
