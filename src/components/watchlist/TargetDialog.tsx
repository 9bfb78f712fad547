import { zodResolver } from '@hookform/resolvers/zod';
import { createDecimalSchema } from '@troyline/domain/api/fields';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createNumberTextSchema } from '../../utils/formSchemas';
import type { Target } from '../../utils/watchlist';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';

const amountSchema = createDecimalSchema({ min: '0.01', max: '999999999999', decimals: 2 });
const formSchema = z.object({ amount: createNumberTextSchema('large', amountSchema) });

interface TargetDialogProps {
  /** An empty amount starts a new target. */
  target: Target;
  onSave: (target: Target | null) => void;
  onCancel: () => void;
}

export function TargetDialog({ target, onSave, onCancel }: TargetDialogProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: target,
  });
  const submitForm = handleSubmit(({ amount }) => onSave({ ...target, amount }));
  return (
    <Dialog
      title="Target value"
      message="Home shows how far this catalyst is from your target, and lists it first once it gets there."
      confirm={{ label: 'Save', onPress: submitForm }}
      onCancel={onCancel}
    >
      <FormField
        control={control}
        name="amount"
        label="Target"
        number={{ unit: target.currency, magnitude: 'large' }}
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      {target.amount !== '' && (
        <Button variant="danger" label="Remove target" onPress={() => onSave(null)} />
      )}
    </Dialog>
  );
}
