import { useEffect, useState } from 'react';
import { ConnectionError } from '../utils/errors';
import type { OutdatedReason } from '../utils/resource';
import { useIsOnline } from './queries';

const SLOW_REQUEST_MS = 3000;

function useIsSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timeout = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timeout);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

/** The one rule for saying that a request has failed or is slow. */
export function useOutdatedReason(request: {
  error: Error | null;
  isFetching: boolean;
}): OutdatedReason | null {
  const isOnline = useIsOnline();
  const isSlow = useIsSlow(request.isFetching);
  // A query without data clears its error during the next attempt; the notice must not blink.
  const [lastError, setLastError] = useState(request.error);
  if (!request.isFetching && request.error !== lastError) setLastError(request.error);

  if (!isOnline || lastError instanceof ConnectionError) return 'offline';
  if (lastError) return 'serverError';
  return isSlow ? 'slow' : null;
}
