import { formatCount } from '@troyline/domain/text';
import { useMarket } from '../../context/market';
import type { PriceLists } from '../../hooks/usePriceLists';
import { describeEdit } from '../../utils/priceLists/queuedEdits';
import { OUTDATED_TEXTS, type OutdatedReason } from '../../utils/resource';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const QUEUE_TEXTS: Record<OutdatedReason, string> = {
  offline: "to be sent when you're back online.",
  serverError: 'to be sent again shortly. Troyline is having trouble.',
  slow: 'being sent on a slow connection.',
};

function ProgressNotice({ priceLists }: { priceLists: PriceLists }) {
  const { queuedCount, outdatedReason, failedEdits } = priceLists;
  const market = useMarket();
  const queueText = `${formatCount(queuedCount, 'change')} saved on this phone`;

  if (failedEdits.length > 0) {
    const lines = failedEdits.map((edit) => `${describeEdit(edit)} hasn't gone through.`);
    return (
      <Notice isWarning message={[...lines, `${queueText}, ${QUEUE_TEXTS.serverError}`].join('\n')}>
        <Button variant="link" label="Try now" onPress={priceLists.refresh} />
        <Button
          variant="link"
          label={failedEdits.length === 1 ? 'Undo this change' : 'Undo these changes'}
          onPress={priceLists.discardFailedEdits}
        />
      </Notice>
    );
  }
  if (!outdatedReason) return null;
  if (queuedCount > 0) {
    return <Notice icon="upload-cloud" message={`${queueText}, ${QUEUE_TEXTS[outdatedReason]}`} />;
  }
  // While the market is outdated too, `PriceNotices` gives the reason.
  if (market.outdatedReason || !priceLists.isLoaded) return null;
  return (
    <Notice message={`${OUTDATED_TEXTS[outdatedReason]} Showing what this phone has saved.`} />
  );
}

/** Says which edits are still waiting to be sent and why, and which the server rejected. */
export function SyncNotices({ priceLists }: { priceLists: PriceLists }) {
  const rejectionLines = priceLists.rejections.map(
    ({ edit, reason }) => `${describeEdit(edit)} didn't go through. ${reason}`,
  );
  return (
    <>
      <ProgressNotice priceLists={priceLists} />
      {rejectionLines.length > 0 && (
        <Notice isWarning message={rejectionLines.join('\n')}>
          <Button variant="link" label="Try again" onPress={priceLists.retryRejections} />
          <Button variant="link" label="Dismiss" onPress={priceLists.dismissRejections} />
        </Notice>
      )}
    </>
  );
}
