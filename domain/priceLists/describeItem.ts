import type { DecimalString } from '../decimal';
import { formatMoney } from '../format';

interface ItemPrice {
  isWithdrawn: boolean;
  quantity: number;
  unitPrice: DecimalString | null;
  total: DecimalString | null;
}

export function formatTotal(total: DecimalString | null, currency: string): string {
  return total === null ? 'No price' : formatMoney(total, currency);
}

/** The wording of an item's price in the editor, the shared viewer and the shared page. */
export function describeItemPrice(item: ItemPrice, currency: string) {
  return {
    total: item.isWithdrawn ? 'Withdrawn' : formatTotal(item.total, currency),
    breakdown:
      item.unitPrice === null
        ? `Quantity ${item.quantity}`
        : `${item.quantity} × ${formatMoney(item.unitPrice, currency)}`,
  };
}
