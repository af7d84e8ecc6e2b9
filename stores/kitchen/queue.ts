import { v4 as createUuid } from 'uuid';
import { LIMITS, type Kitchen, type Mutation } from '../../domain';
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
  // Only an update records a category correction.
  if (edit.type === 'update' && edit.fields.category !== undefined) return null;

  const isCreateOfItem = (operation: { type: string; id: string }) =>
    operation.type === 'create' && operation.id === edit.id;
  const target = queue.find(
    (entry) =>
      !entry.wasSent &&
      entry.mutation.collection === mutation.collection &&
      entry.mutation.operations.some(isCreateOfItem),
  );
  if (!target) return null;

  const operations = target.mutation.operations.flatMap<object>((operation) => {
    if (!isCreateOfItem(operation) || !('fields' in operation)) return [operation];
    return edit.type === 'delete' ? [] : [{ ...operation, fields: { ...operation.fields, ...edit.fields } }];
  });
  const folded = { ...target, mutation: { ...target.mutation, operations } as Mutation };
  return queue.flatMap((entry) => (entry !== target ? [entry] : operations.length > 0 ? [folded] : []));
}

/** Removes `entries` if they are the end of the queue and unsent. Otherwise returns null. */
export function withdrawUnsentEntries(
  queue: QueuedMutation[],
  entries: QueuedMutation[],
): QueuedMutation[] | null {
  const startIndex = queue.length - entries.length;
  // Sending or folding replaces an entry, so identity also proves that it is unsent and unchanged.
  const isQueueEnd =
    entries.length > 0 && entries.every((entry, index) => queue[startIndex + index] === entry);
  return isQueueEnd ? queue.slice(0, startIndex) : null;
}
