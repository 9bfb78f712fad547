import { useEffect, useMemo } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ChartGeometry } from '../utils/chart/chartGeometry';
import type { Scrub } from './useScrub';

/** A drag scrubs if it moves this far sideways first, and scrolls if it moves up or down first. */
const SIDEWAYS_THRESHOLD = 6;
const VERTICAL_THRESHOLD = 10;
const HOLD_DURATION_MS = 200;

/** Dragging sideways, holding or hovering snaps to a day. Releasing returns to now. */
export function useScrubGesture(
  { sharedIndex, indexStore }: Scrub,
  { plot, dayWidth }: ChartGeometry,
) {
  // Shared, so that a change of range does not rebuild the native gesture handler.
  const xAxis = useSharedValue({ ...plot, dayWidth });
  useEffect(() => xAxis.set({ ...plot, dayWidth }), [xAxis, plot, dayWidth]);

  // A browser scrolls whatever gesture is active, unless its touch events are cancelled.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const preventScroll = (event: TouchEvent) => {
      if (indexStore.getState() !== null && event.cancelable) event.preventDefault();
    };
    document.addEventListener('touchmove', preventScroll, { passive: false });
    return () => document.removeEventListener('touchmove', preventScroll);
  }, [indexStore]);

  return useMemo(() => {
    const publishIndex = (index: number | null) => indexStore.setState(index);

    const selectIndex = (index: number | null) => {
      'worklet';
      if (index === sharedIndex.get()) return;
      sharedIndex.set(index);
      scheduleOnRN(publishIndex, index);
    };
    const selectDayAt = (x: number) => {
      'worklet';
      const axis = xAxis.get();
      const clampedX = Math.min(Math.max(x, axis.left), axis.right);
      selectIndex(Math.round((clampedX - axis.left) / axis.dayWidth));
    };

    const createPan = () =>
      Gesture.Pan()
        .onStart(({ x }) => selectDayAt(x))
        .onUpdate(({ x }) => selectDayAt(x))
        .onEnd(() => selectIndex(null));
    // Once either is active it keeps the finger, however far that drifts up or down.
    const gesture = Gesture.Race(
      createPan()
        .activeOffsetX([-SIDEWAYS_THRESHOLD, SIDEWAYS_THRESHOLD])
        .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD])
        .withTestId('scrub-drag'),
      createPan().activateAfterLongPress(HOLD_DURATION_MS).withTestId('scrub-hold'),
    );

    const hoverProps: ViewProps = {
      onPointerMove({ nativeEvent }) {
        if (nativeEvent.buttons === 0) selectDayAt(nativeEvent.offsetX);
      },
      onPointerLeave: () => selectIndex(null),
    };
    return { gesture, hoverProps };
  }, [sharedIndex, indexStore, xAxis]);
}
