import type { SearchMode, SearchRequest } from '@troyline/domain/api/search';
import { isSearchable, toSearchKey } from '@troyline/domain/search/keys';
import { useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useDeviceState } from '../context/deviceState';
import { findResultIds } from '../utils/recentSearches';
import { useDebouncedValue } from './useDebouncedValue';
import { useSearchResults } from './useSearchResults';

const TYPING_DELAY_MS = 150;

export type CatalystSearch = ReturnType<typeof useCatalystSearch>['search'];

/** Earlier results may stay on screen only while the user adds or deletes characters at the end. */
function isSameTyping(earlier: SearchRequest, later: SearchRequest): boolean {
  const [earlierKey, laterKey] = [toSearchKey(earlier.q), toSearchKey(later.q)];
  return (
    earlier.mode === later.mode &&
    (laterKey.startsWith(earlierKey) || earlierKey.startsWith(laterKey))
  );
}

/** The state of a search field: its text, its mode, and the results as the user types. */
export function useCatalystSearch(initialRequest: Partial<SearchRequest> = {}) {
  const { recentSearchStore } = useDeviceState();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialRequest.q ?? '');
  const [mode, setMode] = useState<SearchMode>(initialRequest.mode === 'model' ? 'model' : 'code');
  const typedQuery = text.trim();
  // The query for which the mode was chosen, by a tap or by a recent search, has no fallback.
  const [pinnedQuery, setPinnedQuery] = useState(() =>
    findResultIds(recentSearchStore.getState(), { q: text, mode }).length > 0 ? typedQuery : '',
  );

  const q = useDebouncedValue(typedQuery, TYPING_DELAY_MS);
  const fallback = q !== pinnedQuery;
  const request = useMemo(() => ({ q, mode, fallback }), [q, mode, fallback]);
  const results = useSearchResults(request);

  const isIdle = !isSearchable(text) || !isSearchable(q);
  const latest = isIdle ? undefined : results.value;
  const shown = latest && isSameTyping(latest.request, { q: text, mode }) ? latest : undefined;

  const search = {
    text,
    setText,
    clearText: () => {
      setText('');
      inputRef.current?.focus();
    },
    /** Made once typing has paused. */
    request,
    /** The mode of the results on screen, which may not be the requested one. */
    mode: shown?.mode ?? mode,
    chooseMode: (chosenMode: SearchMode) => {
      setMode(chosenMode);
      setPinnedQuery(typedQuery);
    },
    isIdle,
    results: { ...results, value: shown },
    /** The results answer the text and mode as they are now. */
    isCurrent: shown?.request.q === typedQuery && shown.request.fallback === fallback,
  };
  return { search, inputRef };
}
