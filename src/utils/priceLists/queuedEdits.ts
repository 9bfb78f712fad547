import { catalystRecordSchema } from '@troyline/domain/api/catalog';
import { z } from 'zod';

const listEditSchema = z.object({ listId: z.string(), updatedAt: z.string() });
const itemEditSchema = listEditSchema.extend({
  itemId: z.string(),
  catalystId: z.string(),
  catalyst: catalystRecordSchema,
  shownMarkdownPct: z.string().optional(),
});

/** An edit's request fields, and the `catalyst` or `code` with which the phone shows it. */
export const queuedEditSchema = z.discriminatedUnion('type', [
  listEditSchema.extend({ type: z.literal('createList'), title: z.string() }),
  listEditSchema.extend({ type: z.literal('renameList'), title: z.string() }),
  listEditSchema.extend({ type: z.literal('deleteList'), title: z.string() }),
  itemEditSchema.extend({ type: z.literal('addUnit'), additionId: z.string() }),
  itemEditSchema.extend({
    type: z.literal('putItem'),
    quantity: z.number(),
    markdownPct: z.string().optional(),
  }),
  listEditSchema.extend({
    type: z.literal('setMarkdown'),
    itemIds: z.array(z.string()),
    markdownPct: z.string(),
    /** Absent if the markdown is for all items. */
    code: z.string().optional(),
  }),
  listEditSchema.extend({ type: z.literal('deleteItem'), itemId: z.string(), code: z.string() }),
]);

export type QueuedEdit = z.infer<typeof queuedEditSchema>;

function listTargetIds(edit: QueuedEdit): string[] {
  if (edit.type === 'setMarkdown') return edit.itemIds;
  return ['itemId' in edit ? edit.itemId : edit.listId];
}

/**
 * Whether two edits must reach the server in the order in which they were made. Their times do not
 * always settle it: the server stamps the edits of a phone whose clock is ahead as they arrive.
 */
export function areEditsDependent(earlier: QueuedEdit, later: QueuedEdit): boolean {
  if (earlier.listId !== later.listId) return false;
  if (earlier.type === 'createList' || later.type === 'deleteList') return true;
  const earlierIds = new Set(listTargetIds(earlier));
  return listTargetIds(later).some((id) => earlierIds.has(id));
}

export function describeEdit(edit: QueuedEdit): string {
  switch (edit.type) {
    case 'createList':
      return `Creating “${edit.title}”`;
    case 'renameList':
      return `Renaming a list to “${edit.title}”`;
    case 'deleteList':
      return `Deleting “${edit.title}”`;
    case 'addUnit':
      return `Adding one ${edit.catalyst.code}`;
    case 'putItem':
      return `Saving ${edit.quantity} × ${edit.catalyst.code}`;
    case 'setMarkdown':
      return `Setting ${edit.markdownPct}% markdown on ${edit.code ?? 'all items'}`;
    case 'deleteItem':
      return `Removing ${edit.code}`;
  }
}
