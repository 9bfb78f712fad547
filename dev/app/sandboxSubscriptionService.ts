import { getBuyerProfileEndpoint } from '@troyline/domain/api/buyerProfile';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../src/utils/apiClient';
import type { SubscriptionService } from '../../src/utils/subscriptionService';
import { runSandboxActionEndpoint, type SandboxAction } from '../devApi';

export interface SandboxSheet {
  kind: 'purchase' | 'management';
  /** `null` closes the sheet without an action. */
  chooseAction: (action: SandboxAction | null) => void;
}

export const sandboxSheetStore = createStore<SandboxSheet | null>(() => null);

export function createSandboxSubscriptionService({ api }: { api: ApiClient }): SubscriptionService {
  const getStatus = async () => (await api.request(getBuyerProfileEndpoint, {})).subscriptionStatus;

  async function showSheet(kind: SandboxSheet['kind']): Promise<void> {
    const action = await new Promise<SandboxAction | null>((chooseAction) =>
      sandboxSheetStore.setState({ kind, chooseAction }),
    );
    sandboxSheetStore.setState(null);
    if (action) await api.request(runSandboxActionEndpoint, { body: action });
  }

  return {
    getStatus,
    restore: getStatus,
    purchaseMonthly: () => showSheet('purchase').then(getStatus),
    openManagement: () => showSheet('management'),
  };
}
