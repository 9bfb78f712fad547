import { useMutation } from '@tanstack/react-query';
import { getRegionName } from '@troyline/domain/regions';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Platform, Share } from 'react-native';
import { useMarket } from '../../context/market';
import { usePreferences } from '../../context/preferences';
import type { PriceLists } from '../../hooks/usePriceLists';
import { ConnectionError } from '../../utils/errors';
import type { LocalList } from '../../utils/priceLists/localLists';
import { Body } from '../ui/Body';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

interface ShareSheetProps {
  list: LocalList;
  priceLists: PriceLists;
  onClose: () => void;
}

/** Like the phone, a link falls back to US dollars if the user's currency has no recent rate. */
function useLinkPricingText(): string {
  const { region, currency } = usePreferences().pricing;
  const viewerMarket = useMarket().value;
  const hasMarket = viewerMarket?.pricing.currency === currency;
  return `${hasMarket ? viewerMarket.market.current.currency : currency}, for ${getRegionName(region)}`;
}

export function ShareSheet({
  list: { id, title, shareUrl },
  priceLists,
  onClose,
}: ShareSheetProps) {
  const pricingText = useLinkPricingText();
  const sharing = useMutation({
    mutationFn: (shouldShare: boolean) =>
      shouldShare ? priceLists.shareList(id) : priceLists.unshareList(id),
    // The request may have taken effect although its response was lost.
    onError: () => void priceLists.refresh(),
  });
  const isShared = shareUrl !== null;

  return (
    <Sheet title={`Share “${title}”`} onClose={onClose}>
      <Body>
        <Card gap={8}>
          <SwitchRow
            label="Share by link"
            caption={`Live prices in ${pricingText}`}
            isOn={isShared}
            isDisabled={sharing.isPending}
            onChange={sharing.mutate}
          />
          <SharingNotice
            isOffline={priceLists.outdatedReason === 'offline'}
            error={sharing.variables === isShared ? null : sharing.error}
          />
          {isShared && <ShareLink key={shareUrl} url={shareUrl} />}
        </Card>
        <Text size="caption" color="muted">
          Anyone with the link sees the codes, the quantities and your prices after markdown. They
          can work out your markdown by comparing those prices with the catalog.
        </Text>
      </Body>
    </Sheet>
  );
}

function SharingNotice({ isOffline, error }: { isOffline: boolean; error: Error | null }) {
  if (isOffline) return <Notice isWarning message="Sharing and unsharing need a connection." />;
  if (error instanceof ConnectionError) {
    return <Notice message="That didn't go through. Try the switch again." />;
  }
  return <ErrorNotice error={error} />;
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
