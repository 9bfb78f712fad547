import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isListed } from '@troyline/domain/subscription';
import { openURL } from 'expo-linking';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../context/services';
import type { Account } from '../context/session';
import { getBuyerProfileQueryKey } from './useBuyerProfile';
import { useOperatorEmail } from './useOperator';

const STORE_SETTINGS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export type SubscriptionActions = ReturnType<typeof useSubscription>;

export function useSubscription(account: Account) {
  const { createSubscriptionService } = useServices();
  const queryClient = useQueryClient();
  const service = useMemo(
    () => createSubscriptionService?.({ userId: account.user.id, api: account.api }),
    [createSubscriptionService, account.user.id, account.api],
  );
  const operatorEmail = useOperatorEmail().value;

  const storeAction = useMutation({
    mutationFn: async (action: 'purchaseMonthly' | 'restore' | 'openManagement') =>
      service?.[action](),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getBuyerProfileQueryKey(account) }),
  });
  const restoredStatus = storeAction.variables === 'restore' ? storeAction.data : undefined;

  return {
    hasStore: service !== undefined,
    operatorEmail,
    isPending: storeAction.isPending,
    error: storeAction.error,
    hasNothingToRestore: restoredStatus ? !isListed(restoredStatus) : false,
    purchaseMonthly: () => storeAction.mutate('purchaseMonthly'),
    restorePurchase: () => storeAction.mutate('restore'),
    openStoreSettings: () =>
      service ? storeAction.mutate('openManagement') : void openURL(STORE_SETTINGS_URL),
  };
}
