import type { PriceListItem } from '@troyline/domain/api/priceLists';
import { TOTAL_FOOTNOTE, toDisplayedItem } from '@troyline/domain/priceLists/totals';
import { formatCount } from '@troyline/domain/text';
import { useMemo, useState } from 'react';
import type { PriceLists } from '../../hooks/usePriceLists';
import { useListTrend } from '../../hooks/useTrend';
import { getListTotal } from '../../utils/priceLists/listTotal';
import type { LocalList } from '../../utils/priceLists/localLists';
import { TrendLink } from '../chart/TrendLink';
import { ListBody } from '../ui/Body';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PriceNotices } from '../ui/PriceNotices';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { AddItemsSheet } from './AddItemsSheet';
import { ItemDialog } from './ItemDialog';
import { ItemRow } from './ItemRow';
import { ShareCard } from './ShareCard';
import { SyncNotices } from './SyncNotices';
import { TotalCard } from './TotalCard';

interface ListEditorProps {
  list: LocalList;
  priceLists: PriceLists;
  onOpenHistory: () => void;
}

export function ListEditor({ list, priceLists, onOpenHistory }: ListEditorProps) {
  const { inputs } = priceLists;
  const trend = useListTrend(list.items);
  const listTotal = useMemo(() => getListTotal(list, inputs), [list, inputs]);
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState<PriceListItem | null>(null);
  const hasItems = list.items.length > 0;

  return (
    <>
      <ListBody
        sections={[
          {
            key: 'items',
            data: list.items,
            header: <SectionHeader title={formatCount(list.items.length, 'item')} />,
          },
        ]}
        renderItem={(item) => (
          <ItemRow
            item={toDisplayedItem(item, inputs)}
            currency={inputs?.prices.currency ?? ''}
            markdownPct={item.markdownPct}
            onPress={() => setEditedItem(item)}
          />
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
        <PriceNotices quotedAt={listTotal?.quotedAt} />
        <SyncNotices priceLists={priceLists} />
        {hasItems && listTotal && (
          <TotalCard listTotal={listTotal}>
            {trend && <TrendLink trend={trend} onPress={onOpenHistory} />}
          </TotalCard>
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
        <ShareCard list={list} sharing={priceLists.sharing} />
      </ListBody>

      {isAdding && (
        <AddItemsSheet
          listId={list.id}
          priceLists={priceLists}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedItem && (
        <ItemDialog
          item={editedItem}
          onCancel={() => setEditedItem(null)}
          onSave={(item) => {
            priceLists.saveItem(list.id, item);
            setEditedItem(null);
          }}
          onRemove={() => {
            priceLists.deleteItem(list.id, editedItem);
            setEditedItem(null);
          }}
        />
      )}
    </>
  );
}
