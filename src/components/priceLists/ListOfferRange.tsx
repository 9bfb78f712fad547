import { formatOfferRange } from '@troyline/domain/format';
import {
  computeListOfferRange,
  removeMarkdowns,
  type ItemInputs,
} from '@troyline/domain/priceLists/totals';
import { useMarket } from '../../context/market';
import { Text } from '../ui/Text';

export function ListOfferRange({ items }: { items: ItemInputs[] }) {
  const viewerMarket = useMarket().value;
  if (!viewerMarket) return null;
  const prices = viewerMarket.market.current;
  const range = computeListOfferRange(viewerMarket.getListAsset(removeMarkdowns(items)), prices);
  if (!range) return null;

  return (
    <>
      <Text size="caption">Buyers offer {formatOfferRange(range, prices.currency)}</Text>
      {items.some(({ markdownPct }) => markdownPct !== '0') && (
        <Text size="caption" color="muted">
          From the catalog value, before your markdowns
        </Text>
      )}
    </>
  );
}
