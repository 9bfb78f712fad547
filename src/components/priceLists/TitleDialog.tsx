import { zodResolver } from '@hookform/resolvers/zod';
import { titleSchema } from '@troyline/domain/api/priceLists';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';
import { ErrorNotice } from '../ui/Notice';

const formSchema = z.object({ title: titleSchema });

interface TitleDialogProps {
  /** The list's present title; absent for a new list. */
  currentTitle?: string;
  error?: Error | null;
  onSave: (title: string) => void;
  onCancel: () => void;
}

export function TitleDialog({ currentTitle, error, onSave, onCancel }: TitleDialogProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: currentTitle ?? '' },
  });
  const submitForm = handleSubmit(({ title }) => onSave(title));
  return (
    <Dialog
      title={currentTitle ? 'Rename price list' : 'New price list'}
      confirm={{ label: currentTitle ? 'Save' : 'Create', onPress: submitForm }}
      onCancel={onCancel}
    >
      <FormField
        control={control}
        name="title"
        label="Title"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}
