import type { BuyerProfileInput } from '@troyline/domain/api/buyerProfile';
import { formatPhone } from '@troyline/domain/phone';
import { getRegionName } from '@troyline/domain/regions';
import { openURL } from 'expo-linking';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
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
        <ListRow
          leading={<Icon name="map-pin" color="muted" />}
          title={`${buyer.address}, ${getRegionName(buyer.regionCode)}`}
        />
        <ListRow leading={<Icon name="phone" color="muted" />} title={formatPhone(phone)} />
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
