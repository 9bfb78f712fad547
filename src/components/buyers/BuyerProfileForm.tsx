import { zodResolver } from '@hookform/resolvers/zod';
import type { BuyerProfile, BuyerProfileInput } from '@troyline/domain/api/buyerProfile';
import { MAX_DISCOUNT_PCT, MIN_DISCOUNT_PCT } from '@troyline/domain/catalogValue';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { usePreferences } from '../../context/preferences';
import type { Account } from '../../context/session';
import { useSaveBuyerProfile } from '../../hooks/useBuyerProfile';
import { buyerFormSchema, toBuyerFormValues } from '../../utils/buyerForm';
import { RegionSelect } from '../account/RegionSelect';
import { Body } from '../ui/Body';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Row } from '../ui/layout';
import { LeaveGuard } from '../ui/LeaveGuard';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { BuyerCard } from './BuyerCard';
import { LogoField } from './LogoField';
import { PinField } from './PinField';

export function BuyerProfileForm({
  account,
  profile,
}: {
  account: Account;
  profile: BuyerProfile | null;
}) {
  const userDefaults = { phone: account.user.phone, regionCode: usePreferences().pricing.region };
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(buyerFormSchema),
    defaultValues: toBuyerFormValues(profile, userDefaults),
  });
  const region = useWatch({ control, name: 'regionCode' });
  const saving = useSaveBuyerProfile(account);
  const [preview, setPreview] = useState<BuyerProfileInput | null>(null);
  const saveProfile = handleSubmit((input) =>
    saving.mutate(input, { onSuccess: (saved) => reset(toBuyerFormValues(saved, userDefaults)) }),
  );
  const fieldProps = { control, readOnly: saving.isPending };

  return (
    <>
      <FormField {...fieldProps} name="companyName" label="Company name" autoCapitalize="words" />
      <Controller
        control={control}
        name="regionCode"
        render={({ field }) => <RegionSelect value={field.value} onChange={field.onChange} />}
      />
      <FormField {...fieldProps} name="address" label="Address" autoComplete="street-address" />
      <Controller
        control={control}
        name="pin"
        render={({ field, fieldState }) => (
          <PinField
            pin={field.value}
            region={region}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormField {...fieldProps} name="phone" label="Phone" inputMode="tel" />
      <FormField
        {...fieldProps}
        name="website"
        label="Website"
        placeholder="Optional"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...fieldProps}
        name="discountPct"
        label="Discount below catalog value"
        placeholder={`${MIN_DISCOUNT_PCT} to ${MAX_DISCOUNT_PCT}`}
        number={{ unit: '%', magnitude: 'percent' }}
      />
      <FormField
        {...fieldProps}
        name="description"
        label="Description"
        placeholder="Optional"
        multiline
      />
      <Controller
        control={control}
        name="logoId"
        render={({ field }) => (
          <LogoField account={account} logoId={field.value ?? null} onChange={field.onChange} />
        )}
      />

      <ErrorNotice error={saving.error} />
      {Object.keys(formState.errors).length > 0 && (
        <Notice isWarning message="Check the marked fields above." />
      )}
      {saving.isSuccess && !formState.isDirty && <Notice icon="check" message="Profile saved." />}
      <Row wrap>
        <Button fill label="Preview page" onPress={handleSubmit((input) => setPreview(input))} />
        <Button
          fill
          variant="primary"
          label="Save profile"
          isBusy={saving.isPending}
          onPress={saveProfile}
        />
      </Row>

      <LeaveGuard hasUnsavedText={formState.isDirty} />
      {preview && (
        <Sheet title="Your public page" onClose={() => setPreview(null)}>
          <Body>
            <BuyerCard buyer={preview} />
          </Body>
        </Sheet>
      )}
    </>
  );
}
