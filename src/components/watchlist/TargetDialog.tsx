import { createDecimalSchema } from '@troyline/domain/api/fields';
import { useState } from 'react';
import { createNumberTextSchema } from '../../utils/formSchemas';
import type { Target } from '../../utils/watchlist';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

const amountSchema = createDecimalSchema({ min: '0.01', max: '999999999999', decimals: 2 });
const amountTextSchema = createNumberTextSchema('large', amountSchema);

interface TargetDialogProps {
  /** An empty amount starts a new target. */
  target: Target;
  onSave: (target: Target | null) => void;
  onCancel: () => void;
}

export function TargetDialog({ target, onSave, onCancel }: TargetDialogProps) {
  const [text, setText] = useState(target.amount);
  const [error, setError] = useState<string>();

  function submitForm(): void {
    const amount = amountTextSchema.safeParse(text);
    if (amount.success) onSave({ ...target, amount: amount.data });
    else setError(amount.error.issues[0]?.message);
  }

  return (
    <Dialog
      title="Target value"
      message="Home shows how far this catalyst is from your target, and lists it first once it gets there."
      confirm={{ label: 'Save', onPress: submitForm }}
      onCancel={onCancel}
    >
      <TextField
        value={text}
        onChangeText={setText}
        error={error}
        label="Target"
        number={{ unit: target.currency, magnitude: 'large' }}
        autoFocus
        onSubmitEditing={submitForm}
      />
      {target.amount !== '' && (
        <Button variant="danger" label="Remove target" onPress={() => onSave(null)} />
      )}
    </Dialog>
  );
}
