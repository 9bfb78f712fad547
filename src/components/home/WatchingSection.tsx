import type { Period } from '@troyline/domain/trend';
import { sortByUrgency } from '../../utils/watchlist/sortWatches';
import type { WatchStatus } from '../../utils/watchlist/watchStatus';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { WatchRow } from '../watchlist/WatchRow';

const MAX_ROW_COUNT = 5;

interface WatchingSectionProps {
  /** Every watch, including the list that leads Home. */
  statuses: WatchStatus[];
  leadingId: string | undefined;
  period: Period;
  onSeeAll: () => void;
}

export function WatchingSection({ statuses, leadingId, period, onSeeAll }: WatchingSectionProps) {
  const rows = sortByUrgency(statuses.filter(({ id }) => id !== leadingId));
  return (
    <>
      <SectionHeader title="Watching">
        {rows.length > MAX_ROW_COUNT && (
          <Button variant="link" label={`See all ${statuses.length}`} onPress={onSeeAll} />
        )}
      </SectionHeader>
      {rows.length === 0 ? (
        <Notice
          icon="star"
          message="Tap the star on a catalyst to follow its value here, and set the price you would sell at."
        />
      ) : (
        <CardList testID="watchlist">
          {rows.slice(0, MAX_ROW_COUNT).map((status) => (
            <WatchRow key={status.id} status={status} period={period} />
          ))}
        </CardList>
      )}
    </>
  );
}
