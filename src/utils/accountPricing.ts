import { updateUserEndpoint, type Session } from '@troyline/domain/api/accounts';
import { DEFAULT_REGION, type Pricing } from '@troyline/domain/regions';
import isEqual from 'lodash/isEqual';
import type { ApiClient } from './apiClient';
import type { DeviceState } from './storage/deviceState';

type PricingStores = Pick<DeviceState, 'pricingStore' | 'sessionStore'>;

function getAccountPricing({ user }: Session): Pricing {
  return { region: user.regionCode, currency: user.currency };
}

/** The phone takes the region and currency of an account that has them. */
export function startSession(
  { pricingStore, sessionStore }: PricingStores,
  session: Session,
): void {
  const pricing = getAccountPricing(session);
  if (pricing.region !== DEFAULT_REGION) pricingStore.setState(pricing, true);
  sessionStore.setState(session, true);
}

interface AccountPricingDependencies extends PricingStores {
  api: ApiClient;
  userId: string;
  localePricing: Pricing;
}

export type AccountPricing = ReturnType<typeof createAccountPricing>;

/**
 * Keeps the phone's region and currency equal to the account's, in which links are priced. The
 * session holds the account's as last confirmed, so a difference is a change made on this phone.
 */
export function createAccountPricing(dependencies: AccountPricingDependencies) {
  const { api, userId, pricingStore, sessionStore, localePricing } = dependencies;

  function findSession(): Session | null {
    const session = sessionStore.getState();
    return session?.user.id === userId ? session : null;
  }

  function findUnsentPricing(session: Session): Pricing | null {
    const chosenPricing = pricingStore.getState();
    if (session.user.regionCode === DEFAULT_REGION) return chosenPricing ?? localePricing;
    return isEqual(chosenPricing, getAccountPricing(session)) ? null : chosenPricing;
  }

  return {
    async sendUnsentPricing(): Promise<void> {
      const session = findSession();
      const pricing = session && findUnsentPricing(session);
      if (!pricing) return;
      const body = { regionCode: pricing.region, currency: pricing.currency };
      const user = await api.request(updateUserEndpoint, { body });
      if (findSession()) sessionStore.setState({ user });
    },

    /** Follows the server's `pricing`, unless the user has changed the phone's meanwhile. */
    adoptPricing(pricing: Pricing): void {
      const session = findSession();
      if (!session || findUnsentPricing(session) || isEqual(pricing, pricingStore.getState()))
        return;
      const user = { ...session.user, regionCode: pricing.region, currency: pricing.currency };
      startSession(dependencies, { ...session, user });
    },
  };
}
