import type { DecimalString } from '../decimal';
import { formatMoney, formatPrice } from '../format';

interface ItemPrice {
  isWithdrawn: boolean;
  quantity: number;
  unitPrice: DecimalString | null;
  total: DecimalString | null;
}

/** The wording of an item's price in the editor, the shared viewer and the shared page. */
export function describeItemPrice(item: ItemPrice, currency: string) {
  return {
    total: item.isWithdrawn ? 'Withdrawn' : formatPrice(item.total, currency),
    breakdown:
      item.unitPrice === null
        ? `Quantity ${item.quantity}`
        : `${item.quantity} × ${formatMoney(item.unitPrice, currency)}`,
  };
}
