import type { SubscriptionStatus } from '@troyline/domain/subscription';

/** An app store's monthly subscription. Each method resolves once the server knows the outcome. */
export interface SubscriptionService {
  getStatus(): Promise<SubscriptionStatus>;
  purchaseMonthly(): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
  openManagement(): Promise<void>;
}
