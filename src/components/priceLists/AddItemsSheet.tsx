import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { formatPrice } from '@troyline/domain/format';
import { formatCount } from '@troyline/domain/text';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import type { PriceLists } from '../../hooks/usePriceLists';
import { useListTrend } from '../../hooks/useTrend';
import type { LocalList } from '../../utils/priceLists/localLists';
import { CatalystPicker } from '../catalog/CatalystPicker';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice, Notice } from '../ui/Notice';

interface AddItemsSheetProps {
  list: LocalList;
  priceLists: PriceLists;
  onClose: () => void;
}

export function AddItemsSheet({ list, priceLists, onClose }: AddItemsSheetProps) {
  const trend = useListTrend(list.items);
  const [confirmation, setConfirmation] = useState<string | null>(null);

  function addUnit(catalyst: CatalystRecord): void {
    const quantity = priceLists.addUnit(list.id, catalyst);
    setConfirmation(
      quantity === null ? null : `Added. The list has ${quantity} × ${catalyst.code}.`,
    );
  }

  const header = (
    <>
      <CardList>
        <ListRow
          title={formatCount(sumBy(list.items, 'quantity'), 'converter')}
          value={trend && formatPrice(trend.value, trend.currency)}
          testID="running-total"
        />
      </CardList>
      {confirmation ? (
        <Notice icon="check" message={confirmation}>
          <Button variant="link" label="Done" onPress={onClose} />
        </Notice>
      ) : (
        <ErrorNotice error={priceLists.limitError} />
      )}
    </>
  );
  return (
    <CatalystPicker title="Add catalysts" header={header} onPick={addUnit} onClose={onClose} />
  );
}
