import type { BuyerSummary } from '@troyline/domain/api/buyers';
import { formatRounded } from '@troyline/domain/format';
import { ListRow } from '../ui/ListRow';

interface BuyerRowProps {
  buyer: BuyerSummary;
  /** What this buyer pays for the catalyst on the screen. */
  offer?: string;
  /** Fits the row on one line. */
  isCompact?: boolean;
  onPress: () => void;
}

function formatDistance(distanceKm: number): string {
  return distanceKm < 1 ? 'under 1 km' : `${formatRounded(String(distanceKm), 0)} km`;
}

export function BuyerRow({ buyer, offer, isCompact, onPress }: BuyerRowProps) {
  const distance = buyer.distanceKm === null ? undefined : formatDistance(buyer.distanceKm);
  const terms = [distance, `${buyer.discountPct}% below`].filter(Boolean).join(' · ');
  const rowProps = {
    title: buyer.companyName,
    titleProps: { font: 'bold', numberOfLines: isCompact ? 1 : 2 },
    onPress,
  } as const;

  if (offer) return <ListRow {...rowProps} caption={terms} value={offer} />;
  return (
    <ListRow
      {...rowProps}
      caption={isCompact ? undefined : distance}
      value={isCompact ? terms : `${buyer.discountPct}% below catalog`}
      valueProps={{ size: 'caption', font: 'regular' }}
    />
  );
}
