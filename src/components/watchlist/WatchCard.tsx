import type { Day } from '@troyline/domain/days';
import { formatMoney } from '@troyline/domain/format';
import type { Money } from '@troyline/domain/target';
import { useState } from 'react';
import { useMarket } from '../../context/market';
import { useWatchlist, type WatchChanges } from '../../context/watchlist';
import { useWatchStatus } from '../../hooks/useWatchStatus';
import { formatRecentDay } from '../../utils/dates';
import {
  describeFurthestClose,
  describePaidStatus,
  describeTargetDistance,
} from '../../utils/watchlist/describeWatch';
import { computeItemsChecksum, findAsset, type Subject } from '../../utils/watchlist/subjects';
import type { PaidStatus, TargetStatus } from '../../utils/watchlist/watchStatus';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { PaidDialog } from './PaidDialog';
import { TargetDialog } from './TargetDialog';
import { WatchLimitDialog } from './WatchLimitDialog';

function getTargetTexts(status: TargetStatus | null | undefined, today: Day) {
  if (!status) return { title: 'Set a target value' };
  const { target, isReached, pass, distance } = status;
  const value = formatMoney(target.amount, target.currency);
  const title = isReached ? 'Target reached' : 'Your target';
  if (pass) {
    const firstDay = formatRecentDay(pass.firstDay, today);
    const caption = `Passed on ${firstDay}.\n${describeFurthestClose(pass, target, today)}`;
    return { title, value, caption };
  }
  return {
    title,
    value,
    caption: distance && !isReached ? describeTargetDistance(status) : undefined,
  };
}

function getPaidTexts(status: PaidStatus | null | undefined) {
  if (!status) return { title: 'Add what you paid' };
  return {
    title: 'What you paid',
    value: formatMoney(status.paid.amount, status.paid.currency),
    caption: status.change && !status.haveItemsChanged ? describePaidStatus(status) : undefined,
  };
}

/** The target and the paid amount. Setting either one starts watching `subject`. */
export function WatchCard({ subject }: { subject: Subject }) {
  const viewerMarket = useMarket().value;
  const { canWatch, saveWatch } = useWatchlist();
  const { targetStatus, paidStatus } = useWatchStatus(subject) ?? {};
  const [openDialog, setOpenDialog] = useState<'target' | 'paid' | 'limit' | null>(null);
  const asset = viewerMarket && findAsset(subject, viewerMarket);
  if (!asset) return null;

  const { today, current } = viewerMarket.market;
  const closeDialog = () => setOpenDialog(null);
  const showDialog = (name: 'target' | 'paid') => setOpenDialog(canWatch(subject) ? name : 'limit');

  function saveChanges(changes: WatchChanges): void {
    saveWatch(subject, changes);
    closeDialog();
  }

  const savePaid = (money: Money | null) =>
    saveChanges({ paid: money && { ...money, itemsChecksum: computeItemsChecksum(subject) } });
  const isTargetMet = targetStatus?.isReached || targetStatus?.pass;

  return (
    <>
      <CardList testID="watch-card">
        <ListRow
          leading={
            <Icon
              name={isTargetMet ? 'check-circle' : 'target'}
              color={isTargetMet ? 'up' : 'brand'}
            />
          }
          {...getTargetTexts(targetStatus, today)}
          onPress={() => showDialog('target')}
        />
        <ListRow
          leading={<Icon name="tag" color="brand" />}
          {...getPaidTexts(paidStatus)}
          onPress={() => showDialog('paid')}
        />
      </CardList>
      {paidStatus?.haveItemsChanged && (
        <Notice
          icon="tag"
          message={`The items have changed. Is ${formatMoney(paidStatus.paid.amount, paidStatus.paid.currency)} still what you paid for them?`}
        >
          <Button variant="link" label="Yes, it is" onPress={() => savePaid(paidStatus.paid)} />
          <Button variant="link" label="Change it" onPress={() => showDialog('paid')} />
        </Notice>
      )}
      {openDialog === 'target' && (
        <TargetDialog
          target={targetStatus?.target}
          asset={asset}
          viewerMarket={viewerMarket}
          onSave={(target) => saveChanges({ target })}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'paid' && (
        <PaidDialog
          kind={subject.kind}
          paid={paidStatus?.paid}
          presentCurrency={current.currency}
          onSave={savePaid}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'limit' && <WatchLimitDialog onClose={closeDialog} />}
    </>
  );
}
