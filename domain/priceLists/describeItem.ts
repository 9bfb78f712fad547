import type { DecimalString } from '../decimal';
import { formatMoney, formatPrice } from '../format';

interface ItemPrice {
  isWithdrawn: boolean;
  quantity: number;
  unitPrice: DecimalString | null;
  total: DecimalString | null;
}

function describeBreakdown({ quantity, unitPrice }: ItemPrice, currency: string) {
  if (quantity === 1) return undefined;
  if (unitPrice === null) return `Quantity ${quantity}`;
  return `${quantity} × ${formatMoney(unitPrice, currency)}`;
}

/** The wording of an item's price in the editor, the shared viewer and the shared page. */
export function describeItemPrice(item: ItemPrice, currency: string) {
  return {
    total: item.isWithdrawn ? 'Withdrawn' : formatPrice(item.total, currency),
    breakdown: describeBreakdown(item, currency),
  };
}
