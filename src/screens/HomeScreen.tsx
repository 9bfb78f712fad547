import { findOldestQuoteTime } from '@troyline/domain/prices';
import { PricingForm } from '../components/account/PricingForm';
import { HomeHeader, PricingChip } from '../components/home/HomeHeader';
import { InboxButton } from '../components/home/InboxButton';
import { MarketOverview } from '../components/home/MarketOverview';
import { SearchLauncher } from '../components/home/SearchLauncher';
import { Shortcuts } from '../components/home/Shortcuts';
import { Body } from '../components/ui/Body';
import { Frame } from '../components/ui/Frame';
import { PriceNotices } from '../components/ui/PriceNotices';
import { Text } from '../components/ui/Text';
import { useMarket } from '../context/market';
import { usePreferences } from '../context/preferences';
import { useAccount } from '../context/session';
import { useMailbox } from '../hooks/useContactRequests';
import { useWatchMaintenance } from '../hooks/useWatchMaintenance';
import { useWatchStatuses } from '../hooks/useWatchStatuses';
import type { ScreenProps } from '../navigation/routes';

export function HomeScreen(props: ScreenProps<'Home'>) {
  const { pricing, isConfirmed, setPricing } = usePreferences();
  if (isConfirmed) return <Dashboard {...props} />;
  return (
    <Frame header={<HomeHeader />}>
      <Body>
        <Text size="hero" font="bold">
          Know what a converter is worth
        </Text>
        <PricingForm initialPricing={pricing} submitLabel="Continue" onSubmit={setPricing} />
      </Body>
    </Frame>
  );
}

function Dashboard({ navigation }: ScreenProps<'Home'>) {
  const { pricing } = usePreferences();
  const account = useAccount();
  const market = useMarket();
  const watches = useWatchStatuses();
  const inbox = useMailbox(account, 'received');
  // Home is the root of the stack, so this runs whichever screen is open.
  useWatchMaintenance(watches);

  const header = (
    <HomeHeader>
      <PricingChip pricing={pricing} onPress={() => navigation.navigate('Region')} />
      {account && (
        <InboxButton openCount={inbox.openCount} onPress={() => navigation.navigate('Inbox')} />
      )}
    </HomeHeader>
  );
  return (
    <Frame header={header}>
      <Body onRefresh={() => Promise.all([market.refresh(), watches.refresh(), inbox.refresh()])}>
        <SearchLauncher
          hasWatches={watches.statuses.length > 0}
          onSearch={(request) => navigation.navigate('Search', request)}
        />
        <Shortcuts onOpen={(screen) => navigation.navigate(screen)} />
        <PriceNotices
          quotedAt={market.value && findOldestQuoteTime(market.value.market.current)}
          outdatedReason={watches.outdatedReason}
        />
        <MarketOverview statuses={watches.statuses} isListPending={watches.isListPending} />
      </Body>
    </Frame>
  );
}
