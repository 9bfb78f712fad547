import { useServerDay } from '../../hooks/useServerDay';
import { describePaidStatus, describeTargetStatus } from '../../utils/watchlist/describeWatch';
import type { WatchStatus } from '../../utils/watchlist/watchStatus';
import { Text } from '../ui/Text';

/** A line each for the target and the paid amount, if the watch has them. */
export function WatchNotes({ status: { targetStatus, paidStatus } }: { status: WatchStatus }) {
  const today = useServerDay();
  return (
    <>
      {targetStatus && (
        <Text size="caption" color={targetStatus.isReached || targetStatus.pass ? 'up' : 'muted'}>
          {describeTargetStatus(targetStatus, today)}
        </Text>
      )}
      {paidStatus && (
        <Text size="caption" color="muted">
          {describePaidStatus(paidStatus)}
        </Text>
      )}
    </>
  );
}
