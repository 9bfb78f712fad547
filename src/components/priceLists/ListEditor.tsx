import { TOTAL_FOOTNOTE } from '@troyline/domain/priceLists/totals';
import { formatCount } from '@troyline/domain/text';
import { useMemo, useState } from 'react';
import { useMarket } from '../../context/market';
import { usePeriod } from '../../hooks/usePeriod';
import type { PriceLists } from '../../hooks/usePriceLists';
import { useListTrend } from '../../hooks/useTrend';
import { describeChangePeriod, describePeriod } from '../../utils/describePeriod';
import type { LocalItem, LocalList } from '../../utils/priceLists/localLists';
import { ITEM_SORT_KEYS, sortItems, type ItemSortKey } from '../../utils/priceLists/sortItems';
import { toListSubject } from '../../utils/watchlist/subjects';
import { TrendLink } from '../chart/TrendLink';
import { ListBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PriceNotices } from '../ui/PriceNotices';
import { PendingView } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { SortChips } from '../ui/SortChips';
import { Text } from '../ui/Text';
import { WatchCard } from '../watchlist/WatchCard';
import { AddItemsSheet } from './AddItemsSheet';
import { ItemDialog } from './ItemDialog';
import { ListOfferRange } from './ListOfferRange';
import { OwnItemRow } from './OwnItemRow';
import { SyncNotices } from './SyncNotices';
import { TotalCard } from './TotalCard';

const SORT_LABELS: Record<ItemSortKey, string> = {
  added: 'Added',
  value: 'Value',
  change: 'Change',
};

/** The total and its cards take most of the first screen. */
const INITIAL_CELL_COUNT = 6;

interface ListEditorProps {
  list: LocalList;
  priceLists: PriceLists;
  onOpenHistory: () => void;
  onOpenCatalyst: (catalystId: string) => void;
}

/** Its percentages follow the period chosen on Home. */
export function ListEditor({ list, priceLists, onOpenHistory, onOpenCatalyst }: ListEditorProps) {
  const { items } = list;
  const market = useMarket();
  const viewerMarket = market.value;
  const [period] = usePeriod();
  const trend = useListTrend(items, period);
  const [sortKey, setSortKey] = useState<ItemSortKey>('added');
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState<LocalItem | null>(null);
  const sortedItems = useMemo(
    () => sortItems(items, sortKey, { viewerMarket, period }),
    [items, sortKey, viewerMarket, period],
  );
  const hasItems = items.length > 0;
  const startDay = trend?.movement?.startDay;
  const periodText =
    viewerMarket && startDay && describePeriod(period, startDay, viewerMarket.market.today);

  const itemsHeader = (
    <>
      <SectionHeader
        title={formatCount(items.length, 'item')}
        caption={describeChangePeriod(viewerMarket?.market, period)}
      />
      {items.length > 1 && (
        <SortChips
          options={ITEM_SORT_KEYS}
          optionLabels={SORT_LABELS}
          value={sortKey}
          onChange={setSortKey}
        />
      )}
    </>
  );

  return (
    <>
      <ListBody
        sections={[{ key: 'items', data: sortedItems, header: itemsHeader }]}
        initialCellCount={INITIAL_CELL_COUNT}
        renderItem={(item) => (
          <OwnItemRow item={item} period={period} onPress={() => setEditedItem(item)} />
        )}
        footer={
          hasItems && (
            <Text size="caption" color="muted">
              {TOTAL_FOOTNOTE}
            </Text>
          )
        }
        onRefresh={priceLists.refresh}
      >
        <PriceNotices quotedAt={trend?.quotedAt} />
        <SyncNotices priceLists={priceLists} />
        {hasItems && !trend && <PendingView resource={market} skeletonHeights={[200, 90]} />}
        {hasItems && trend && (
          <>
            <TotalCard listTotal={{ ...trend, total: trend.value }}>
              <ListOfferRange items={items} />
              <TrendLink trend={trend} periodText={periodText} onPress={onOpenHistory} />
            </TotalCard>
            <WatchCard subject={toListSubject(list)} />
          </>
        )}
        {!hasItems && (
          <EmptyState
            icon="list"
            title="This list is empty"
            advice="Add catalysts by their code."
          />
        )}
        <Button
          variant="primary"
          icon="plus"
          label="Add catalysts"
          onPress={() => setIsAdding(true)}
        />
      </ListBody>

      {isAdding && (
        <AddItemsSheet list={list} priceLists={priceLists} onClose={() => setIsAdding(false)} />
      )}
      {editedItem && (
        <ItemDialog
          item={editedItem}
          itemCount={items.length}
          onSave={(form) => priceLists.saveItem(list.id, editedItem, form)}
          onRemove={() => priceLists.deleteItem(list.id, editedItem)}
          onOpenCatalyst={() => onOpenCatalyst(editedItem.catalystId)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
