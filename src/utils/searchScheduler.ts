import type { SearchRequest } from '@troyline/domain/api/search';
import debounce from 'lodash/debounce';

const TYPING_DELAY_MS = 150;
const RESPONSE_WAIT_MS = 250;

interface SchedulerOptions {
  /** Resolves, and never rejects, once the request has ended. */
  prefetchResults: (request: SearchRequest, signal: AbortSignal) => Promise<void>;
  showRequest: (request: SearchRequest) => void;
}

/**
 * A scheduled request is sent once typing pauses, and shown when its response arrives or after
 * `RESPONSE_WAIT_MS`. So on a good connection the list is drawn once, without first flashing a
 * skeleton or the phone's own matches.
 */
export function createSearchScheduler({ prefetchResults, showRequest }: SchedulerOptions) {
  let abortController = new AbortController();

  const sendRequest = debounce((request: SearchRequest, signal: AbortSignal) => {
    const timeout = setTimeout(finishWaiting, RESPONSE_WAIT_MS);
    function finishWaiting(): void {
      clearTimeout(timeout);
      if (!signal.aborted) showRequest(request);
    }
    void prefetchResults(request, signal).then(finishWaiting);
  }, TYPING_DELAY_MS);

  function cancelRequest(): void {
    sendRequest.cancel();
    abortController.abort();
  }

  function scheduleRequest(request: SearchRequest): void {
    cancelRequest();
    abortController = new AbortController();
    sendRequest(request, abortController.signal);
  }

  return { scheduleRequest, cancelRequest };
}
