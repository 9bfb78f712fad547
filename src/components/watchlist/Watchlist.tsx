import { formatMoney } from '@troyline/domain/format';
import { describeVehicle } from '@troyline/domain/search/vehicleWords';
import type { WatchlistRow } from '../../utils/watchlist';
import { CatalystRow } from '../catalog/CatalystRow';
import { CardList } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface WatchlistProps {
  rows: WatchlistRow[];
  withdrawnIds: string[];
  onOpen: (id: string) => void;
}

function describeRow({ progress, summary }: WatchlistRow): string {
  if (progress.status === 'none') return summary ? describeVehicle(summary) : '';
  const { amount, currency } = progress.target;
  if (progress.status === 'below')
    return `${formatMoney(progress.shortfall.amount, currency)} to target`;
  return progress.status === 'reached'
    ? '✓ Target reached'
    : `Target ${formatMoney(amount, currency)}`;
}

export function Watchlist({ rows, withdrawnIds, onOpen }: WatchlistProps) {
  return (
    <>
      <SectionHeader title="Watching" caption={rows.length > 0 ? '30 days' : undefined} />
      {rows.length === 0 ? (
        <Notice
          icon="star"
          message="Tap the star on a catalyst to follow its value here, and set the price you would sell at."
        />
      ) : (
        <CardList testID="watchlist">
          {rows.map((row) => (
            <CatalystRow key={row.id} catalystId={row.id} onPress={() => onOpen(row.id)}>
              <Text font="monoBold">{row.summary?.code ?? row.code}</Text>
              <Text size="caption" color={row.progress.status === 'reached' ? 'up' : 'muted'}>
                {withdrawnIds.includes(row.id) ? 'No longer in the catalog' : describeRow(row)}
              </Text>
            </CatalystRow>
          ))}
        </CardList>
      )}
    </>
  );
}
