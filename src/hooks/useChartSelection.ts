import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useEffect, useState } from 'react';
import { useDeviceState } from '../context/deviceState';
import { LINK_UPDATE_DELAY_MS, type ScreenProps } from '../navigation/routes';
import {
  parseSelection,
  rememberChange,
  setPriceList,
  toSelectionParams,
  type Selection,
} from '../utils/chart/selection';
import { useOwnLists } from './useOwnLists';

/**
 * The chart's selection, which is read from the link and written back to it; `null` if the link is
 * damaged. The user's own changes are remembered on the phone.
 */
export function useChartSelection({ route, navigation }: ScreenProps<'PriceHistory'>) {
  const { chartStore } = useDeviceState();
  const { lists } = useOwnLists();

  function readLink(): Selection | null {
    const remembered = chartStore.getState();
    const hasOwnList = lists?.some(({ id }) => id === remembered.priceListId);
    return parseSelection(
      route.params ?? {},
      hasOwnList ? remembered : setPriceList(remembered, undefined),
    );
  }
  const [selection, setSelection] = useState(readLink);

  // A link opened while this screen is showing replaces the selection.
  const [seenParams, setSeenParams] = useState(route.params);
  if (seenParams !== route.params) {
    setSeenParams(route.params);
    const linked = readLink();
    const isShown =
      linked && selection && isEqual(toSelectionParams(linked), toSelectionParams(selection));
    if (!isShown) setSelection(linked);
  }

  const params = selection && toSelectionParams(selection);
  const isLinkCurrent = isEqual(pickBy(params), pickBy(route.params));
  useEffect(() => {
    if (!params || isLinkCurrent) return;
    const timeout = setTimeout(() => navigation.setParams(params), LINK_UPDATE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [navigation, params, isLinkCurrent]);

  function changeSelection(next: Selection): void {
    if (selection)
      chartStore.setState(rememberChange(chartStore.getState(), selection, next), true);
    setSelection(next);
  }

  return { selection, changeSelection, showSelection: setSelection };
}
