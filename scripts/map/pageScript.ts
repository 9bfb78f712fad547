/** Runs inside the map page: in a WebView on a phone, and in a sandboxed iframe in a browser. */
import L from 'leaflet';
import type { MapEvent, MapState } from '../../src/utils/mapMessages';
import { OVERVIEW_ZOOM, type Atlas } from './atlas';
import { createNameLayer } from './nameLayer';
import { FIT_PADDING, createPinLayer } from './pinLayer';
import { addTileLayer } from './tileLayer';

declare const ATLAS: Atlas;
declare const window: Window & { ReactNativeWebView?: { postMessage(message: string): void } };

const MAX_ZOOM = 13;
const MAX_FITTED_ZOOM = 9;
const LONE_PIN_ZOOM = 5;
const CREDIT = 'Natural Earth · GeoNames, CC BY 4.0';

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
L.control.scale({ position: 'topright' }).addTo(map);
L.control.attribution({ prefix: CREDIT }).addTo(map);
addTileLayer(map, ATLAS);

const nameLayer = createNameLayer(map, ATLAS);
const pinLayer = createPinLayer(map, sendEvent);
let shownState: MapState | null = null;

function drawLayers(state: MapState): void {
  const coveredBoxes = pinLayer.drawPins(state);
  nameLayer.drawNames(coveredBoxes);
}

function fitView({ pins, region }: MapState): void {
  const country = ATLAS.countries.find(({ code }) => code === region);
  const bounds = pins.length > 0 ? L.latLngBounds(pins) : country?.bounds;
  // A lone pin is shown with enough of its country around it to tell where it is.
  const maxZoom = pins.length === 1 ? LONE_PIN_ZOOM : MAX_FITTED_ZOOM;
  const padding = pins.length > 0 ? FIT_PADDING : undefined;
  if (bounds) map.fitBounds(bounds, { padding, maxZoom, animate: false });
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
  map.getContainer().classList.add('themed');
  map.invalidateSize();
  if (shouldFitView(state)) fitView(state);
  drawLayers(state);
  shownState = state;
}

map.on('moveend', () => shownState && drawLayers(shownState));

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
