import { METALS } from '@troyline/domain/metals';
import { findOldestQuoteTime } from '@troyline/domain/prices';
import { CONTENT_FIELDS } from '@troyline/domain/value';
import { useMarket } from '../../context/market';
import { useAnnouncement } from '../../hooks/useAccessibility';
import type { CatalystSearch } from '../../hooks/useCatalystSearch';
import type { SearchResults } from '../../hooks/useSearchResults';
import { OUTDATED_TEXTS } from '../../utils/resource';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { PriceNotices } from '../ui/PriceNotices';
import { Text } from '../ui/Text';

const LOCAL_SEARCH_TEXT = 'Only the catalysts on this phone were searched.';

const FALLBACK_TEXTS = {
  code: 'No car matches. Found by code instead.',
  model: 'No code matches. Found by car instead.',
};

type SearchResource = CatalystSearch['results'];

/** How the rows differ from what was asked for; empty if they do not. */
function describeResults(results: SearchResults, isServerUnavailable: boolean): string {
  const { request, mode, omittedText, isLocal } = results;
  const sentences = [
    isLocal && isServerUnavailable && LOCAL_SEARCH_TEXT,
    mode !== request.mode && FALLBACK_TEXTS[mode],
    omittedText && `Nothing matches “${omittedText}”, so it was left out.`,
  ];
  return sentences.filter(Boolean).join('\n');
}

/** What the user must know before reading the rows: what was searched, and the age of the prices. */
export function SearchNotices(props: { results: SearchResults; resource: SearchResource }) {
  const { results } = props;
  const { outdatedReason, refresh } = props.resource;
  const prices = useMarket().value?.market.current;
  const description = describeResults(results, outdatedReason !== null);
  useAnnouncement(description);

  if (results.isLocal && results.items.length === 0 && outdatedReason) {
    return (
      <EmptyState
        icon="smartphone"
        title={LOCAL_SEARCH_TEXT}
        advice={`${OUTDATED_TEXTS[outdatedReason]} '${results.request.q}' is not among them, but it may be in the catalog.`}
      >
        {outdatedReason !== 'slow' && <Button label="Try again" onPress={refresh} />}
      </EmptyState>
    );
  }

  const metals = METALS.filter((metal) =>
    results.items.some((item) => Number(item[CONTENT_FIELDS[metal]]) > 0),
  );
  return (
    <>
      {results.items.length > 0 && (
        <PriceNotices
          quotedAt={prices && findOldestQuoteTime(prices, metals)}
          outdatedReason={outdatedReason}
        />
      )}
      {description !== '' && (
        <Text role="status" accessibilityLiveRegion="polite" size="caption" color="muted">
          {description}
        </Text>
      )}
    </>
  );
}

/** Stands at the end of a list that has more pages. */
export function NextPageNotice({ resource }: { resource: SearchResource }) {
  if (!resource.hasNextPageFailed) {
    return (
      <Text size="caption" color="muted" align="center">
        Loading more…
      </Text>
    );
  }
  return (
    <Notice isWarning message="There are more matches, but they could not be loaded.">
      <Button variant="link" label="Try again" onPress={resource.loadNextPage} />
    </Notice>
  );
}
