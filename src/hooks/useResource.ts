import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { Pricing } from '@troyline/domain/regions';
import { useDeviceState } from '../context/deviceState';
import { REFRESH_INTERVAL_MS, useIsOnline } from '../context/queries';
import { isRejection } from '../utils/errors';
import type { CacheGroup } from '../utils/storage/responseCache';

export interface Resource<Value> {
  /** The latest reply, or the copy saved on the phone; `undefined` if there is neither. */
  value: Value | undefined;
  error: Error | null;
  /** `value` could not be confirmed with the server. */
  isOutdated: boolean;
  refresh: () => Promise<unknown>;
}

interface ResourceOptions<Value> {
  queryKey: QueryKey;
  /** `null` while there is nothing to load. */
  load: (() => Promise<Value>) | null;
  /** Where each reply is saved for offline use. */
  cache?: { group: CacheGroup<Value>; key: string };
  /** Shows the reply for the previous `queryKey` until the next one arrives. */
  keepsPrevious?: boolean;
}

export function getPricedCacheKey({ region, currency }: Pricing, subject = ''): string {
  return `${region}:${currency}:${subject}`;
}

/** Loads while the screen is focused, and again on a timer, on reconnecting and on returning. */
export function useResource<Value>(options: ResourceOptions<Value>): Resource<Value> {
  const { queryKey, load, cache, keepsPrevious } = options;
  const { responseCache } = useDeviceState();
  const isOnline = useIsOnline();

  function saveCopy(value: Value | null): void {
    if (cache) void responseCache.saveResponse(cache.group, cache.key, value);
  }

  async function loadAndSave(loadValue: () => Promise<Value>): Promise<Value> {
    try {
      const value = await loadValue();
      saveCopy(value);
      return value;
    } catch (error) {
      if (isRejection(error)) saveCopy(null);
      throw error;
    }
  }

  const { data, error, dataUpdatedAt, errorUpdatedAt, isPlaceholderData, refetch } = useQuery({
    queryKey,
    queryFn: load ? () => loadAndSave(load) : skipToken,
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
  const hasReply = data !== undefined && !isPlaceholderData;

  const { data: savedCopy } = useQuery({
    queryKey: [...queryKey, 'saved-copy'],
    queryFn:
      load && cache && !hasReply
        ? () => responseCache.readResponse(cache.group, cache.key)
        : skipToken,
    gcTime: 0,
  });

  // `error` is cleared while a query without data is retried; the timestamps are not.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  const previousReply = hasFailed ? undefined : data;
  const value = hasReply ? data : (savedCopy ?? previousReply);
  return {
    value: isRejection(error) || !load ? undefined : value,
    error,
    isOutdated: hasFailed || !isOnline,
    refresh: async () => load && (await refetch()),
  };
}

/** Returns a function that drops every reply held in memory, so that screens load theirs again. */
export function useReloadResources(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries();
}
