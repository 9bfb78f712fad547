import { useIsFocused } from '@react-navigation/native';
import { skipToken, useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import {
  createContactRequestEndpoint,
  listContactRequestsEndpoint,
  updateContactRequestEndpoint,
  type ContactRequest,
  type Mailbox,
} from '@troyline/domain/api/contactRequests';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { REFRESH_INTERVAL_MS, shouldRetry } from '../context/queries';
import { getUserQueryKey, type Account } from '../context/session';
import type { Resource } from '../utils/resource';

export type Offer = Pick<ContactRequest, 'buyerId' | 'catalystId' | 'quantity' | 'note'>;

function getMailboxQueryKey(account: Account | null, box: Mailbox) {
  return [...getUserQueryKey(account?.user.id), 'contact-requests', box];
}

export function useMailbox(
  account: Account | null,
  box: Mailbox,
): Omit<Resource<ContactRequest[]>, 'outdatedReason'> & {
  openCount: number;
  loadMore: () => void;
} {
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: getMailboxQueryKey(account, box),
    queryFn: account
      ? ({ pageParam: page }) =>
          account.api.request(listContactRequestsEndpoint, { querystring: { box, page } })
      : skipToken,
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return {
    value: data?.pages.flatMap((page) => page.items),
    openCount: data?.pages[0]?.openCount ?? 0,
    error,
    refresh: async () => account && (await refetch()),
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function useSetRequestStatus(account: Account) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, status }: Pick<ContactRequest, 'id' | 'status'>) =>
      account.api.request(updateContactRequestEndpoint, { params: { id }, body: { status } }),
    retry: shouldRetry,
    scope: { id: 'contact-request-status' },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getMailboxQueryKey(account, 'received') }),
  });
}

/** The same offer keeps its id, so a double tap or a retry sends one request. */
export function useSendOffer({ api }: Account) {
  const [idsByOffer] = useState(() => new Map<string, string>());
  return useMutation({
    mutationFn(offer: Offer) {
      const offerKey = JSON.stringify(offer);
      const id = idsByOffer.get(offerKey) ?? randomUUID();
      idsByOffer.set(offerKey, id);
      return api.request(createContactRequestEndpoint, { body: { id, ...offer } });
    },
    retry: shouldRetry,
  });
}
