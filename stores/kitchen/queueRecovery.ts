import { COLLECTION_NAMES } from '../../domain';
import type { QueuedMutation } from './types';

// These patterns rely on the key order of the stored JSON. Quotes in users' text are escaped, so it never matches.
const QUEUE_JSON = /"queue":(\[.*\]),"refusals":/s;
const ENTRY_START = /(?=\{"mutationId":")/;
const ENTRY_JSON = /^.*"revision":(?:null|\d+)\}/s;

export interface RecoveredQueue {
  queue: QueuedMutation[];
  /** False if an entry is, or may be, missing. */
  isComplete: boolean;
}

/** Returns the well-formed entries of `storedQueue`, or if that is no array, those that `storedText` still holds. */
export function recoverQueue(storedQueue: unknown, storedText: string): RecoveredQueue {
  const entries = Array.isArray(storedQueue) ? storedQueue : parseJson(QUEUE_JSON.exec(storedText)?.[1]);
  if (Array.isArray(entries)) {
    const queue = entries.filter(isQueuedMutation);
    return { queue, isComplete: queue.length === entries.length };
  }
  const fragments = storedText.split(ENTRY_START).map((text) => parseJson(ENTRY_JSON.exec(text)?.[0]));
  return { queue: fragments.filter(isQueuedMutation), isComplete: false };
}

function parseJson(text = ''): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Checks what the queue's own code reads. The server validates the operations. */
function isQueuedMutation(value: unknown): value is QueuedMutation {
  const { mutationId, mutation, createdAt, revision } = (value ?? {}) as Partial<QueuedMutation>;
  return (
    typeof mutationId === 'string' &&
    typeof createdAt === 'number' &&
    (revision === null || typeof revision === 'number') &&
    COLLECTION_NAMES.some((name) => name === mutation?.collection) &&
    Array.isArray(mutation?.operations) &&
    mutation.operations.every((operation) => typeof operation?.id === 'string')
  );
}
