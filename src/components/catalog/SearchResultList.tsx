import type { SearchResult } from '@troyline/domain/api/search';
import { findOldestQuoteTime } from '@troyline/domain/prices';
import { SPARKLINE_RANGE } from '@troyline/domain/ranges';
import { isSearchable } from '@troyline/domain/search/keys';
import { formatCount } from '@troyline/domain/text';
import type { ReactNode } from 'react';
import { useMarket } from '../../context/market';
import type { CatalystSearch } from '../../hooks/useCatalystSearch';
import { describeMarketPeriod } from '../../utils/describePeriod';
import { ListBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { PriceNotices } from '../ui/PriceNotices';
import { ResourceView } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { SearchModePicker } from './SearchField';
import { SearchResultRow } from './SearchResultRow';

const IDLE_TEXTS = {
  code: {
    title: 'Type the code on the body',
    advice: "Spaces and dashes don't matter. Type ? for a character you can't read.",
  },
  model: { title: 'Type a brand and model', advice: 'For example: VW Golf.' },
};

const SUGGESTION_LABELS = { code: 'Show matches by code', model: 'Show matches by car model' };

interface SearchResultListProps {
  search: CatalystSearch;
  onPick: (result: SearchResult) => void;
  /** Shown above the results, or above the hint while nothing is typed. */
  header?: ReactNode;
  /** Replaces the hint while nothing is typed. */
  idleContent?: ReactNode;
  /** Offered when nothing matches. */
  noMatchAction?: ReactNode;
}

export function SearchResultList({
  search,
  onPick,
  header,
  idleContent,
  noMatchAction,
}: SearchResultListProps) {
  const { results, suggestedMode, isCurrent } = search;
  const market = useMarket().value?.market;
  const isIdle = !isSearchable(search.text);
  const shown = isIdle ? undefined : results.value;
  const items = shown?.items ?? [];
  const directMatches = items.filter(({ match }) => match !== 'close');
  const closeMatches = items.filter(({ match }) => match === 'close');
  const hasNoMatch = shown !== undefined && directMatches.length === 0 && !results.outdatedReason;
  const hasMoreDirectMatches = shown?.hasMore && closeMatches.length === 0;
  const matchCount = hasMoreDirectMatches
    ? `${directMatches.length}+ matches`
    : formatCount(directMatches.length, 'match', 'matches');

  const sections = [
    {
      key: 'direct',
      data: directMatches,
      header: (
        <SectionHeader
          title={shown?.isLocal ? 'On this phone' : isCurrent ? matchCount : 'Searching…'}
          caption={describeMarketPeriod(market, SPARKLINE_RANGE)}
        />
      ),
    },
    {
      key: 'close',
      data: closeMatches,
      header: (
        <SectionHeader
          title="Close matches"
          caption="One character can change the value a lot. Check the body."
        />
      ),
    },
  ];

  return (
    <ListBody
      sections={sections}
      renderItem={(result) => (
        <SearchResultRow
          result={result}
          query={shown?.q ?? ''}
          isCurrent={isCurrent}
          onPress={() => onPick(result)}
        />
      )}
      footer={hasNoMatch && noMatchAction}
      onEndReached={results.loadMore}
      onRefresh={results.refresh}
    >
      <SearchModePicker search={search} />
      {header}
      {isIdle && (idleContent || <EmptyState icon="search" {...IDLE_TEXTS[search.mode]} />)}
      {!isIdle && (
        <ResourceView resource={results} skeletonHeights={[22, 184]}>
          {() => (
            <PriceNotices
              quotedAt={market && findOldestQuoteTime(market.current)}
              outdatedReason={results.outdatedReason}
            />
          )}
        </ResourceView>
      )}
      {shown?.isLocal && results.outdatedReason && (
        <Notice message="Only the catalysts on this phone were searched." />
      )}
      {hasNoMatch && (
        <Text
          role="status"
          style={{ marginVertical: 8 }}
          size="heading"
        >{`No catalyst matches '${shown.q}'. Check the characters on the body`}</Text>
      )}
      {suggestedMode && (
        <Button
          icon="search"
          label={SUGGESTION_LABELS[suggestedMode]}
          onPress={() => search.setMode(suggestedMode)}
        />
      )}
    </ListBody>
  );
}
