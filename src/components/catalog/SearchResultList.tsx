import type { CatalystRecord } from '@troyline/domain/api/catalog';
import type { SearchResult } from '@troyline/domain/api/search';
import { formatNumber } from '@troyline/domain/format';
import { SPARKLINE_RANGE } from '@troyline/domain/ranges';
import { toSearchKey } from '@troyline/domain/search/keys';
import { isDirectMatch } from '@troyline/domain/search/matchCode';
import { formatCount } from '@troyline/domain/text';
import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarket } from '../../context/market';
import type { CatalystSearch } from '../../hooks/useCatalystSearch';
import { describeChangePeriod } from '../../utils/describePeriod';
import { ListBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PendingView } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { SearchModePicker } from './SearchField';
import { NoMatchAdvice, NoMatchHeading } from './SearchNoMatch';
import { NextPageNotice, SearchNotices } from './SearchNotices';
import { SearchResultRow } from './SearchResultRow';

const IDLE_TEXTS = {
  code: {
    title: 'Type the code on the body',
    advice: "Spaces and dashes don't matter. Type ? for a character you can't read.",
  },
  model: { title: 'Type a brand and model', advice: 'For example: VW Golf.' },
};

const CLOSE_MATCHES_HEADER = (
  <SectionHeader
    title="Close matches"
    caption="One character can change the value a lot. Check the body."
  />
);

interface SearchResultListProps {
  search: CatalystSearch;
  /** Rows are rendered again whenever its identity changes. */
  onPick: (catalyst: CatalystRecord) => void;
  /** The number of direct matches on all pages, if it is known. */
  totalCount?: number | null;
  /** Shown above the results, or above the hint while nothing is typed. */
  header?: ReactNode;
  /** Replaces the hint while nothing is typed. */
  idleContent?: ReactNode;
  /** Shown after the advice when the catalog has no direct match. */
  noMatchFooter?: ReactNode;
}

export function SearchResultList(props: SearchResultListProps) {
  const { search, onPick, totalCount, header, idleContent, noMatchFooter } = props;
  const { results: resource, isIdle, isCurrent } = search;
  const market = useMarket().value?.market;
  const [revealedQuery, setRevealedQuery] = useState<string | null>(null);

  let results = resource.value;
  if (results?.request.q === revealedQuery) {
    const { items, unconfirmedItems } = results;
    results = { ...results, items: [...items, ...unconfirmedItems], unconfirmedItems: [] };
  }
  const query = results?.request.q ?? '';
  const items = results?.items ?? [];
  const unconfirmedCount = results?.unconfirmedItems.length ?? 0;
  const [directMatches, closeMatches] = partition(items, isDirectMatch);
  const noMatch = !results?.isLocal && directMatches.length === 0 ? results : undefined;
  const hasThumbnails = items.some(({ photoIds }) => photoIds.length > 0);
  const rowCountsByKey = countBy(items, ({ code }) => toSearchKey(code));

  function describeDirectMatches(): string {
    if (results?.isLocal) return 'On this phone';
    if (!isCurrent) return 'Searching…';
    if (!results?.hasMore || closeMatches.length > 0) {
      return formatCount(directMatches.length, 'match', 'matches');
    }
    return `${totalCount ? formatNumber(String(totalCount)) : `${directMatches.length}+`} matches`;
  }

  function renderRow({ id, code, match, matchedAlias }: SearchResult) {
    const exactLabel = isCurrent ? 'Exact match' : '…';
    return (
      <View style={!isCurrent && styles.outdated}>
        <SearchResultRow
          catalystId={id}
          matchedAlias={matchedAlias}
          closeQuery={match === 'close' ? query : null}
          matchLabel={match === 'exact' ? exactLabel : null}
          hasThumbnail={hasThumbnails}
          // Whoever searches by car has no code to tell the rows apart by.
          hasWeight={search.mode === 'model' || rowCountsByKey[toSearchKey(code)] !== 1}
          onPick={onPick}
        />
      </View>
    );
  }

  const directHeader = (
    <SectionHeader
      title={describeDirectMatches()}
      caption={describeChangePeriod(market, SPARKLINE_RANGE)}
    />
  );
  const footer = (
    <>
      {results?.hasMore && <NextPageNotice resource={resource} />}
      {unconfirmedCount > 0 && resource.outdatedReason && (
        <Button
          variant="link"
          label={`Show ${formatCount(unconfirmedCount, 'similar code')} on this phone`}
          onPress={() => setRevealedQuery(query)}
        />
      )}
      {noMatch && <NoMatchAdvice results={noMatch} search={search} />}
      {noMatch && noMatchFooter}
    </>
  );

  return (
    <ListBody
      contentKey={`${search.mode} ${query}`}
      sections={[
        { key: 'direct', data: directMatches, header: directHeader },
        { key: 'close', data: closeMatches, header: CLOSE_MATCHES_HEADER },
      ]}
      renderItem={renderRow}
      footer={footer}
      onEndReached={resource.hasNextPageFailed ? undefined : resource.loadNextPage}
      onRefresh={resource.refresh}
    >
      <SearchModePicker search={search} />
      {results && <SearchNotices results={results} resource={resource} />}
      {header}
      {isIdle && (idleContent || <EmptyState icon="search" {...IDLE_TEXTS[search.mode]} />)}
      {!isIdle && !results && <PendingView resource={resource} skeletonHeights={[22, 184]} />}
      {noMatch && <NoMatchHeading results={noMatch} />}
    </ListBody>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.5 } });
