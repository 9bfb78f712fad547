import { zodResolver } from '@hookform/resolvers/zod';
import type { Buyer } from '@troyline/domain/api/buyers';
import { noteSchema } from '@troyline/domain/api/contactRequests';
import { formatPhone } from '@troyline/domain/phone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Account } from '../../context/session';
import { useSendOffer } from '../../hooks/useSendOffer';
import { quantityTextSchema } from '../../utils/formSchemas';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormField } from '../ui/FormField';
import { LeaveGuard } from '../ui/LeaveGuard';
import { ErrorNotice, Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { OfferCatalystField } from './OfferCatalystField';

const formSchema = z.object({ quantity: quantityTextSchema, note: noteSchema });

const NEW_OFFER_VALUES = { quantity: '1', note: '' };

interface OfferFormProps {
  account: Account;
  buyer: Buyer;
  initialCatalystId: string | null;
  onOpenSent: () => void;
}

export function OfferForm({ account, buyer, initialCatalystId, onOpenSent }: OfferFormProps) {
  const sending = useSendOffer(account, buyer.id);
  const [restoredOffer] = useState(sending.unconfirmedOffer);
  const [catalystId, setCatalystId] = useState(
    restoredOffer ? restoredOffer.catalystId : initialCatalystId,
  );
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: restoredOffer
      ? { quantity: String(restoredOffer.quantity), note: restoredOffer.note }
      : NEW_OFFER_VALUES,
  });
  const submitForm = handleSubmit((fields) => sending.sendOffer({ ...fields, catalystId }));

  function startNewOffer(): void {
    sending.forgetOffer();
    setCatalystId(initialCatalystId);
    reset(NEW_OFFER_VALUES);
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
      {restoredOffer && restoredOffer.id === sending.unconfirmedOffer?.id && (
        <Notice message="This is your last offer, which may not have arrived. Send it again, changed or not, and the buyer gets it only once.">
          <Button variant="link" label="Start a different offer" onPress={startNewOffer} />
        </Notice>
      )}
      <OfferCatalystField
        catalystId={catalystId}
        discountPct={buyer.discountPct}
        onChange={setCatalystId}
      />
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
    </>
  );
}
