import { v4 as createUuid } from 'uuid';
import { COLLECTION_NAMES, LIMITS, type Kitchen, type KitchenChanges, type Mutation } from '../../domain';
import { describeMutation } from './describeMutation';
import type { QueuedMutation } from './types';

/** Returns queue entries for `mutation`: several if it exceeds the API's operation limit. */
export function createQueueEntries(
  mutation: Mutation,
  kitchen: Kitchen,
  createdAt: number,
): QueuedMutation[] {
  const chunkSize = LIMITS.operationsPerMutation;
  return Array.from({ length: Math.ceil(mutation.operations.length / chunkSize) }, (_, index) => {
    const operations = mutation.operations.slice(index * chunkSize, (index + 1) * chunkSize);
    const chunk = { ...mutation, operations } as Mutation;
    const label = describeMutation(chunk, kitchen);
    return { mutationId: createUuid(), mutation: chunk, createdAt, label, wasSent: false, revision: null };
  });
}

/**
 * Folds an update or a delete of one item into that item's unsent create. Without this, the create could
 * merge into another member's item on the server, and the edit would then overwrite or delete that item.
 * Returns null if `mutation` cannot be folded.
 */
export function foldIntoUnsentCreate(
  queue: QueuedMutation[],
  mutation: Mutation,
  kitchen: Kitchen,
): QueuedMutation[] | null {
  if (mutation.collection !== 'pantry' && mutation.collection !== 'list') return null;
  const [edit, ...otherOperations] = mutation.operations;
  if (otherOperations.length > 0 || (edit?.type !== 'update' && edit?.type !== 'delete')) return null;
  // A later version means that another queued operation depends on the created item.
  if (kitchen[mutation.collection].get(edit.id)?.version !== 1) return null;
  // Only an update of a list item records a category correction.
  if (mutation.collection === 'list' && edit.type === 'update' && edit.fields.category) return null;

  const isCreateOfItem = (operation: { type: string; id: string }) =>
    operation.type === 'create' && operation.id === edit.id;
  const target = queue.find(
    (entry) =>
      !entry.wasSent &&
      entry.mutation.collection === mutation.collection &&
      entry.mutation.operations.some(isCreateOfItem),
  );
  // A deletion and its Undo also leave version 1, and the Undo would overwrite the folded edit.
  if (!target || hasOperationOn(queue.slice(queue.indexOf(target) + 1), new Set([edit.id]))) return null;

  const operations = target.mutation.operations.flatMap<object>((operation) => {
    if (!isCreateOfItem(operation) || !('fields' in operation)) return [operation];
    return edit.type === 'delete' ? [] : [{ ...operation, fields: { ...operation.fields, ...edit.fields } }];
  });
  const folded = { ...target, mutation: { ...target.mutation, operations } as Mutation };
  return queue.flatMap((entry) => (entry !== target ? [entry] : operations.length > 0 ? [folded] : []));
}

/**
 * Returns `queue` without `entries`, which made `changes`. Returns null if one of them has been sent, or if a
 * later operation addresses a changed row.
 */
export function withdrawUnsentEntries(
  queue: QueuedMutation[],
  entries: QueuedMutation[],
  changes: KitchenChanges,
): QueuedMutation[] | null {
  const startIndex = queue.findIndex((entry) => entry === entries[0]);
  // Sending or folding replaces an entry, so identity also proves that it is unsent and unchanged.
  if (startIndex === -1 || entries.some((entry, index) => queue[startIndex + index] !== entry)) return null;

  const changedRows = [
    ...COLLECTION_NAMES.flatMap<{ id: string }>((name) => changes[name]),
    ...changes.deletions,
  ];
  const laterEntries = queue.slice(startIndex + entries.length);
  if (hasOperationOn(laterEntries, new Set(changedRows.map(({ id }) => id)))) return null;
  return [...queue.slice(0, startIndex), ...laterEntries];
}

function hasOperationOn(entries: QueuedMutation[], rowIds: ReadonlySet<string>): boolean {
  return entries.some(({ mutation }) => mutation.operations.some(({ id }) => rowIds.has(id)));
}
