import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Platform, Share } from 'react-native';
import type { PriceLists } from '../../hooks/usePriceLists';
import { ConnectionError } from '../../utils/errors';
import type { LocalList } from '../../utils/priceLists/localLists';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { ErrorNotice, Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

export function ShareCard({ list, sharing }: { list: LocalList; sharing: PriceLists['sharing'] }) {
  const { shareUrl } = list;
  return (
    <Card gap={8}>
      <SwitchRow
        label="Share by link"
        caption="Shows your prices, never your markdown"
        isOn={shareUrl !== null}
        isDisabled={sharing.isPending}
        onChange={(isShared) => sharing.mutate({ listId: list.id, isShared })}
      />
      {sharing.error instanceof ConnectionError ? (
        <Notice
          isWarning
          message="Sharing and unsharing need a connection. Try again when you're back online."
        />
      ) : (
        <ErrorNotice error={sharing.error} />
      )}
      {shareUrl !== null && <ShareLink key={shareUrl} url={shareUrl} />}
    </Card>
  );
}

function ShareLink({ url }: { url: string }) {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <>
      <Text size="caption" font="mono" selectable testID="share-url">
        {url}
      </Text>
      <Row wrap>
        <Button
          fill
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? 'Copied' : 'Copy link'}
          onPress={() => setStringAsync(url).then(setIsCopied)}
        />
        {Platform.OS !== 'web' && (
          <Button
            fill
            icon="share"
            label="Send link"
            onPress={() => Share.share({ message: url })}
          />
        )}
      </Row>
    </>
  );
}
