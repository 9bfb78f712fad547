import { SignInPrompt } from '../components/account/SignInPrompt';
import { BuyerCard } from '../components/buyers/BuyerCard';
import { OfferForm } from '../components/buyers/OfferForm';
import { Body } from '../components/ui/Body';
import { ResourceView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../context/session';
import { useBuyer } from '../hooks/useBuyers';
import type { ScreenProps } from '../navigation/routes';

export function BuyerScreen({ route, navigation }: ScreenProps<'Buyer'>) {
  const resource = useBuyer(route.params.id);
  const account = useAccount();
  return (
    <Screen title="Buyer">
      <Body>
        <ResourceView resource={resource} skeletonHeights={[64, 92, 48, 280]}>
          {(buyer) => (
            <>
              <BuyerCard buyer={buyer} />
              {account ? (
                <OfferForm
                  account={account}
                  buyerId={buyer.id}
                  initialCatalystId={route.params.catalystId}
                  onOpenSent={() => navigation.replace('Inbox', { box: 'sent' })}
                />
              ) : (
                <SignInPrompt purpose="send an offer" />
              )}
            </>
          )}
        </ResourceView>
      </Body>
    </Screen>
  );
}
