import { zodResolver } from '@hookform/resolvers/zod';
import { noteSchema } from '@troyline/domain/api/contactRequests';
import { formatPhone } from '@troyline/domain/phone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Account } from '../../context/session';
import { useCatalyst } from '../../hooks/useCatalyst';
import { useSendOffer } from '../../hooks/useContactRequests';
import { quantityTextSchema } from '../../utils/formSchemas';
import { CatalystPicker } from '../catalog/CatalystPicker';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { LeaveGuard } from '../ui/LeaveGuard';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const formSchema = z.object({ quantity: quantityTextSchema, note: noteSchema });

interface OfferFormProps {
  account: Account;
  buyerId: string;
  initialCatalystId: string | undefined;
  onOpenSent: () => void;
}

export function OfferForm({ account, buyerId, initialCatalystId, onOpenSent }: OfferFormProps) {
  const [catalystId, setCatalystId] = useState(initialCatalystId);
  const [isPicking, setIsPicking] = useState(false);
  const catalystCode = useCatalyst(catalystId).value?.code ?? '…';
  const sending = useSendOffer(account);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { quantity: '1', note: '' },
  });
  const submitForm = handleSubmit((fields) =>
    sending.mutate({ ...fields, buyerId, catalystId: catalystId ?? null }),
  );

  function chooseCatalyst(id: string | undefined): void {
    setCatalystId(id);
    setIsPicking(false);
  }

  if (sending.isSuccess) {
    return (
      <EmptyState
        icon="check"
        title="Offer sent"
        advice="The buyer has your number and can call you."
      >
        <Button label="See what you sent" onPress={onOpenSent} />
      </EmptyState>
    );
  }

  return (
    <>
      <SectionHeader title="Make an offer" />
      <Field label="Catalyst (optional)">
        <CardList>
          <ListRow
            title={catalystId ? catalystCode : 'Choose a catalyst'}
            titleProps={{ font: catalystId ? 'monoBold' : 'regular' }}
            onPress={() => setIsPicking(true)}
          />
        </CardList>
      </Field>
      <FormField
        control={control}
        name="quantity"
        label="Quantity"
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField control={control} name="note" label="Note" multiline />
      <Text size="caption" color="muted">
        Your number, {formatPhone(account.user.phone)}, is passed on to this buyer with the offer.
      </Text>
      <ErrorNotice error={sending.error} />
      <Button
        variant="primary"
        label="Send offer"
        isBusy={sending.isPending}
        onPress={submitForm}
      />
      <LeaveGuard hasUnsavedText={formState.isDirty} />
      {isPicking && (
        <CatalystPicker
          title="Choose a catalyst"
          header={
            catalystId !== undefined && (
              <Button label="Leave the catalyst out" onPress={() => chooseCatalyst(undefined)} />
            )
          }
          onPick={({ id }) => chooseCatalyst(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
