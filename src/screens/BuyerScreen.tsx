import type { Buyer } from '@troyline/domain/api/buyers';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { BuyerCard } from '../components/buyers/BuyerCard';
import { OfferForm } from '../components/buyers/OfferForm';
import { ReportButton } from '../components/buyers/ReportButton';
import { Body } from '../components/ui/Body';
import { Notice } from '../components/ui/Notice';
import { ResourceView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../context/session';
import { useBuyerProfile } from '../hooks/useBuyerProfile';
import { useBuyer } from '../hooks/useBuyers';
import type { ScreenProps } from '../navigation/routes';
import { createBuyerReport } from '../utils/mailDrafts';

export function BuyerScreen({ route, navigation }: ScreenProps<'Buyer'>) {
  const resource = useBuyer(route.params.id);
  const account = useAccount();
  const ownProfile = useBuyerProfile(account).value;

  function renderOfferSection(buyer: Buyer) {
    if (!account) return <SignInPrompt purpose="send an offer" />;
    if (buyer.id === ownProfile?.id) {
      return <Notice message="This is your own listing. Sellers send you offers from here." />;
    }
    return (
      <OfferForm
        key={buyer.id}
        account={account}
        buyer={buyer}
        initialCatalystId={route.params.catalystId ?? null}
        onOpenSent={() => navigation.replace('Inbox', { box: 'sent' })}
      />
    );
  }

  return (
    <Screen title="Buyer">
      <Body>
        <ResourceView resource={resource} skeletonHeights={[64, 92, 48, 280]}>
          {(buyer) => (
            <>
              <BuyerCard buyer={buyer} />
              {renderOfferSection(buyer)}
              {buyer.id !== ownProfile?.id && (
                <ReportButton label="Report this buyer" draft={createBuyerReport(buyer)} />
              )}
            </>
          )}
        </ResourceView>
      </Body>
    </Screen>
  );
}
