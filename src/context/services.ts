import type { Clock } from '@troyline/domain/clock';
import { createContext } from 'react';
import type { ApiClient } from '../utils/apiClient';
import type { SubscriptionService } from '../utils/subscriptionService';
import { useRequiredContext } from './useRequiredContext';

/** The app's outside world, which an entry point hands in. */
export interface Services {
  api: ApiClient;
  clock: Clock;
  /** `null` while no store adapter exists. `account.api` sends that user's tokens. */
  createSubscriptionService:
    ((account: { userId: string; api: ApiClient }) => SubscriptionService) | null;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
