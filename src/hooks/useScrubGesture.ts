import { useEffect, useMemo } from 'react';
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
  // Shared, so that a change of range does not rebuild the native gesture handlers.
  const xAxis = useSharedValue({ ...plot, dayWidth });
  useEffect(() => xAxis.set({ ...plot, dayWidth }), [xAxis, plot, dayWidth]);

  return useMemo(() => {
    const publishIndex = (index: number | null) => indexStore.setState(index);

    const selectIndex = (index: number | null) => {
      'worklet';
      if (index === sharedIndex.get()) return;
      sharedIndex.set(index);
      scheduleOnRN(publishIndex, index);
    };
    const selectDayAt = ({ x }: { x: number }) => {
      'worklet';
      const axis = xAxis.get();
      const clampedX = Math.min(Math.max(x, axis.left), axis.right);
      selectIndex(Math.round((clampedX - axis.left) / axis.dayWidth));
    };
    const returnToNow = () => {
      'worklet';
      selectIndex(null);
    };

    const drag = Gesture.Pan()
      .withTestId('scrub')
      .activeOffsetX([-SIDEWAYS_THRESHOLD, SIDEWAYS_THRESHOLD])
      .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD])
      .onStart(selectDayAt)
      .onUpdate(selectDayAt)
      .onFinalize(returnToNow);
    const hold = Gesture.LongPress().minDuration(HOLD_DURATION_MS).onStart(selectDayAt);
    const hover = Gesture.Hover().onStart(selectDayAt).onUpdate(selectDayAt).onEnd(returnToNow);
    return Gesture.Simultaneous(drag, hold, hover);
  }, [sharedIndex, indexStore, xAxis]);
}
