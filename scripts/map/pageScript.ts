/** Runs inside the map page: in a WebView on a phone, and in a sandboxed iframe in a browser. */
import L from 'leaflet';
import type { MapEvent, MapState } from '../../src/utils/mapMessages';
import { OVERVIEW_ZOOM, type Atlas } from './atlas';
import { addCountryNames, addTileLayer, createTextElement } from './baseLayers';

declare const ATLAS: Atlas;
declare const window: Window & { ReactNativeWebView?: { postMessage(message: string): void } };

const MAX_ZOOM = 13;
const MAX_FITTED_ZOOM = 9;
const LONE_PIN_ZOOM = 5;
const MAX_LABEL_COUNT = 12;
const LABEL_SIZE_PX = { width: 156, height: 26 };

function sendEvent(event: MapEvent): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(event));
  else window.parent.postMessage(JSON.stringify(event), '*');
}

const map = L.map('map', {
  minZoom: OVERVIEW_ZOOM,
  maxZoom: MAX_ZOOM,
  maxBounds: L.latLngBounds([-85, -180], [85, 180]),
  zoomSnap: 0.5,
  attributionControl: false,
});
L.control.scale().addTo(map);
L.control.attribution({ prefix: 'Natural Earth' }).addTo(map);
addTileLayer(map, ATLAS);
addCountryNames(map, ATLAS);

const pinLayer = L.featureGroup().addTo(map);
const labelLayer = L.layerGroup().addTo(map);
let shownState: MapState | null = null;

function drawPins({ pins, isPicking }: MapState): void {
  pinLayer.clearLayers();
  for (const { id, lat, lng } of pins) {
    // The wide, faint stroke makes the pin a 44-point touch target.
    L.circleMarker([lat, lng], { className: 'pin', radius: 9, weight: 26, interactive: !isPicking })
      .on('click', () => sendEvent({ type: 'pinPress', id }))
      .addTo(pinLayer);
  }
}

/** Names the visible pins, in their order, as far as the names do not overlap. */
function drawLabels({ pins, isPicking }: MapState): void {
  labelLayer.clearLayers();
  const labelledPoints: L.Point[] = [];
  for (const pin of pins) {
    if (labelledPoints.length === MAX_LABEL_COUNT) return;
    const point = map.latLngToContainerPoint(pin);
    const isCrowded = labelledPoints.some(
      ({ x, y }) =>
        Math.abs(x - point.x) < LABEL_SIZE_PX.width && Math.abs(y - point.y) < LABEL_SIZE_PX.height,
    );
    if (isCrowded || !map.getBounds().contains(pin)) continue;

    labelledPoints.push(point);
    L.tooltip({ direction: 'top', offset: [0, -10], permanent: true, interactive: !isPicking })
      .setLatLng(pin)
      .setContent(createTextElement(pin.label))
      .on('click', () => sendEvent({ type: 'pinPress', id: pin.id }))
      .addTo(labelLayer);
  }
}

function fitView({ pins, region }: MapState): void {
  const country = ATLAS.countries.find(({ code }) => code === region);
  const bounds = pins.length > 0 ? pinLayer.getBounds() : country?.bounds;
  // A lone pin is shown with enough of its country around it to tell where it is.
  const maxZoom = pins.length === 1 ? LONE_PIN_ZOOM : MAX_FITTED_ZOOM;
  if (bounds) map.fitBounds(bounds, { padding: [48, 48], maxZoom, animate: false });
  else map.fitWorld();
}

function shouldFitView(state: MapState): boolean {
  if (!shownState) return true;
  if (state.isPicking) return state.pins.some((pin) => !map.getBounds().contains(pin));
  return JSON.stringify(state.pins) !== JSON.stringify(shownState.pins);
}

function showState(state: MapState): void {
  for (const [name, color] of Object.entries(state.colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  map.invalidateSize();
  drawPins(state);
  if (shouldFitView(state)) fitView(state);
  drawLabels(state);
  shownState = state;
}

map.on('moveend', () => shownState && drawLabels(shownState));

map.on('click', ({ latlng }) => {
  const { lat, lng } = latlng.wrap();
  if (shownState?.isPicking) sendEvent({ type: 'mapPress', lat, lng });
});

// Android's WebView dispatches the message on `document`; capturing on `window` receives both.
window.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => showState(JSON.parse(data) as MapState),
  { capture: true },
);
window.addEventListener('load', () => sendEvent({ type: 'ready' }));
