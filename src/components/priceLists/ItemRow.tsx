import type { SharedList } from '@troyline/domain/api/sharing';
import { describeItemPrice } from '@troyline/domain/priceLists/describeItem';
import { ListRow } from '../ui/ListRow';

interface ItemRowProps {
  item: SharedList['items'][number];
  currency: string;
  /** Only the owner sees the markdown. */
  markdownPct?: string;
  onPress?: () => void;
}

export function ItemRow({ item, currency, markdownPct = '0', onPress }: ItemRowProps) {
  const { total, breakdown } = describeItemPrice(item, currency);
  return (
    <ListRow
      title={item.code}
      titleProps={{ font: 'monoBold' }}
      caption={markdownPct === '0' ? item.vehicle : `${markdownPct}% markdown`}
      value={total}
      valueCaption={breakdown}
      onPress={onPress}
      testID="list-item"
    />
  );
}
