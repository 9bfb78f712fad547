import type { BuyerSummary } from '@troyline/domain/api/buyers';
import type { CatalystDetail } from '@troyline/domain/api/catalog';
import { formatMoney } from '@troyline/domain/format';
import { computeBuyerOffer } from '@troyline/domain/valuation';
import type { Resource } from '../../utils/resource';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { BuyerRow } from './BuyerRow';

interface RegionBuyersProps {
  resource: Resource<BuyerSummary[]>;
  /** Shows each buyer's offer for this catalyst. Without it the rows are compact. */
  catalyst?: CatalystDetail;
  onOpenBuyer: (id: string) => void;
  onSeeAll: () => void;
}

function formatOffer(catalyst: CatalystDetail, buyer: BuyerSummary): string | undefined {
  const offer = computeBuyerOffer(catalyst, buyer.discountPct);
  return offer === null ? undefined : formatMoney(offer, catalyst.prices.currency);
}

export function RegionBuyers({ resource, catalyst, onOpenBuyer, onSeeAll }: RegionBuyersProps) {
  const { value: buyers, outdatedReason } = resource;
  // The screen's own notice already explains a failed connection.
  if (!buyers && outdatedReason) return null;

  function renderBuyers() {
    if (!buyers) return <Skeleton heights={[91]} />;
    if (buyers.length === 0) {
      return (
        <Text size="caption" color="muted">
          No buyers are listed here yet.
        </Text>
      );
    }
    return (
      <CardList>
        {buyers.map((buyer) => (
          <BuyerRow
            key={buyer.id}
            buyer={buyer}
            offer={catalyst && formatOffer(catalyst, buyer)}
            isCompact={!catalyst}
            onPress={() => onOpenBuyer(buyer.id)}
          />
        ))}
      </CardList>
    );
  }

  return (
    <>
      <SectionHeader title="Buyers in your region">
        {buyers?.length !== 0 && <Button variant="link" label="See all" onPress={onSeeAll} />}
      </SectionHeader>
      {renderBuyers()}
    </>
  );
}
