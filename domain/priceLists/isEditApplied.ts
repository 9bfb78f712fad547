import type { Edit } from '../api/listEdits';
import type { ListRecord } from './merge';
import type { ItemRecord } from './mergeItem';

/** False if a newer edit outranks `edit`. `list` and `items` are the records that it merged into. */
export function isEditApplied(edit: Edit, list: ListRecord, items: ItemRecord[]): boolean {
  switch (edit.type) {
    case 'createList':
      return true;
    case 'renameList':
      return list.title === edit.title;
    case 'deleteList':
      return list.isDeleted;
    case 'addUnit':
      return items.every(({ mergeState }) =>
        mergeState?.additions.some(({ id }) => id === edit.additionId),
      );
    case 'putItem':
      return items.every(
        ({ mergeState, markdownPct }) =>
          mergeState?.typedQuantity.value === edit.quantity &&
          (edit.markdownPct === undefined || edit.markdownPct === markdownPct),
      );
    case 'setMarkdown':
      return (
        items.some(({ quantity }) => quantity > 0) &&
        items.every(
          ({ quantity, markdownPct }) => quantity === 0 || markdownPct === edit.markdownPct,
        )
      );
    case 'deleteItem':
      return items.every(({ quantity }) => quantity === 0);
  }
}
