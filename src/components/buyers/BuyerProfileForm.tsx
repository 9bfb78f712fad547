import type { BuyerProfileInput } from '@troyline/domain/api/buyerProfile';
import { MAX_DISCOUNT_PCT, MIN_DISCOUNT_PCT } from '@troyline/domain/catalogValue';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useBuyerProfileForm, type BuyerProfileFormOptions } from '../../hooks/useBuyerProfileForm';
import { RegionSelect } from '../account/RegionSelect';
import { Body } from '../ui/Body';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Column, Row } from '../ui/layout';
import { LeaveGuard } from '../ui/LeaveGuard';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { BuyerCard } from './BuyerCard';
import { LogoField } from './LogoField';
import { PinField } from './PinField';

export function BuyerProfileForm(options: BuyerProfileFormOptions) {
  // React Hook Form mutates the objects in formState, which the React Compiler cannot see.
  'use no memo';
  const editor = useBuyerProfileForm(options);
  const { control, handleSubmit, formState } = editor.form;
  const region = useWatch({ control, name: 'regionCode' });
  const [preview, setPreview] = useState<BuyerProfileInput | null>(null);
  const fieldProps = { control, readOnly: editor.isSaving };

  return (
    <>
      {/* The saved profile replaces the form's values, so a save locks every field. */}
      <Column
        gap={12}
        collapsable={false}
        style={{ pointerEvents: editor.isSaving ? 'none' : 'auto' }}
      >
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
            <LogoField
              logoId={field.value}
              isUploading={editor.isUploading}
              error={editor.uploadError}
              onChoose={editor.chooseLogo}
              onRemove={() => field.onChange(null)}
            />
          )}
        />

        <ErrorNotice error={editor.saveError} />
        {Object.keys(formState.errors).length > 0 && (
          <Notice isWarning message="Check the marked fields above." />
        )}
        {editor.isSaved && <Notice icon="check" message="Profile saved." />}
        <Row wrap>
          <Button fill label="Preview page" onPress={handleSubmit((input) => setPreview(input))} />
          <Button
            fill
            variant="primary"
            label="Save profile"
            isBusy={editor.isSaving}
            onPress={editor.saveProfile}
          />
        </Row>
      </Column>
      <LeaveGuard hasUnsavedText={editor.hasUnsavedChanges} />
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
