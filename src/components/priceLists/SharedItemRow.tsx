import type { SharedList } from '@troyline/domain/api/sharing';
import { describeItemPrice } from '@troyline/domain/priceLists/describeItem';
import { ListRow } from '../ui/ListRow';

interface SharedItemRowProps {
  item: SharedList['items'][number];
  currency: string;
}

export function SharedItemRow({ item, currency }: SharedItemRowProps) {
  const { total, breakdown } = describeItemPrice(item, currency);
  return (
    <ListRow
      title={item.code}
      titleProps={{ font: 'monoBold' }}
      caption={item.vehicle}
      value={total}
      valueCaption={breakdown}
      testID="list-item"
    />
  );
}
