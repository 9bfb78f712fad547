import { MAILBOXES } from '@troyline/domain/api/contactRequests';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { RequestRow } from '../components/buyers/RequestRow';
import { Body, ListBody } from '../components/ui/Body';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorNotice } from '../components/ui/Notice';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { useAccount, type Account } from '../context/session';
import { useBuyerProfile } from '../hooks/useBuyerProfile';
import { useMailbox, useSetRequestStatus } from '../hooks/useContactRequests';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/routes';

const MAILBOX_LABELS = { received: 'Received', sent: 'Sent' };

const EMPTY_TEXTS = {
  received: {
    title: 'No offers received',
    advice: 'Sellers can send you offers while you are listed as a buyer.',
  },
  sent: { title: 'No offers sent', advice: 'Open a buyer to send one.' },
};

export function InboxScreen(props: ScreenProps<'Inbox'>) {
  const account = useAccount();
  return (
    <Screen title="Inbox">
      {account ? (
        <Mailboxes {...props} account={account} />
      ) : (
        <Body>
          <SignInPrompt purpose="see your offers" />
        </Body>
      )}
    </Screen>
  );
}

function Mailboxes({ route, navigation, account }: ScreenProps<'Inbox'> & { account: Account }) {
  const isOnlySeller = useBuyerProfile(account).value === null;
  const box =
    MAILBOXES.find((name) => name === route.params?.box) ?? (isOnlySeller ? 'sent' : 'received');
  const mailbox = useMailbox(account, box);
  const statusChange = useSetRequestStatus(account);
  const now = useNow();
  const pendingChange = statusChange.isPending ? statusChange.variables : null;
  const requests = mailbox.value?.map((request) =>
    request.id === pendingChange?.id ? { ...request, ...pendingChange } : request,
  );

  return (
    <ListBody
      sections={[{ key: box, data: requests ?? [] }]}
      renderItem={(request) => (
        <RequestRow
          request={request}
          now={now}
          error={statusChange.variables?.id === request.id ? statusChange.error : null}
          onStatusChange={
            box === 'received'
              ? (status) => statusChange.mutate({ id: request.id, status })
              : undefined
          }
        />
      )}
      onEndReached={mailbox.loadMore}
      onRefresh={mailbox.refresh}
    >
      <Segmented
        label="Mailbox"
        options={MAILBOXES}
        optionLabels={MAILBOX_LABELS}
        value={box}
        onChange={(nextBox) => navigation.setParams({ box: nextBox })}
      />
      {requests ? (
        <ErrorNotice error={mailbox.error} />
      ) : (
        <PendingView resource={mailbox} skeletonHeights={[160, 160]} />
      )}
      {requests?.length === 0 && <EmptyState icon="inbox" {...EMPTY_TEXTS[box]} />}
    </ListBody>
  );
}
