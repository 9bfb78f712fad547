import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  getBuyerProfileEndpoint,
  putBuyerProfileEndpoint,
  type BuyerProfileInput,
} from '@troyline/domain/api/buyerProfile';
import { uploadMediaEndpoint } from '@troyline/domain/api/media';
import { shouldRetry } from '../context/queries';
import { getUserQueryKey, type Account } from '../context/session';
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

export function useSaveBuyerProfile(account: Account) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: BuyerProfileInput) => account.api.request(putBuyerProfileEndpoint, { body }),
    retry: shouldRetry,
    onSuccess: (profile) =>
      setResourceValue(queryClient, getBuyerProfileQueryKey(account), profile),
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
