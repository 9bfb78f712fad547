import type { BuyerProfile } from '@troyline/domain/api/buyerProfile';
import { isCancelled, isListed } from '@troyline/domain/subscription';
import { openURL } from 'expo-linking';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import type { SubscriptionActions } from '../../hooks/useSubscription';
import { formatInstant } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SplitRow } from '../ui/layout';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const STATUS_COLORS = { inactive: 'muted', active: 'up', grace: 'brand', expired: 'down' } as const;

function describeSubscription(profile: BuyerProfile, now: Date): string {
  const { subscriptionStatus: status, subscriptionExpiresAt, subscriptionListedUntil } = profile;
  if (subscriptionExpiresAt === null || subscriptionListedUntil === null) {
    return 'Subscribe to appear in the Buyers list and to get your public page.';
  }
  const listedUntil = formatInstant(subscriptionListedUntil, now);
  if (status === 'expired') {
    return `Your subscription ended ${listedUntil}. Subscribe to be listed again.`;
  }
  if (status === 'grace') {
    return `The subscription wasn't renewed. You stay listed until ${listedUntil}.`;
  }
  if (isCancelled(profile)) {
    return `The subscription is cancelled. You stay listed until ${listedUntil}.`;
  }
  return `Sellers can find you. Paid until ${formatInstant(subscriptionExpiresAt, now)}.`;
}

export function SubscriptionCard({
  profile,
  actions,
}: {
  profile: BuyerProfile;
  actions: SubscriptionActions;
}) {
  const [isContactShown, setIsContactShown] = useState(false);
  const now = useNow();
  const status = profile.subscriptionStatus;
  const { hasStore, operatorEmail } = actions;

  return (
    <Card gap={8} testID="subscription">
      <SplitRow>
        <Text role="heading" size="heading" font="bold">
          Subscription
        </Text>
        <Badge label={upperFirst(status)} color={STATUS_COLORS[status]} />
      </SplitRow>
      <Text color="muted">{describeSubscription(profile, now)}</Text>
      {(status !== 'active' || isCancelled(profile)) && (
        <Button
          variant="primary"
          label="Subscribe monthly"
          isBusy={actions.isPending}
          onPress={hasStore ? actions.purchaseMonthly : () => setIsContactShown(true)}
        />
      )}
      {isContactShown && (
        <Notice
          message={`The app can't take payment. To subscribe, write to ${operatorEmail ?? 'the catalog operator'}.`}
        >
          {operatorEmail !== undefined && (
            <Button
              variant="link"
              label="Write an e-mail"
              onPress={() => openURL(`mailto:${operatorEmail}`)}
            />
          )}
        </Notice>
      )}
      {isListed(status) && (
        <Button
          icon="external-link"
          label="Open public page"
          onPress={() => openURL(profile.pageUrl)}
        />
      )}
      {hasStore && isListed(status) && (
        <Button variant="link" label="Manage subscription" onPress={actions.openStoreSettings} />
      )}
      {hasStore && !isListed(status) && (
        <Button variant="link" label="Restore purchase" onPress={actions.restorePurchase} />
      )}
      {actions.hasNothingToRestore && (
        <Notice message="The store has no running subscription to restore." />
      )}
      <ErrorNotice error={actions.error} />
    </Card>
  );
}
