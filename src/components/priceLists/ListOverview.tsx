import { computeListTotal } from '@troyline/domain/priceLists/totals';
import { findOldestTimestamp } from '@troyline/domain/prices';
import { formatCount } from '@troyline/domain/text';
import type { Period } from '@troyline/domain/trend';
import { useState } from 'react';
import { useMarket } from '../../context/market';
import { usePeriod } from '../../hooks/usePeriod';
import type { PriceLists } from '../../hooks/usePriceLists';
import { useListTrend } from '../../hooks/useTrend';
import { describeChangePeriod } from '../../utils/describePeriod';
import type { LocalList } from '../../utils/priceLists/localLists';
import { TrendRow } from '../chart/TrendRow';
import { ListBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/Notice';
import { PriceNotices } from '../ui/PriceNotices';
import { PendingView } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { SyncNotices } from './SyncNotices';
import { TitleDialog } from './TitleDialog';

interface ListOverviewProps {
  priceLists: PriceLists;
  /** Called for a tapped list, and for a list that was just created. */
  onChoose: (listId: string) => void;
}

export function ListOverview({ priceLists, onChoose }: ListOverviewProps) {
  const { lists, isLoaded, limitError, refresh } = priceLists;
  const [isCreating, setIsCreating] = useState(false);
  const viewerMarket = useMarket().value;
  const [period] = usePeriod();
  const quoteTimes = lists.map(
    ({ items }) =>
      viewerMarket &&
      computeListTotal(viewerMarket.getListAsset(items), viewerMarket.market.current).quotedAt,
  );
  const header = (
    <SectionHeader
      title={formatCount(lists.length, 'list')}
      caption={describeChangePeriod(viewerMarket?.market, period)}
    />
  );

  function createList(title: string): void {
    const listId = priceLists.createList(title);
    if (listId === null) return;
    setIsCreating(false);
    onChoose(listId);
  }

  return (
    <>
      <ListBody
        sections={[{ key: 'lists', data: lists, header }]}
        renderItem={(list) => (
          <ListOverviewRow list={list} period={period} onPress={() => onChoose(list.id)} />
        )}
        onRefresh={refresh}
      >
        <PriceNotices quotedAt={findOldestTimestamp(quoteTimes)} />
        <SyncNotices priceLists={priceLists} />
        {!isCreating && <ErrorNotice error={limitError} />}
        <Button
          variant="primary"
          icon="plus"
          label="New price list"
          onPress={() => setIsCreating(true)}
        />
        {lists.length === 0 && !isLoaded && (
          <PendingView resource={priceLists} skeletonHeights={[180]} />
        )}
        {lists.length === 0 && isLoaded && (
          <EmptyState
            icon="list"
            title="No price lists yet"
            advice="Make one to add up your stock, follow its value and share it with a buyer."
          />
        )}
      </ListBody>
      {isCreating && (
        <TitleDialog error={limitError} onSave={createList} onCancel={() => setIsCreating(false)} />
      )}
    </>
  );
}

interface ListOverviewRowProps {
  list: LocalList;
  period: Period;
  onPress: () => void;
}

function ListOverviewRow({ list, period, onPress }: ListOverviewRowProps) {
  return (
    <TrendRow trend={useListTrend(list.items, period)} onPress={onPress}>
      <Text font="bold" numberOfLines={2}>
        {list.title}
      </Text>
      <Text size="caption" color="muted">
        {formatCount(list.items.length, 'item')}
        {list.shareUrl && ' · Shared'}
      </Text>
    </TrendRow>
  );
}
