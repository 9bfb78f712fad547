import { useMutation } from '@tanstack/react-query';
import {
  OFFER_ANSWERED_CODE,
  createContactRequestEndpoint,
  type Offer,
} from '@troyline/domain/api/contactRequests';
import { ApiError } from '@troyline/domain/api/errors';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useDeviceState } from '../context/deviceState';
import { shouldRetry } from '../context/queries';
import type { Account } from '../context/session';
import { isServerError } from '../utils/errors';

/**
 * An offer is kept on the phone until the server confirms or refuses it, because one without a
 * response may have arrived. The next offer to that buyer takes its id, and replaces it.
 */
export function useSendOffer({ api }: Account, buyerId: string) {
  const { unconfirmedOfferStore: store } = useDeviceState();
  const findOffer = (offers: Offer[]) => offers.find((offer) => offer.buyerId === buyerId);
  const listOtherOffers = () => store.getState().filter((offer) => offer.buyerId !== buyerId);
  const forgetOffer = () => store.setState(listOtherOffers(), true);

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (body: Offer & { replace: boolean }) =>
      api.request(createContactRequestEndpoint, { body }),
    retry: shouldRetry,
    onSuccess: forgetOffer,
    onError(cause, { replace }) {
      if (!(cause instanceof ApiError) || isServerError(cause)) return;
      // Any other refusal of a replacement says nothing about the earlier attempt.
      if (!replace || cause.body.code === OFFER_ANSWERED_CODE) forgetOffer();
    },
  });

  function sendOffer(content: Omit<Offer, 'id' | 'buyerId'>): void {
    const earlierId = findOffer(store.getState())?.id;
    const offer = { ...content, buyerId, id: earlierId ?? randomUUID() };
    store.setState([...listOtherOffers(), offer], true);
    mutate({ ...offer, replace: earlierId !== undefined });
  }

  const unconfirmedOffer = useStore(store, findOffer);
  return { sendOffer, isPending, isSuccess, error, unconfirmedOffer, forgetOffer };
}
