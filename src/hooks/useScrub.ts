import type { Range } from '@troyline/domain/ranges';
import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

export type Scrub = ReturnType<typeof useScrub>;

/**
 * The day under the finger, as an index into the chart's days; `null` means now. The cursor
 * follows `sharedIndex` on the UI thread, and only the readouts subscribe to `indexStore`.
 */
export function useScrub(range: Range) {
  const sharedIndex = useSharedValue<number | null>(null);
  const [indexStore] = useState(() => createStore<number | null>(() => null));
  const scrub = useMemo(
    () => ({
      sharedIndex,
      indexStore,
      selectIndex: (index: number | null) => {
        sharedIndex.set(index);
        indexStore.setState(index);
      },
    }),
    [sharedIndex, indexStore],
  );
  // A screen reader leaves a day selected, and its index means another day in another range.
  useEffect(() => scrub.selectIndex(null), [scrub, range]);
  return scrub;
}
