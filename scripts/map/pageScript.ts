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
const MAX_PINS_WITH_LABELS = 8;

function sendEvent(event: MapEvent): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(event));
  else window.parent.postMessage(JSON.stringify(event), '*');
}

const map = L.map('map', {
  minZoom: OVERVIEW_ZOOM,
  maxZoom: MAX_ZOOM,
  maxBounds: L.latLngBounds([-85, -180], [85, 180]),
  attributionControl: false,
});
L.control.scale().addTo(map);
L.control.attribution({ prefix: 'Natural Earth' }).addTo(map);
addTileLayer(map, ATLAS);
addCountryNames(map, ATLAS);

const pinLayer = L.featureGroup().addTo(map);
let shownState: MapState | null = null;

function drawPins({ pins, isPicking }: MapState): void {
  pinLayer.clearLayers();
  for (const { id, label, lat, lng } of pins) {
    // The wide, faint stroke makes the pin a 44-point touch target.
    L.circleMarker([lat, lng], { className: 'pin', radius: 9, weight: 26, interactive: !isPicking })
      .bindTooltip(createTextElement(label), {
        direction: 'top',
        offset: [0, -10],
        permanent: pins.length <= MAX_PINS_WITH_LABELS,
        interactive: !isPicking,
      })
      .on('click', () => sendEvent({ type: 'pinPress', id }))
      .addTo(pinLayer);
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
  shownState = state;
}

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
