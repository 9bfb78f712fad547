import {
  MAX_WATCHED_CATALYSTS,
  getCatalystRecordsEndpoint,
  type CatalystRecord,
} from '@troyline/domain/api/catalog';
import { toDay, type Day } from '@troyline/domain/days';
import chunk from 'lodash/chunk';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDeviceState } from '../context/deviceState';
import { useServices } from '../context/services';
import type { Resource } from '../utils/resource';
import { pickCatalysts } from '../utils/storage/catalystStore';
import { useResource } from './useResource';

interface FetchOutcome {
  /** By the phone's clock. */
  fetchedDay: Day;
  /** The ids that the catalog has never had. */
  unknownIds: string[];
}

/** Those of `ids` that the phone knows, without a request. */
export function useStoredCatalysts(ids: string[]): CatalystRecord[] {
  const { catalystStore } = useDeviceState();
  return useStore(
    catalystStore,
    useShallow((catalystsById) => pickCatalysts(catalystsById, ids)),
  );
}

/** The stored catalysts of `ids`, which are fetched again when the screen is opened or refreshed. */
export function useCatalysts(ids: string[]): {
  catalysts: CatalystRecord[];
  request: Resource<FetchOutcome>;
} {
  const { api, clock } = useServices();
  const { catalystStore } = useDeviceState();

  async function fetchCatalysts(): Promise<FetchOutcome> {
    const responses = await Promise.all(
      chunk(ids, MAX_WATCHED_CATALYSTS).map((batch) =>
        api.request(getCatalystRecordsEndpoint, {
          querystring: { ids: batch.join(), values: 'false' },
        }),
      ),
    );
    const items = responses.flatMap((response) => response.items);
    const unknownIds = ids.filter((id) => !items.some((item) => item.id === id));
    const unknownCatalysts = pickCatalysts(catalystStore.getState(), unknownIds);
    catalystStore.saveCatalysts([
      ...items,
      ...unknownCatalysts.map((catalyst) => ({ ...catalyst, isWithdrawn: true })),
    ]);
    return { fetchedDay: toDay(clock.now()), unknownIds };
  }

  return {
    catalysts: useStoredCatalysts(ids),
    request: useResource({
      queryKey: ['catalysts', ids],
      load: ids.length > 0 ? fetchCatalysts : null,
      isPolled: false,
    }),
  };
}
