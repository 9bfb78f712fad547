import L from 'leaflet';
import { findLabelBox, type Box } from './layout';

interface Label {
  text: string;
  className: string;
  position: L.LatLngExpression;
  /** The distances from `position` to try, in order. */
  gapsPx: number[];
  obstacles: Box[];
  onPress?: () => void;
}

/** Labels in the Leaflet pane named `pane`. Each is drawn whole, or not at all. */
export function createLabelLayer(map: L.Map, pane: string) {
  const layer = L.layerGroup().addTo(map);

  /** Returns the label's box, or `undefined` if it has no room. */
  function addLabel({
    text,
    className,
    position,
    gapsPx,
    obstacles,
    onPress,
  }: Label): Box | undefined {
    // Leaflet treats a string as HTML, so the text goes through an element.
    const element = Object.assign(document.createElement('span'), {
      textContent: text,
      className: `label ${className}`,
    });
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    const interactive = onPress !== undefined;
    const marker = L.marker(position, { icon, pane, interactive, keyboard: false }).addTo(layer);

    const size = { width: element.offsetWidth, height: element.offsetHeight };
    const anchor = map.latLngToContainerPoint(position);
    const viewport = { width: map.getSize().x, height: map.getSize().y };
    for (const gap of gapsPx) {
      const box = findLabelBox({ size, anchor, gap, viewport, obstacles });
      if (!box) continue;
      element.style.transform = `translate(${box.x - anchor.x}px, ${box.y - anchor.y}px)`;
      if (onPress) marker.on('click', onPress);
      return box;
    }
    layer.removeLayer(marker);
    return undefined;
  }

  return { addLabel, clearLabels: () => void layer.clearLayers() };
}
