import { zodResolver } from '@hookform/resolvers/zod';
import { titleSchema } from '@troyline/domain/api/priceLists';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormField } from '../ui/FormField';
import { ErrorNotice } from '../ui/Notice';

const formSchema = z.object({ title: titleSchema });

interface TitleDialogProps {
  /** The list's present title; absent for a new list. */
  currentTitle?: string;
  error?: Error | null;
  onSave: (title: string) => void;
  onDelete?: () => void;
  onCancel: () => void;
}

export function TitleDialog({ currentTitle, error, onSave, onDelete, onCancel }: TitleDialogProps) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: currentTitle ?? '' },
  });
  const { isDirty } = formState;
  // Saving an unchanged title would overwrite a rename made on another phone.
  const submitForm = handleSubmit(({ title }) => (isDirty ? onSave(title) : onCancel()));

  // The question replaces the form in one modal: iOS cannot open a modal while another closes.
  if (onDelete && isConfirmingDeletion) {
    return (
      <Dialog
        title={`Delete “${currentTitle}”?`}
        message="Its items go with it. A shared link stops working as soon as this phone is online."
        confirm={{ label: 'Delete', variant: 'danger', onPress: onDelete }}
        onCancel={onCancel}
      />
    );
  }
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
      {onDelete && (
        <Button
          variant="danger"
          label="Delete list"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
    </Dialog>
  );
}
