/** The photo viewer's geometry. These functions run on the UI thread. */
import type { Size } from './chart/chartGeometry';

const MAX_SCALE = 5;

/** A swipe turns the page once it has moved, or would coast, this fraction of a page. */
const PAGE_TURN_THRESHOLD = 0.25;
const COAST_SECONDS = 0.15;

/** `x` and `y` move the photo's centre from the viewport's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampToRange(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** On each axis, the photo either covers the viewport or is centred in it. */
export function constrainZoom({ scale, x, y }: Zoom, viewport: Size, photo: Size): Zoom {
  'worklet';
  const pixelSize = scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * pixelSize - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * pixelSize - viewport.height) / 2);
  return { scale, x: clampToRange(x, -maxX, maxX), y: clampToRange(y, -maxY, maxY) };
}

/** Keeps the point at `focus`, in viewport coordinates, still. */
export function scaleZoom(
  zoom: Zoom,
  requestedScale: number,
  focus: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clampToRange(requestedScale, 1, MAX_SCALE);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + ((zoom.x - focusX) * scale) / zoom.scale,
    y: focusY + ((zoom.y - focusY) * scale) / zoom.scale,
  };
}

/** The pages that a released swipe turns: −1, 0 or 1. */
export function computePageStep(draggedPages: number, pagesPerSecond: number): number {
  'worklet';
  const projectedPages = draggedPages + pagesPerSecond * COAST_SECONDS;
  const direction = Math.sign(draggedPages);
  return projectedPages * direction >= PAGE_TURN_THRESHOLD ? direction : 0;
}
