import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useOutdatedReason } from '../context/outdatedReason';
import { REFRESH_INTERVAL_MS } from '../context/queries';
import { isRejection } from '../utils/errors';
import type { Resource } from '../utils/resource';

interface ResourceOptions<Value> {
  queryKey: QueryKey;
  /** `null` while there is nothing to load. */
  load: (() => Promise<Value>) | null;
  /** Whether it is loaded again on a timer. */
  isPolled?: boolean;
  /** Whether the response for an earlier key may stay on screen until the next one arrives. */
  canShowPrevious?: (previousKey: QueryKey) => boolean;
}

/** A rejection is kept as the query's data, so a later connection error cannot bring a value back. */
interface LoadResult<Value> {
  value?: Value;
  rejection?: Error;
}

async function catchRejection<Value>(load: () => Promise<Value>): Promise<LoadResult<Value>> {
  try {
    return { value: await load() };
  } catch (error) {
    if (!isRejection(error)) throw error;
    return { rejection: error };
  }
}

/** Loads while the screen is focused, and again on reconnecting and on returning. */
export function useResource<Value>(options: ResourceOptions<Value>): Resource<Value> {
  const { queryKey, load, isPolled = true, canShowPrevious } = options;
  const isEnabled = load !== null;
  const { data, error, isFetching, refetch } = useQuery<LoadResult<Value>>({
    queryKey,
    queryFn: load ? () => catchRejection(load) : skipToken,
    subscribed: useIsFocused(),
    refetchInterval: isPolled && REFRESH_INTERVAL_MS,
    placeholderData: (result, previous) =>
      previous && canShowPrevious?.(previous.queryKey) ? result : undefined,
  });

  return {
    value: data?.value,
    error: data?.rejection ?? error,
    outdatedReason: useOutdatedReason({ error, isFetching }),
    refresh: async () => isEnabled && (await refetch()),
  };
}

export function setResourceValue<Value>(
  client: QueryClient,
  queryKey: QueryKey,
  value: Value,
): void {
  client.setQueryData<LoadResult<Value>>(queryKey, { value });
}

/** Returns a function that drops every response held in memory, so screens load theirs again. */
export function useReloadResources(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries();
}
