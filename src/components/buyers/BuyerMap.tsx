import type { BuyerSummary } from '@troyline/domain/api/buyers';
import { useState } from 'react';
import { ListBody } from '../ui/Body';
import { Sheet } from '../ui/Sheet';
import { BuyerRow } from './BuyerRow';
import { PinMap } from './PinMap';

interface BuyerMapProps {
  buyers: BuyerSummary[];
  region: string;
  onOpenBuyer: (id: string) => void;
}

/** Buyers that no zoom of the map separates are chosen from a list. */
export function BuyerMap({ buyers, region, onOpenBuyer }: BuyerMapProps) {
  const [groupIds, setGroupIds] = useState<string[] | null>(null);
  const pins = buyers.map(({ id, lat, lng, companyName }) => ({
    id,
    lat,
    lng,
    label: companyName,
  }));

  function chooseBuyer(id: string): void {
    setGroupIds(null);
    onOpenBuyer(id);
  }

  return (
    <>
      <PinMap pins={pins} region={region} onPinPress={onOpenBuyer} onGroupPress={setGroupIds} />
      {groupIds && (
        <Sheet title="Buyers at this spot" onClose={() => setGroupIds(null)}>
          <ListBody
            sections={[{ key: 'buyers', data: buyers.filter(({ id }) => groupIds.includes(id)) }]}
            renderItem={(buyer) => <BuyerRow buyer={buyer} onPress={() => chooseBuyer(buyer.id)} />}
          />
        </Sheet>
      )}
    </>
  );
}
