import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useDeviceState } from '../context/deviceState';
import type { ScreenProps } from '../navigation/routes';
import {
  parseSelection,
  toRememberedSelection,
  toSelectionParams,
  type Selection,
} from '../utils/chart/selection';

/** Updating the link renders the navigator, so it waits until the chart has been redrawn. */
const LINK_UPDATE_DELAY_MS = 300;

/** The chart's selection: read from the link, written back to it, and remembered on the phone. */
export function useChartSelection({ route, navigation }: ScreenProps<'PriceHistory'>) {
  const { chartStore } = useDeviceState();
  const readLink = () => parseSelection(route.params ?? {}, chartStore.getState());
  const [selection, setSelection] = useState(readLink);

  // A link opened while this screen is showing replaces the selection.
  const [seenParams, setSeenParams] = useState(route.params);
  if (seenParams !== route.params) {
    setSeenParams(route.params);
    const toLinkKey = (linked: Selection) => JSON.stringify(toSelectionParams(linked));
    if (toLinkKey(readLink()) !== toLinkKey(selection)) setSelection(readLink());
  }

  const updateLink = useMemo(
    () =>
      debounce(
        (next: Selection) => navigation.setParams(toSelectionParams(next)),
        LINK_UPDATE_DELAY_MS,
      ),
    [navigation],
  );

  useEffect(() => {
    chartStore.setState(toRememberedSelection(selection), true);
    updateLink(selection);
    return () => updateLink.cancel();
  }, [selection, chartStore, updateLink]);

  return [selection, setSelection] as const;
}
