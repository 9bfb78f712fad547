import { formatMoney, formatNumber } from '@troyline/domain/format';
import type { Change } from '@troyline/domain/money';

const ARROWS = { up: '▲\u00a0', down: '▼\u00a0', flat: '' };

function formatSize({ amount, percent }: Change, currency?: string): string {
  const percentText = percent === null ? null : `${formatNumber(percent.replace('-', ''))}%`;
  if (!currency) return percentText ?? (amount === '0.00' ? '0.00%' : 'from 0');
  const amountText = formatMoney(amount.replace('-', ''), currency);
  return percentText ? `${amountText} (${percentText})` : amountText;
}

/** `▼ 1.12%`, or with a currency `▼ R 245.42 (7.43%)`. */
export function formatChange(change: Change, currency?: string): string {
  return ARROWS[change.direction] + formatSize(change, currency);
}

export function formatChangeLabel(change: Change, currency?: string): string {
  if (change.direction === 'flat') return 'unchanged';
  return `${change.direction} ${formatSize(change, currency)}`;
}
