import type { ListTotal } from '@troyline/domain/priceLists/totals';
import { findOldestTimestamp } from '@troyline/domain/prices';
import { formatCount } from '@troyline/domain/text';
import { useMemo, useState } from 'react';
import type { PriceLists } from '../../hooks/usePriceLists';
import { useListTrend } from '../../hooks/useTrend';
import { getListTotal } from '../../utils/priceLists/listTotal';
import type { LocalList } from '../../utils/priceLists/localLists';
import { TrendRow } from '../chart/TrendRow';
import { ListBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/Notice';
import { PriceNotices } from '../ui/PriceNotices';
import { PendingView } from '../ui/ResourceView';
import { Text } from '../ui/Text';
import { SyncNotices } from './SyncNotices';
import { TitleDialog } from './TitleDialog';

interface ListOverviewProps {
  priceLists: PriceLists;
  /** Called for a tapped list, and for a list that was just created. */
  onChoose: (listId: string) => void;
}

export function ListOverview({ priceLists, onChoose }: ListOverviewProps) {
  const { lists, inputs, limitError, refresh } = priceLists;
  const [isCreating, setIsCreating] = useState(false);
  const rows = useMemo(
    () => lists.map((list) => ({ ...list, listTotal: getListTotal(list, inputs) })),
    [lists, inputs],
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
        sections={[{ key: 'lists', data: rows }]}
        renderItem={(list) => <ListOverviewRow list={list} onPress={() => onChoose(list.id)} />}
        onRefresh={refresh}
      >
        <PriceNotices
          quotedAt={findOldestTimestamp(rows.map(({ listTotal }) => listTotal?.quotedAt))}
        />
        <SyncNotices priceLists={priceLists} />
        {!isCreating && <ErrorNotice error={limitError} />}
        <Button
          variant="primary"
          icon="plus"
          label="New price list"
          onPress={() => setIsCreating(true)}
        />
        {lists.length === 0 && !inputs && (
          <PendingView resource={priceLists} skeletonHeights={[180]} />
        )}
        {lists.length === 0 && inputs && (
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
  list: LocalList & { listTotal: ListTotal | null };
  onPress: () => void;
}

function ListOverviewRow({ list, onPress }: ListOverviewRowProps) {
  return (
    <TrendRow trend={useListTrend(list.items)} onPress={onPress}>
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
