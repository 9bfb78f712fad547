import { useQueryClient } from '@tanstack/react-query';
import type { SearchMode, SearchRequest } from '@troyline/domain/api/search';
import { isSearchable, toSearchKey } from '@troyline/domain/search/keys';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useDeviceState } from '../context/deviceState';
import { findResultIds } from '../utils/recentSearches';
import { createSearchScheduler } from '../utils/searchScheduler';
import { useSearchQueryOptions, useSearchResults } from './useSearchResults';

export type CatalystSearch = ReturnType<typeof useCatalystSearch>['search'];

/** Earlier results may stay on screen only while the user adds or deletes characters at the end. */
function isSameTyping(earlierText: string, laterText: string): boolean {
  const [earlierKey, laterKey] = [toSearchKey(earlierText), toSearchKey(laterText)];
  return laterKey.startsWith(earlierKey) || earlierKey.startsWith(laterKey);
}

/** The request whose results the screen shows. */
function useSearchRequest(getInitialRequest: () => SearchRequest) {
  const queryClient = useQueryClient();
  const getQueryOptions = useSearchQueryOptions();
  const [request, showRequest] = useState(getInitialRequest);
  const [{ scheduleRequest, cancelRequest }] = useState(() =>
    createSearchScheduler({
      showRequest,
      prefetchResults(nextRequest, signal) {
        const options = getQueryOptions(nextRequest);
        signal.addEventListener('abort', () => {
          void queryClient.cancelQueries({ queryKey: options.queryKey, type: 'inactive' });
        });
        return queryClient.prefetchInfiniteQuery(options);
      },
    }),
  );
  useEffect(() => cancelRequest, [cancelRequest]);

  function setRequest(nextRequest: SearchRequest): void {
    cancelRequest();
    showRequest(nextRequest);
  }
  return { request, setRequest, scheduleRequest };
}

/** The state of a search field: its text, its mode, and the results as the user types. */
export function useCatalystSearch(link: Partial<SearchRequest> = {}) {
  const { recentSearchStore } = useDeviceState();
  const inputRef = useRef<TextInput>(null);
  // In a store, so that a keystroke renders the field and not the list.
  const [textStore] = useState(() => createStore(() => link.q ?? ''));

  const { request, setRequest, scheduleRequest } = useSearchRequest(() => {
    const q = link.q?.trim() ?? '';
    const mode = link.mode === 'model' ? 'model' : 'code';
    // A recent search reopens in the mode in which its rows were shown.
    const isRecent = findResultIds(recentSearchStore.getState(), { q, mode }).length > 0;
    return { q, mode, fallback: !isRecent };
  });
  const results = useSearchResults(request);

  const latest = results.value;
  const isInRequestedMode = (request.fallback ? latest?.request : latest)?.mode === request.mode;
  const shown = useStore(textStore, (text) =>
    latest && isInRequestedMode && isSameTyping(latest.request.q, text) ? latest : undefined,
  );
  const isCurrent = useStore(textStore, (text) => shown?.request.q === text.trim());

  function setText(text: string): void {
    textStore.setState(text);
    const typedRequest = { q: text.trim(), mode: request.mode, fallback: true };
    if (isSearchable(text)) scheduleRequest(typedRequest);
    else setRequest({ ...typedRequest, q: '' });
  }

  const search = {
    textStore,
    setText,
    clearText: () => {
      setText('');
      inputRef.current?.focus();
    },
    request,
    /** The mode of the results on screen, which may not be the requested one. */
    mode: shown?.mode ?? request.mode,
    /** A chosen mode has no fallback until the text changes. */
    chooseMode: (mode: SearchMode) =>
      setRequest({ q: textStore.getState().trim(), mode, fallback: false }),
    isIdle: !isSearchable(request.q),
    results: { ...results, value: shown },
    /** The results answer the text as it is now. */
    isCurrent,
  };
  return { search, inputRef };
}
