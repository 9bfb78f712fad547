import { useState } from 'react';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { BuyerProfileForm } from '../components/buyers/BuyerProfileForm';
import { SubscriptionCard } from '../components/buyers/SubscriptionCard';
import { Body } from '../components/ui/Body';
import { Notice } from '../components/ui/Notice';
import { ResourceView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useAccount, type Account } from '../context/session';
import { useBuyerProfile } from '../hooks/useBuyerProfile';
import { useSubscription } from '../hooks/useSubscription';

export function BuyerRegistrationScreen() {
  const account = useAccount();
  return (
    <Screen title="Buyer registration">
      {account ? (
        <Registration account={account} />
      ) : (
        <Body>
          <SignInPrompt purpose="register as a buyer" />
        </Body>
      )}
    </Screen>
  );
}

function Registration({ account }: { account: Account }) {
  const resource = useBuyerProfile(account);
  const subscription = useSubscription(account);
  const [hasJustRegistered, setHasJustRegistered] = useState(false);
  return (
    // The key scrolls back to the top after the first save, where the next step is.
    <Body key={String(hasJustRegistered)}>
      <ResourceView resource={resource} skeletonHeights={[140, 70, 70, 70]}>
        {(profile) => (
          <>
            {profile ? (
              <SubscriptionCard profile={profile} actions={subscription} />
            ) : (
              <Notice message="Save your company's profile first. Then subscribe monthly to appear in the Buyers list and get a public page." />
            )}
            <BuyerProfileForm
              account={account}
              profile={profile}
              onRegistered={() => setHasJustRegistered(true)}
            />
          </>
        )}
      </ResourceView>
    </Body>
  );
}
