import type { Period } from '@troyline/domain/trend';
import { useOpenSubject } from '../../hooks/useOpenSubject';
import { useTrend } from '../../hooks/useTrend';
import { describeSubject } from '../../utils/watchlist/describeWatch';
import type { WatchStatus } from '../../utils/watchlist/watchStatus';
import { TrendRow } from '../chart/TrendRow';
import { Text } from '../ui/Text';
import { WatchNotes } from './WatchNotes';

export function WatchRow({ status, period }: { status: WatchStatus; period: Period }) {
  const { subject, asset, targetStatus, paidStatus } = status;
  const openSubject = useOpenSubject();
  return (
    <TrendRow trend={useTrend(asset, period)} onPress={() => openSubject(subject)}>
      <Text font={subject.kind === 'catalyst' ? 'monoBold' : 'bold'} numberOfLines={2}>
        {subject.label}
      </Text>
      {asset && (targetStatus || paidStatus) ? (
        <WatchNotes status={status} />
      ) : (
        <Text size="caption" color="muted" numberOfLines={1}>
          {describeSubject(subject)}
        </Text>
      )}
    </TrendRow>
  );
}
