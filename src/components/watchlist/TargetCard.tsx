import { formatMoney } from '@troyline/domain/format';
import { useState } from 'react';
import { useWatchlist } from '../../context/watchlist';
import { CardList } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { TargetDialog } from './TargetDialog';

/** Shown for a starred catalyst. A new target is set in `currency`. */
export function TargetCard({ catalystId, currency }: { catalystId: string; currency: string }) {
  const { watchlist, setTarget } = useWatchlist();
  const [isEditing, setIsEditing] = useState(false);
  const watched = watchlist.find(({ id }) => id === catalystId);
  if (!watched) return null;

  const { target } = watched;
  return (
    <>
      <CardList>
        <ListRow
          leading={<Icon name="target" color="brand" />}
          title={target ? 'Your target' : 'Set a target value'}
          value={target ? formatMoney(target.amount, target.currency) : undefined}
          onPress={() => setIsEditing(true)}
        />
      </CardList>
      {isEditing && (
        <TargetDialog
          target={target ?? { amount: '', currency }}
          onCancel={() => setIsEditing(false)}
          onSave={(nextTarget) => {
            setTarget(catalystId, nextTarget);
            setIsEditing(false);
          }}
        />
      )}
    </>
  );
}
