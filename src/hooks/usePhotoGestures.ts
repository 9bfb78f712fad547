import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../utils/chart/chartGeometry';
import { NO_ZOOM, computePageStep, constrainZoom, scaleZoom, type Zoom } from '../utils/photoZoom';

const DOUBLE_TAP_SCALE = 2.5;

/** Keeps two quick swipes from counting as a double tap. */
const MAX_TAP_DISTANCE = 30;

/**
 * A pinch or a double tap zooms. A drag moves a zoomed photo, and otherwise turns the page.
 * `photoSizes` has an entry for each photo, which is `undefined` until that photo has loaded.
 */
export function usePhotoGestures(
  initialIndex: number,
  viewport: Size,
  photoSizes: (Size | undefined)[],
) {
  const [index, setIndex] = useState(initialIndex);
  /** Fractional while a page turns. */
  const pagePosition = useSharedValue(initialIndex);
  const zoom = useSharedValue(NO_ZOOM);
  const photoSize = photoSizes[index];
  const lastIndex = photoSizes.length - 1;

  function showPhoto(nextIndex: number): void {
    if (nextIndex !== index) zoom.set(NO_ZOOM);
    pagePosition.set(withTiming(nextIndex));
    setIndex(nextIndex);
  }

  const setZoom = (nextZoom: Zoom) => {
    'worklet';
    if (photoSize) zoom.set(constrainZoom(nextZoom, viewport, photoSize));
  };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      setZoom(scaleZoom(zoom.get(), zoom.get().scale * scaleChange, { x, y }, viewport)),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) =>
      setZoom(
        scaleZoom(zoom.get(), zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, { x, y }, viewport),
      ),
    );

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) setZoom({ scale, x: x + changeX, y: y + changeY });
      else if (numberOfPointers === 1) {
        pagePosition.set(clamp(pagePosition.get() - changeX / viewport.width, 0, lastIndex));
      }
    })
    .onEnd(({ velocityX }) => {
      const step =
        zoom.get().scale > 1
          ? 0
          : computePageStep(pagePosition.get() - index, -velocityX / viewport.width);
      scheduleOnRN(showPhoto, index + step);
    });

  return {
    index,
    showPhoto,
    pagePosition,
    zoom,
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
  };
}
