import type { Day } from '@troyline/domain/days';
import { formatMoney } from '@troyline/domain/format';
import type { Change } from '@troyline/domain/money';
import { describeVehicle } from '@troyline/domain/search/vehicleWords';
import type { Pass, Target } from '@troyline/domain/target';
import { formatCount } from '@troyline/domain/text';
import sumBy from 'lodash/sumBy';
import { formatRecentDay } from '../dates';
import type { Subject } from './subjects';
import type { PaidStatus, TargetStatus } from './watchStatus';

function formatDistance({ amount }: Change, currency: string): string {
  return formatMoney(amount.replace('-', ''), currency);
}

export function describeSubject(subject: Subject): string {
  if (subject.kind === 'priceList')
    return formatCount(sumBy(subject.items, 'quantity'), 'converter');
  if (!subject.catalyst) return '';
  return subject.catalyst.isWithdrawn
    ? 'No longer in the catalog'
    : describeVehicle(subject.catalyst);
}

export function describeTargetDistance({ target, distance }: TargetStatus): string {
  if (!distance) return `Target ${formatMoney(target.amount, target.currency)}`;
  const amount = formatDistance(distance, target.currency);
  return target.direction === 'up' ? `${amount} to target` : `${amount} down to target`;
}

/** One line, for a row. */
export function describeTargetStatus(status: TargetStatus, today: Day): string {
  if (status.isReached) return '✓ Target reached';
  if (status.pass) return `✓ Passed target on ${formatRecentDay(status.pass.firstDay, today)}`;
  return describeTargetDistance(status);
}

export function describeFurthestClose(
  { furthest, currency }: Pass,
  { direction }: Target,
  today: Day,
): string {
  const label = direction === 'up' ? 'Highest' : 'Lowest';
  return `${label} close since: ${formatMoney(furthest.value, currency)} on ${formatRecentDay(furthest.day, today)}`;
}

export function describePaidStatus({ paid, change, haveItemsChanged }: PaidStatus): string {
  if (haveItemsChanged) return 'The items changed. Check what you paid.';
  if (!change) return `Paid ${formatMoney(paid.amount, paid.currency)}`;
  if (change.direction === 'flat') return 'The same as you paid';
  const side = change.direction === 'up' ? 'above' : 'below';
  return `${formatDistance(change, paid.currency)} ${side} what you paid`;
}
