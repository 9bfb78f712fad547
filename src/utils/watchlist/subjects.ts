import type { CatalystRecord } from '@troyline/domain/api/catalog';
import type { Asset } from '@troyline/domain/history';
import type { ItemInputs } from '@troyline/domain/priceLists/totals';
import sumBy from 'lodash/sumBy';
import type { ViewerMarket } from '../viewerMarket';

type ListItem = ItemInputs & { catalystId: string };

interface CatalystSubject {
  kind: 'catalyst';
  id: string;
  label: string;
  /** `undefined` while the phone lacks it. */
  catalyst: CatalystRecord | undefined;
}

export interface ListSubject {
  kind: 'priceList';
  id: string;
  label: string;
  items: ListItem[];
}

/** What can be watched and charted. */
export type Subject = CatalystSubject | ListSubject;

export function toCatalystSubject(catalyst: CatalystRecord): Subject {
  return { kind: 'catalyst', id: catalyst.id, label: catalyst.code, catalyst };
}

export function toListSubject(list: { id: string; title: string; items: ListItem[] }): ListSubject {
  return { kind: 'priceList', id: list.id, label: list.title, items: list.items };
}

/** `undefined` for a catalyst that is withdrawn, or that the phone lacks. */
export function findAsset(subject: Subject, viewerMarket: ViewerMarket): Asset | undefined {
  if (subject.kind === 'priceList') return viewerMarket.getListAsset(subject.items);
  const { catalyst } = subject;
  return catalyst && !catalyst.isWithdrawn ? viewerMarket.getCatalystAsset(catalyst) : undefined;
}

/** Seven hex digits times 500 items of 9,999 units stay within the exact integers. */
const CHECKSUM_ID_LENGTH = 7;

/** Changes with a list's catalysts and quantities, and not with their order or markdowns. */
export function computeItemsChecksum(subject: Subject): number {
  if (subject.kind === 'catalyst') return 0;
  return sumBy(
    subject.items,
    ({ catalystId, quantity }) => quantity * parseInt(catalystId.slice(-CHECKSUM_ID_LENGTH), 16),
  );
}
