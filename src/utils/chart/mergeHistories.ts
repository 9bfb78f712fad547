import type { History } from '@troyline/domain/api/history';

/**
 * Adds the catalysts and lists of later replies to the first one. A reply for other days or in
 * another currency, such as an older saved copy, cannot share its axes and is left out.
 */
export function mergeHistories(replies: (History | undefined)[]): History | undefined {
  const [base, ...others] = replies.filter((reply) => reply !== undefined);
  if (!base) return undefined;
  const addedSeries = others
    .filter(({ days, currency }) => days[0] === base.days[0] && currency === base.currency)
    .flatMap(({ series }) => series.filter(({ kind }) => kind !== 'metal'));
  return { ...base, series: [...base.series, ...addedSeries] };
}
