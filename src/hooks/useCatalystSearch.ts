import type { SearchMode, SearchRequest } from '@troyline/domain/api/search';
import { toSearchKey } from '@troyline/domain/search/keys';
import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';
import { useSearchResults, type SearchResults } from './useSearchResults';

const TYPING_DELAY_MS = 150;

export type CatalystSearch = ReturnType<typeof useCatalystSearch>;

function hasDirectMatch(results: SearchResults): boolean {
  return results.items.some((item) => item.match !== 'close');
}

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
  const [text, setText] = useState(initialRequest.q ?? '');
  const [mode, setMode] = useState<SearchMode>(initialRequest.mode === 'model' ? 'model' : 'code');
  const q = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const results = useSearchResults({ q, mode });

  const latest = results.value;
  const shown = latest && isSameTyping(latest, { q: text, mode }) ? latest : undefined;
  const isCurrent = shown?.q === text.trim() && shown.mode === mode;
  const foundNothing = isCurrent && !hasDirectMatch(shown);
  const otherMode: SearchMode = mode === 'code' ? 'model' : 'code';
  const other = useSearchResults({ q: foundNothing ? q : '', mode: otherMode }).value;
  const isOtherModeBetter = other?.q === q && other.mode === otherMode && hasDirectMatch(other);

  return {
    text,
    setText,
    /** The text once typing has paused. */
    q,
    mode,
    setMode,
    results: { ...results, value: shown },
    /** The results answer the text and mode as they are now. */
    isCurrent,
    suggestedMode: isOtherModeBetter ? otherMode : null,
  };
}
