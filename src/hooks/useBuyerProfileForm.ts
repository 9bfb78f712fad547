import { zodResolver } from '@hookform/resolvers/zod';
import type { BuyerProfile } from '@troyline/domain/api/buyerProfile';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { usePreferences } from '../context/preferences';
import type { Account } from '../context/session';
import { buyerFormSchema, toBuyerFormValues } from '../utils/buyerForm';
import { useSaveBuyerProfile, useUploadLogo } from './useBuyerProfile';

export interface BuyerProfileFormOptions {
  account: Account;
  profile: BuyerProfile | null;
  /** Called after the save that creates the profile. */
  onRegistered: () => void;
}

/** Fields that the user has not edited follow `profile`, which another phone may change. */
export function useBuyerProfileForm({ account, profile, onRegistered }: BuyerProfileFormOptions) {
  // React Hook Form mutates the objects in formState, which the React Compiler cannot see.
  'use no memo';
  const userDefaults = { phone: account.user.phone, regionCode: usePreferences().pricing.region };
  const form = useForm({
    resolver: zodResolver(buyerFormSchema),
    values: toBuyerFormValues(profile, userDefaults),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const saving = useSaveBuyerProfile(account);
  const upload = useUploadLogo(account);
  const [uploadOutcome, setUploadOutcome] = useState<Promise<'finished' | 'failed'>>();

  async function uploadLogo(): Promise<'finished' | 'failed'> {
    try {
      const media = await upload.mutateAsync();
      if (media) form.setValue('logoId', media.id, { shouldDirty: true });
      return 'finished';
    } catch {
      return 'failed';
    }
  }

  const saveProfile = form.handleSubmit(async (input) => {
    // A running upload is awaited. If it fails, its error is shown and nothing is saved.
    if (upload.isPending && (await uploadOutcome) === 'failed') return;
    saving.mutate(
      { profile, input: { ...input, logoId: form.getValues('logoId') } },
      {
        onSuccess(saved) {
          form.reset(toBuyerFormValues(saved, userDefaults), {
            keepDirtyValues: false,
            keepDirty: false,
          });
          if (!profile) onRegistered();
        },
      },
    );
  });

  const hasUnsavedChanges = Object.keys(dirtyFields).length > 0 || upload.isPending;
  const isAwaitingUpload = isSubmitting && upload.isPending;
  return {
    form,
    hasUnsavedChanges,
    saveProfile,
    isSaving: isAwaitingUpload || saving.isPending,
    isSaved: saving.isSuccess && !hasUnsavedChanges,
    saveError: saving.error,
    chooseLogo: () => setUploadOutcome(uploadLogo()),
    isUploading: upload.isPending,
    uploadError: upload.error,
  };
}
