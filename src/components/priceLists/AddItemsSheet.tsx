import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { useState } from 'react';
import type { PriceLists } from '../../hooks/usePriceLists';
import { CatalystPicker } from '../catalog/CatalystPicker';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';

interface AddItemsSheetProps {
  listId: string;
  priceLists: PriceLists;
  onClose: () => void;
}

export function AddItemsSheet({ listId, priceLists, onClose }: AddItemsSheetProps) {
  const [confirmation, setConfirmation] = useState<string | null>(null);

  function addUnit(catalyst: CatalystRecord): void {
    const quantity = priceLists.addUnit(listId, catalyst);
    setConfirmation(
      quantity === null ? null : `Added. The list has ${quantity} × ${catalyst.code}.`,
    );
  }

  const header = confirmation ? (
    <Notice icon="check" message={confirmation}>
      <Button variant="link" label="Done" onPress={onClose} />
    </Notice>
  ) : (
    <ErrorNotice error={priceLists.limitError} />
  );
  return (
    <CatalystPicker title="Add catalysts" header={header} onPick={addUnit} onClose={onClose} />
  );
}
