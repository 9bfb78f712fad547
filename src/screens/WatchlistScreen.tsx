import { findOldestQuoteTime } from '@troyline/domain/prices';
import { PERIODS } from '@troyline/domain/trend';
import { useMemo, useState } from 'react';
import { PeriodPicker } from '../components/chart/PeriodPicker';
import { ListBody } from '../components/ui/Body';
import { EmptyState } from '../components/ui/EmptyState';
import { PriceNotices } from '../components/ui/PriceNotices';
import { Screen } from '../components/ui/Screen';
import { SortChips } from '../components/ui/SortChips';
import { WatchRow } from '../components/watchlist/WatchRow';
import { useMarket } from '../context/market';
import { usePeriod } from '../hooks/usePeriod';
import { useWatchStatuses } from '../hooks/useWatchStatuses';
import { describeChangePeriod } from '../utils/describePeriod';
import { WATCH_SORT_KEYS, sortWatches, type WatchSortKey } from '../utils/watchlist/sortWatches';

const SORT_LABELS = { value: 'Value', change: 'Change', target: 'Nearest target' };

export function WatchlistScreen() {
  const marketResource = useMarket();
  const market = marketResource.value?.market;
  const { statuses, outdatedReason, refresh } = useWatchStatuses();
  const [period, setPeriod] = usePeriod();
  const [sortKey, setSortKey] = useState<WatchSortKey>('value');
  const rows = useMemo(
    () => sortWatches(statuses, sortKey, { market, period }),
    [statuses, sortKey, market, period],
  );

  return (
    <Screen title="Watching" subtitle={describeChangePeriod(market, period)}>
      <ListBody
        sections={[{ key: 'watches', data: rows }]}
        renderItem={(status) => <WatchRow status={status} period={period} />}
        onRefresh={() => Promise.all([marketResource.refresh(), refresh()])}
      >
        <PriceNotices
          quotedAt={market && findOldestQuoteTime(market.current)}
          outdatedReason={outdatedReason}
        />
        {rows.length === 0 ? (
          <EmptyState
            icon="star"
            title="You aren't watching anything yet"
            advice="Tap the star on a catalyst or a price list."
          />
        ) : (
          <>
            <PeriodPicker options={PERIODS} value={period} onChange={setPeriod} />
            <SortChips
              options={WATCH_SORT_KEYS}
              optionLabels={SORT_LABELS}
              value={sortKey}
              onChange={setSortKey}
            />
          </>
        )}
      </ListBody>
    </Screen>
  );
}
