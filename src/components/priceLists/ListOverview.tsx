import type { PricingInputs } from '@troyline/domain/api/market';
import { formatPrice } from '@troyline/domain/format';
import { findOldestTimestamp } from '@troyline/domain/prices';
import { formatCount } from '@troyline/domain/text';
import { useState } from 'react';
import { useListTotal } from '../../hooks/useListTotal';
import type { PriceLists } from '../../hooks/usePriceLists';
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

  function createList(title: string): void {
    const listId = priceLists.createList(title);
    if (listId === null) return;
    setIsCreating(false);
    onChoose(listId);
  }

  return (
    <>
      <ListBody
        sections={[{ key: 'lists', data: lists }]}
        renderItem={(list) => (
          <ListOverviewRow list={list} inputs={inputs} onPress={() => onChoose(list.id)} />
        )}
        onRefresh={refresh}
      >
        <PriceNotices
          quotedAt={findOldestTimestamp(lists.map(({ summary }) => summary?.quotedAt))}
          isOutdated={priceLists.isOutdated}
          currency={priceLists.isOutdated ? undefined : inputs?.prices.currency}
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

function ListOverviewRow({
  list,
  inputs,
  onPress,
}: {
  list: LocalList;
  inputs: PricingInputs | null;
  onPress: () => void;
}) {
  const listTotal = useListTotal(list, inputs);
  return (
    <TrendRow
      amount={listTotal ? formatPrice(listTotal.total, listTotal.currency) : '–'}
      sparkline={list.summary?.sparkline ?? []}
      onPress={onPress}
    >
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
