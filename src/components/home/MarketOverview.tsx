import { useNavigation } from '@react-navigation/native';
import { RANGES } from '@troyline/domain/ranges';
import { PERIODS } from '@troyline/domain/trend';
import { useMarket } from '../../context/market';
import { usePeriod } from '../../hooks/usePeriod';
import type { Navigation } from '../../navigation/routes';
import type { SelectionParams } from '../../utils/chart/selection';
import type { WatchStatus } from '../../utils/watchlist/watchStatus';
import { PeriodPicker } from '../chart/PeriodPicker';
import { Skeleton } from '../ui/Skeleton';
import { QuoteStrip } from './QuoteStrip';
import { StartStockCard } from './StartStockCard';
import { StockCard } from './StockCard';
import { WatchingSection } from './WatchingSection';

interface MarketOverviewProps {
  statuses: WatchStatus[];
  /** A list is watched, but the lists are still being read or fetched. */
  isListPending: boolean;
}

/** The stock, the metals and the watchlist, all over one period. */
export function MarketOverview({ statuses, isListPending }: MarketOverviewProps) {
  const navigation = useNavigation<Navigation>();
  const market = useMarket();
  const [period, setPeriod] = usePeriod();
  const stock = statuses.find(({ subject }) => subject.kind === 'priceList');

  function openHistory(series: SelectionParams): void {
    const range = period === 'day' ? RANGES[0] : period;
    navigation.navigate('PriceHistory', { ...series, range: String(range) });
  }

  return (
    <>
      <PeriodPicker options={PERIODS} value={period} onChange={setPeriod} />
      {stock && (
        <StockCard
          status={stock}
          period={period}
          onOpenHistory={() => openHistory({ priceListId: stock.id })}
        />
      )}
      {!stock && (isListPending ? <Skeleton heights={[118]} /> : <StartStockCard />)}
      <QuoteStrip resource={market} period={period} onOpen={(metal) => openHistory({ metal })} />
      <WatchingSection
        statuses={statuses}
        leadingId={stock?.id}
        period={period}
        onSeeAll={() => navigation.navigate('Watchlist')}
      />
    </>
  );
}
