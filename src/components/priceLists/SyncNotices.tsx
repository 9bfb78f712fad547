import { formatCount } from '@troyline/domain/text';
import type { PriceLists } from '../../hooks/usePriceLists';
import { describeEdit } from '../../utils/priceLists/localLists';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says which edits are still waiting to be sent, and which the server turned down. */
export function SyncNotices({ priceLists }: { priceLists: PriceLists }) {
  const { queuedCount, error, rejections } = priceLists;
  const rejectionLines = rejections.map(
    ({ edit, reason }) => `${describeEdit(edit)} didn't go through. ${reason}`,
  );
  return (
    <>
      {queuedCount > 0 && error && (
        <Notice
          icon="upload-cloud"
          message={`${formatCount(queuedCount, 'change')} saved on this phone, to be sent when you're back online.`}
        />
      )}
      {rejections.length > 0 && (
        <Notice isWarning message={rejectionLines.join('\n')}>
          <Button variant="link" label="Try again" onPress={priceLists.retryRejections} />
          <Button variant="link" label="Dismiss" onPress={priceLists.dismissRejections} />
        </Notice>
      )}
    </>
  );
}
