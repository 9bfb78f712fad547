import { getAccountStatusEndpoint } from '@troyline/domain/api/accounts';
import type { ApiClient } from './apiClient';
import { createListStorage, listStoredUserIds } from './priceLists/listStorage';
import type { DeviceState } from './storage/deviceState';
import { isCatalystWatch } from './watchlist/watches';

/** Removes a user's lists, their unsent edits and the watches of their lists from the phone. */
export function removeUserData({ storage, watchlistStore }: DeviceState, userId: string) {
  const watchlist = watchlistStore.getState();
  watchlistStore.setState(
    watchlist.filter((watch) => isCatalystWatch(watch) || watch.ownerId !== userId),
    true,
  );
  return createListStorage(storage, userId).removeListsAndOutbox();
}

/**
 * A signed-out user's unsent edits and watches wait for their return. A 401 does not tell an ended
 * session from an account deleted on another phone, so the server is asked about each such user.
 */
export async function removeDeletedAccounts(api: ApiClient, deviceState: DeviceState) {
  const { storage, sessionStore, watchlistStore } = deviceState;
  const ownerIds = watchlistStore
    .getState()
    .flatMap((watch) => (isCatalystWatch(watch) ? [] : watch.ownerId));

  for (const id of new Set([...(await listStoredUserIds(storage)), ...ownerIds])) {
    if (id === sessionStore.getState()?.user.id) continue;
    const { isDeleted } = await api.request(getAccountStatusEndpoint, { params: { id } });
    if (isDeleted) await removeUserData(deviceState, id);
  }
}
