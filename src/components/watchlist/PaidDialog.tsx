import type { Money } from '@troyline/domain/target';
import { useAmountField } from '../../hooks/useAmountField';
import type { Subject } from '../../utils/watchlist/subjects';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

const MESSAGES = {
  catalyst: 'For one converter. It stays on this phone.',
  priceList: 'One amount for everything in the list. It stays on this phone.',
};

interface PaidDialogProps {
  kind: Subject['kind'];
  paid: Money | undefined;
  /** Of a new amount. */
  presentCurrency: string;
  onSave: (paid: Money | null) => void;
  onCancel: () => void;
}

export function PaidDialog({ kind, paid, presentCurrency, onSave, onCancel }: PaidDialogProps) {
  const currency = paid?.currency ?? presentCurrency;
  const field = useAmountField(paid ?? { currency }, (amount) => void onSave({ amount, currency }));
  return (
    <Dialog
      title="What I paid"
      message={MESSAGES[kind]}
      confirm={{ label: 'Save', onPress: field.onSubmitEditing }}
      onCancel={onCancel}
    >
      <TextField {...field} label="Paid" autoFocus />
      {paid && <Button variant="link" label="Remove amount" onPress={() => onSave(null)} />}
    </Dialog>
  );
}
