import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  getBuyerProfileEndpoint,
  putBuyerProfileEndpoint,
  updateBuyerProfileEndpoint,
  type BuyerProfile,
  type BuyerProfileInput,
} from '@troyline/domain/api/buyerProfile';
import { uploadMediaEndpoint } from '@troyline/domain/api/media';
import { shouldRetry } from '../context/queries';
import { getUserQueryKey, type Account } from '../context/session';
import { pickChangedFields } from '../utils/buyerForm';
import { mapNotFoundToNull } from '../utils/errors';
import { pickLogo } from '../utils/pickLogo';
import { setResourceValue, useResource } from './useResource';

export function getBuyerProfileQueryKey(account: Account | null) {
  return [...getUserQueryKey(account?.user.id), 'buyer-profile'];
}

/** The value is `null` for a user who has not registered as a buyer. */
export function useBuyerProfile(account: Account | null) {
  return useResource({
    queryKey: getBuyerProfileQueryKey(account),
    load:
      account && (() => account.api.request(getBuyerProfileEndpoint, {}).catch(mapNotFoundToNull)),
  });
}

interface ProfileEdit {
  /** The profile that the form showed; `null` for a new one. */
  profile: BuyerProfile | null;
  input: BuyerProfileInput;
}

/** Sends only the fields that the user changed, so that another phone's changes stay. */
export function useSaveBuyerProfile(account: Account) {
  const queryClient = useQueryClient();
  const queryKey = getBuyerProfileQueryKey(account);
  return useMutation({
    mutationFn: ({ profile, input }: ProfileEdit) =>
      profile
        ? account.api.request(updateBuyerProfileEndpoint, {
            body: pickChangedFields(input, profile),
          })
        : account.api.request(putBuyerProfileEndpoint, { body: input }),
    retry: shouldRetry,
    async onSuccess(saved) {
      // A refresh that began before the save would bring the old profile back.
      await queryClient.cancelQueries({ queryKey });
      setResourceValue(queryClient, queryKey, saved);
    },
  });
}

/** Resolves to `null` if the user closes the photo library without choosing. */
export function useUploadLogo({ api }: Account) {
  return useMutation({
    async mutationFn() {
      const formData = await pickLogo();
      return formData && api.request(uploadMediaEndpoint, {}, { formData });
    },
  });
}
