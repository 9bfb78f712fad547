import type { BuyerProfileInput } from '@troyline/domain/api/buyers';
import { formatPhone } from '@troyline/domain/phone';
import { getRegionName } from '@troyline/domain/regions';
import { openURL } from 'expo-linking';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { Column, Row } from '../ui/layout';
import { FactRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Logo } from './Logo';

/** What a buyer shows to sellers, in the app and in the preview of the public page. */
export function BuyerCard({ buyer }: { buyer: BuyerProfileInput }) {
  const { website, phone } = buyer;
  return (
    <>
      <Row gap={12}>
        <Logo logoId={buyer.logoId} />
        <Column fill>
          <Text size="title" font="bold">
            {buyer.companyName}
          </Text>
          <Text color="muted">Pays {buyer.discountPct}% below catalog value</Text>
        </Column>
      </Row>
      {buyer.description !== '' && <Text>{buyer.description}</Text>}
      <CardList>
        <FactRow label="Address" value={`${buyer.address}, ${getRegionName(buyer.regionCode)}`} />
        <FactRow label="Phone" value={formatPhone(phone)} />
      </CardList>
      <Row wrap>
        <Button fill icon="phone" label="Call" onPress={() => openURL(`tel:${phone}`)} />
        {website !== null && (
          <Button fill icon="globe" label="Website" onPress={() => openURL(website)} />
        )}
      </Row>
    </>
  );
}
