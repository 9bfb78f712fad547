import { findOldestTimestamp } from '@troyline/domain/prices';
import { PricingForm } from '../components/account/PricingForm';
import { HomeHeader, PricingChip } from '../components/home/HomeHeader';
import { QuoteStrip } from '../components/home/QuoteStrip';
import { SearchLauncher } from '../components/home/SearchLauncher';
import { Shortcuts } from '../components/home/Shortcuts';
import { Body } from '../components/ui/Body';
import { Frame } from '../components/ui/Frame';
import { PriceNotices } from '../components/ui/PriceNotices';
import { Text } from '../components/ui/Text';
import { Watchlist } from '../components/watchlist/Watchlist';
import { usePreferences } from '../context/preferences';
import { useAccount } from '../context/session';
import { useMailbox } from '../hooks/useContactRequests';
import { useMarket } from '../context/market';
import { buildLatestQuotes } from '@troyline/domain/valuation';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useWatchlistRows } from '../hooks/useWatchlistRows';
import type { ScreenProps } from '../navigation/routes';

export function HomeScreen(props: ScreenProps<'Home'>) {
  const { pricing, isConfirmed, setPricing } = usePreferences();
  const header = (
    <HomeHeader>
      {isConfirmed && (
        <PricingChip pricing={pricing} onPress={() => props.navigation.navigate('Region')} />
      )}
    </HomeHeader>
  );
  return (
    <Frame header={header}>
      {isConfirmed ? (
        <Overview {...props} />
      ) : (
        <Body>
          <Text size="hero" font="bold">
            Know what a converter is worth
          </Text>
          <PricingForm initialPricing={pricing} submitLabel="Continue" onSubmit={setPricing} />
        </Body>
      )}
    </Frame>
  );
}

function Overview({ navigation }: ScreenProps<'Home'>) {
  const account = useAccount();
  const market = useMarket();
  const quotes = { ...market, value: market.value && buildLatestQuotes(market.value) };
  const watchlist = useWatchlistRows();
  const inbox = useMailbox(account, 'received');
  const { recentSearches, clearSearches } = useRecentSearches();
  const quotedAt = findOldestTimestamp([
    ...(quotes.value?.quotes.map((quote) => quote.quotedAt) ?? []),
    ...watchlist.rows.map((row) => row.summary?.value?.quotedAt),
  ]);

  return (
    <Body onRefresh={() => Promise.all([quotes.refresh(), watchlist.refresh(), inbox.refresh()])}>
      <SearchLauncher
        recentSearches={recentSearches}
        onSearch={(request) => navigation.navigate('Search', request)}
        onClearRecent={clearSearches}
      />
      <PriceNotices quotedAt={quotedAt} outdatedReason={watchlist.outdatedReason} />
      <QuoteStrip
        resource={market}
        period="day"
        onOpen={(metal) => navigation.navigate('PriceHistory', { metal, range: '30' })}
      />
      <Watchlist
        rows={watchlist.rows}
        withdrawnIds={watchlist.withdrawnIds}
        onOpen={(id) => navigation.navigate('Catalyst', { id })}
      />
      <Shortcuts
        openRequestCount={account && inbox.openCount}
        onOpen={(screen) => navigation.navigate(screen)}
      />
    </Body>
  );
}
