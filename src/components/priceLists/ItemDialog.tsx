import { zodResolver } from '@hookform/resolvers/zod';
import { markdownPctSchema, type PriceListItem } from '@troyline/domain/api/priceLists';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createNumberTextSchema, quantityTextSchema } from '../../utils/formSchemas';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';

const formSchema = z.object({
  quantity: quantityTextSchema,
  markdownPct: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(createNumberTextSchema('percent', markdownPctSchema)),
});

interface ItemDialogProps {
  item: PriceListItem;
  onSave: (item: PriceListItem) => void;
  onRemove: () => void;
  onCancel: () => void;
}

export function ItemDialog({ item, onSave, onRemove, onCancel }: ItemDialogProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { quantity: String(item.quantity), markdownPct: item.markdownPct },
  });
  const submitForm = handleSubmit((fields) => onSave({ ...item, ...fields }));
  return (
    <Dialog
      title={item.catalyst.code}
      confirm={{ label: 'Save', onPress: submitForm }}
      onCancel={onCancel}
    >
      <FormField
        control={control}
        name="quantity"
        label="Quantity"
        inputMode="numeric"
        selectTextOnFocus
        autoFocus
      />
      <FormField
        control={control}
        name="markdownPct"
        label="Markdown"
        number={{ unit: '%', magnitude: 'percent' }}
        selectTextOnFocus
      />
      <Button variant="danger" label="Remove from list" onPress={onRemove} />
    </Dialog>
  );
}
