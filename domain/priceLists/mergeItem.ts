/**
 * An item's fields merge separately. Its quantity is the latest typed number plus the units added
 * after that. A deletion clears both fields, and an item of quantity 0 is a tombstone. Until a
 * markdown is typed again, a restored item has the one that the restoring phone showed.
 */
import { MAX_QUANTITY } from '../api/fields';
import type { Edit } from '../api/listEdits';
import type { Timestamp } from '../days';
import type { DecimalString } from '../decimal';
import { mergeRegister, type Register } from './merge';

interface Addition {
  id: string;
  updatedAt: Timestamp;
}

export interface ItemMergeState {
  typedQuantity: Register<number>;
  /** Its value is `CLEARED_MARKDOWN` after a deletion. */
  markdownPct: Register<DecimalString>;
  shownMarkdownPct?: Register<DecimalString>;
  /** One for each unit added after `typedQuantity`, newest first. */
  additions: Addition[];
}

export interface ItemRecord {
  /** `null` in a tombstone. */
  catalystId: string | null;
  quantity: number;
  markdownPct: DecimalString;
  /** The latest edit to any field. */
  updatedAt: Timestamp;
  /** `null` means that `quantity` and `markdownPct` were both typed at `updatedAt`. */
  mergeState: ItemMergeState | null;
}

/** Sorts before every markdown, so that a deletion wins a tie. */
const CLEARED_MARKDOWN = '';

const DELETED_FIELDS = {
  catalystId: null,
  quantity: 0,
  markdownPct: CLEARED_MARKDOWN,
  shownMarkdownPct: '0',
};

/** Its `updatedAt` sorts before every timestamp. */
const UNKNOWN_ITEM: ItemRecord = { ...DELETED_FIELDS, updatedAt: '', mergeState: null };

function getMergeState({
  quantity,
  markdownPct,
  updatedAt,
  mergeState,
}: ItemRecord): ItemMergeState {
  return (
    mergeState ?? {
      typedQuantity: { value: quantity, updatedAt },
      markdownPct: { value: quantity > 0 ? markdownPct : CLEARED_MARKDOWN, updatedAt },
      additions: [],
    }
  );
}

/** A repeated id counts once, at its latest time. Only the newest `MAX_QUANTITY` can ever count. */
function insertAddition(additions: Addition[], addition: Addition): Addition[] {
  const repeated = additions.find(({ id }) => id === addition.id);
  if (repeated && repeated.updatedAt >= addition.updatedAt) return additions;
  return [addition, ...additions.filter((other) => other !== repeated)]
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .slice(0, MAX_QUANTITY);
}

export function mergeItem(stored: ItemRecord = UNKNOWN_ITEM, edit: Edit): ItemRecord {
  const { updatedAt } = edit;
  const fields = edit.type === 'deleteItem' ? DELETED_FIELDS : edit;
  const state = getMergeState(stored);
  let { typedQuantity, markdownPct, additions } = state;
  let shownMarkdownPct = state.shownMarkdownPct ?? { value: '0', updatedAt: '' };
  let { catalystId } = stored;

  if ('quantity' in fields) {
    const written = { value: fields.quantity, updatedAt };
    typedQuantity = mergeRegister(typedQuantity, written);
    if (typedQuantity === written && fields.catalystId) catalystId = fields.catalystId;
  }
  if ('markdownPct' in fields && fields.markdownPct !== undefined) {
    markdownPct = mergeRegister(markdownPct, { value: fields.markdownPct, updatedAt });
  }
  if ('shownMarkdownPct' in fields && fields.shownMarkdownPct !== undefined) {
    const written = { value: fields.shownMarkdownPct, updatedAt };
    shownMarkdownPct = mergeRegister(shownMarkdownPct, written);
  }
  if (edit.type === 'addUnit') {
    additions = insertAddition(additions, { id: edit.additionId, updatedAt });
    catalystId ??= edit.catalystId;
  }

  additions = additions.filter((addition) => addition.updatedAt > typedQuantity.updatedAt);
  const quantity = Math.min(typedQuantity.value + additions.length, MAX_QUANTITY);
  return {
    catalystId: quantity > 0 ? catalystId : null,
    quantity,
    markdownPct: (markdownPct.value === CLEARED_MARKDOWN ? shownMarkdownPct : markdownPct).value,
    updatedAt: updatedAt > stored.updatedAt ? updatedAt : stored.updatedAt,
    mergeState: { typedQuantity, markdownPct, shownMarkdownPct, additions },
  };
}
