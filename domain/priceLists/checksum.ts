import type { Timestamp } from '../days';

/**
 * Shows whether a copy built from a list's changes equals the server's items. It does not if the
 * database was restored from a backup after the copy's cursor was issued.
 */
export function computeChecksum(items: { quantity: number; updatedAt: Timestamp }[]): number {
  return items.reduce((sum, item) => sum + item.quantity + Date.parse(item.updatedAt), 0);
}
