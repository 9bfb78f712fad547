import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Pricing } from '@troyline/domain/regions';
import { useDeviceState } from '../context/deviceState';
import { REFRESH_INTERVAL_MS, useIsOnline } from '../context/queries';
import { isRejection } from '../utils/errors';
import type { CacheGroup } from '../utils/storage/responseCache';
import { useDebouncedValue } from './useDebouncedValue';

/** A refresh that takes longer than this marks what is on the screen as outdated. */
const SLOW_REFRESH_MS = 3000;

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
  /** Whether the reply for an earlier key may stay on screen until the next one arrives. */
  canShowPrevious?: (previousKey: QueryKey) => boolean;
}

/** A rejection is stored as the reply, so that a later connection error cannot bring a value back. */
interface Reply<Value> {
  value?: Value;
  rejection?: Error;
}

export function getPricedCacheKey({ region, currency }: Pricing, subject = ''): string {
  return `${region}:${currency}:${subject}`;
}

export function useFreshness(
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'errorUpdatedAt' | 'isFetching'>,
) {
  const isOnline = useIsOnline();
  const isSlow = useDebouncedValue(query.isFetching, SLOW_REFRESH_MS, false) && query.isFetching;
  // `error` is cleared while a query without data is retried; the timestamps are not.
  const hasFailed = query.errorUpdatedAt > query.dataUpdatedAt;
  return { hasFailed, isOutdated: hasFailed || isSlow || !isOnline };
}

/** Loads while the screen is focused, and again on a timer, on reconnecting and on returning. */
export function useResource<Value>(options: ResourceOptions<Value>): Resource<Value> {
  const { queryKey, load, cache, canShowPrevious } = options;
  const { responseCache } = useDeviceState();

  async function loadReply(loadValue: () => Promise<Value>): Promise<Reply<Value>> {
    const reply: Reply<Value> = {};
    try {
      reply.value = await loadValue();
    } catch (error) {
      if (!isRejection(error)) throw error;
      reply.rejection = error;
    }
    if (cache) void responseCache.saveResponse(cache.group, cache.key, reply.value ?? null);
    return reply;
  }

  const query = useQuery<Reply<Value>>({
    queryKey,
    queryFn: load ? () => loadReply(load) : skipToken,
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    placeholderData: (reply, previous) =>
      previous && canShowPrevious?.(previous.queryKey) ? reply : undefined,
  });
  const reply = query.data;

  const { data: savedCopy } = useQuery({
    queryKey: [...queryKey, 'saved-copy'],
    queryFn:
      load && cache && !reply
        ? () => responseCache.readResponse(cache.group, cache.key)
        : skipToken,
    gcTime: 0,
  });

  return {
    value: reply ? reply.value : (savedCopy ?? undefined),
    error: reply?.rejection ?? query.error,
    isOutdated: useFreshness(query).isOutdated,
    refresh: async () => load && (await query.refetch()),
  };
}

export function setResourceValue<Value>(
  client: QueryClient,
  queryKey: QueryKey,
  value: Value,
): void {
  client.setQueryData<Reply<Value>>(queryKey, { value });
}

/** Returns a function that drops every reply held in memory, so that screens load theirs again. */
export function useReloadResources(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries();
}
