import { zodResolver } from '@hookform/resolvers/zod';
import { markdownPctSchema } from '@troyline/domain/api/priceLists';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { createNumberTextSchema, quantityTextSchema } from '../../utils/formSchemas';
import type { ItemForm } from '../../utils/priceLists/listActions';
import type { LocalItem } from '../../utils/priceLists/localLists';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';
import { Row } from '../ui/layout';
import { SwitchRow } from '../ui/SwitchRow';

const formSchema = z.object({
  quantity: quantityTextSchema,
  markdownPct: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(createNumberTextSchema('percent', markdownPctSchema)),
  isMarkdownForAll: z.boolean(),
});

interface ItemDialogProps {
  item: LocalItem;
  /** How many items the list has. */
  itemCount: number;
  onSave: (form: ItemForm) => void;
  onRemove: () => void;
  onOpenCatalyst: () => void;
  onClose: () => void;
}

export function ItemDialog(props: ItemDialogProps) {
  const { item, itemCount, onSave, onRemove, onOpenCatalyst, onClose } = props;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      quantity: String(item.quantity),
      markdownPct: item.markdownPct,
      isMarkdownForAll: false,
    },
  });

  function saveForm(form: ItemForm): void {
    onSave(form);
    onClose();
  }

  const saveAndOpenCatalyst = handleSubmit((form) => {
    saveForm(form);
    onOpenCatalyst();
  });

  function removeItem(): void {
    onRemove();
    onClose();
  }

  return (
    <Dialog
      title={item.catalyst.code}
      confirm={{ label: 'Save', onPress: handleSubmit(saveForm) }}
      onCancel={onClose}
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
      {itemCount > 1 && (
        <Controller
          control={control}
          name="isMarkdownForAll"
          render={({ field }) => (
            <SwitchRow
              label="Apply to all"
              caption={`Sets this markdown on all ${itemCount} items`}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Row wrap>
        {!item.catalyst.isWithdrawn && (
          <Button
            fill
            label={formState.isDirty ? 'Save and view' : 'View catalyst'}
            onPress={saveAndOpenCatalyst}
          />
        )}
        <Button fill variant="danger" label="Remove from list" onPress={removeItem} />
      </Row>
    </Dialog>
  );
}
