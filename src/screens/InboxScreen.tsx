import { MAILBOXES } from '@troyline/domain/api/contactRequests';
import min from 'lodash/min';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { OfferedCatalystRow } from '../components/buyers/OfferedCatalystRow';
import { RequestRow } from '../components/buyers/RequestRow';
import { Body, ListBody } from '../components/ui/Body';
import { EmptyState } from '../components/ui/EmptyState';
import { ErrorNotice } from '../components/ui/Notice';
import { PriceNotices } from '../components/ui/PriceNotices';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { useAccount, type Account } from '../context/session';
import { useBuyerProfile } from '../hooks/useBuyerProfile';
import { useMailbox, useStatusChanges } from '../hooks/useContactRequests';
import { useNow } from '../hooks/useNow';
import { useOfferedCatalysts } from '../hooks/useOfferedCatalysts';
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
  const statusChanges = useStatusChanges(account);
  const now = useNow();
  const requests = mailbox.value;
  const catalysts = useOfferedCatalysts(requests ?? []);

  return (
    <ListBody
      sections={[{ key: box, data: requests ?? [] }]}
      renderItem={(request) => (
        <RequestRow
          request={statusChanges.applyPendingChange(request)}
          now={now}
          error={statusChanges.getError(request)}
          onStatusChange={
            box === 'received'
              ? (status) => statusChanges.changeStatus({ id: request.id, status })
              : undefined
          }
        >
          <OfferedCatalystRow
            request={request}
            catalyst={catalysts.find(({ id }) => id === request.catalystId)}
            onOpen={(id) => navigation.navigate('Catalyst', { id })}
          />
        </RequestRow>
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
      {catalysts.length > 0 && (
        <PriceNotices quotedAt={min(catalysts.map(({ value }) => value?.quotedAt))} />
      )}
      {requests?.length === 0 && <EmptyState icon="inbox" {...EMPTY_TEXTS[box]} />}
    </ListBody>
  );
}
