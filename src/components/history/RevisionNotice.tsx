import type { Revision } from '@troyline/domain/api/catalog';
import { toDay } from '@troyline/domain/days';
import { formatMoney } from '@troyline/domain/format';
import { BASE_CURRENCY } from '@troyline/domain/market';
import { formatDay } from '../../utils/dates';
import { Notice } from '../ui/Notice';

export function RevisionNotice({ revision: { revisedAt, lastPublished } }: { revision: Revision }) {
  const sentences = [
    `The metal content was revised on ${formatDay(toDay(revisedAt), 'long')}, and every day shown uses the new figures.`,
  ];
  if (lastPublished) {
    const value = formatMoney(lastPublished.netUsd, BASE_CURRENCY);
    sentences.push(
      `The last value published before that was ${value}, on ${formatDay(lastPublished.day, 'long')}.`,
    );
  }
  return <Notice icon="edit-3" message={sentences.join(' ')} />;
}
