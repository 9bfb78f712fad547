import type { Trend } from '@troyline/domain/trend';
import { formatDay } from '../../utils/dates';
import { Text } from '../ui/Text';

/** Names the day that a change is measured from, where it is not that of its section's caption. */
export function OwnStartNote({ trend: { movement, hasOwnStart } }: { trend: Trend }) {
  if (!movement || !hasOwnStart) return null;
  return (
    <Text size="caption" color="muted">
      since {formatDay(movement.startDay, 'short')}
    </Text>
  );
}
