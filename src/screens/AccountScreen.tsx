import { formatPhone } from '@troyline/domain/phone';
import { getRegionName } from '@troyline/domain/regions';
import { useState } from 'react';
import { AboutCard } from '../components/account/AboutCard';
import { AccountActions } from '../components/account/AccountActions';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { Body } from '../components/ui/Body';
import { CardList } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { usePreferences } from '../context/preferences';
import { useAccount } from '../context/session';
import { useBuyerProfile } from '../hooks/useBuyerProfile';
import type { ScreenProps } from '../navigation/routes';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const account = useAccount();
  const { region, currency } = usePreferences().pricing;
  const buyerProfile = useBuyerProfile(account).value;
  const [deletedUserId, setDeletedUserId] = useState<string | null>(null);
  // The confirmation ends when somebody signs in again.
  if (account && deletedUserId !== null && account.user.id !== deletedUserId)
    setDeletedUserId(null);
  const openRegion = () => navigation.navigate('Region');

  return (
    <Screen title="Account" subtitle={account ? formatPhone(account.user.phone) : undefined}>
      <Body>
        {deletedUserId !== null && (
          <Notice
            icon="check"
            message="Your account is deleted, with its price lists, offers and buyer profile."
          />
        )}
        <CardList>
          <ListRow title="Region" value={getRegionName(region)} onPress={openRegion} />
          <ListRow title="Currency" value={currency} onPress={openRegion} />
        </CardList>
        <CardList>
          <ListRow
            title={account && buyerProfile !== null ? 'Buyer profile' : 'Register as a buyer'}
            caption={buyerProfile?.companyName ?? 'Be found by sellers in your region'}
            onPress={() => navigation.navigate('BuyerRegistration')}
          />
        </CardList>
        {!account && <SignInPrompt purpose="keep lists and send offers" />}
        <AboutCard />
        {account && (
          <AccountActions account={account} onDeleted={() => setDeletedUserId(account.user.id)} />
        )}
      </Body>
    </Screen>
  );
}
