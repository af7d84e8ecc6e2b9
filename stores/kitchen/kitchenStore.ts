import { createStore, type StoreApi } from 'zustand';
import type { StorageAdapter } from '../../adapters/storage';
import {
  applyKitchenChanges,
  applyMutation,
  createKitchen,
  createUndoMutations,
  diffKitchens,
  guardUnconfirmedItems,
  type Kitchen,
  type Mutation,
  type OperationResult,
} from '../../domain';
import type { Changes } from '../../services/api/types';
import { applyQueue, createMutationContext } from './overlay';
import { createKitchenWriter, loadKitchenState } from './persistence';
import { createQueueEntries, foldIntoUnsentCreate, withdrawUnsentEntries } from './queue';
import type { PersistedKitchenState, QueuedMutation, Snapshot } from './types';

/** The predicted outcome of a mutation. */
export interface EnqueuedMutation {
  before: Kitchen;
  after: Kitchen;
  results: OperationResult[];
  /** Reverts the mutation's changes to the pantry, list and plan, and keeps later ones. Only the first call acts. */
  undo(): void;
}

export interface KitchenState extends PersistedKitchenState {
  /** The snapshot with the queue applied on top. Screens read only this. */
  kitchen: Kitchen;
  isOnline: boolean;
  /** True from a failed write to the device's storage until the next successful one. */
  isStorageFailing: boolean;
  /** Applies `mutation` at once and queues it. Throws `MutationRefusedError` if it breaks a rule. */
  enqueue(mutation: Mutation): EnqueuedMutation;
  dismissRefusal(mutationId: string): void;

  // The sync loop calls the remaining actions.
  markSent(mutationId: string): void;
  acknowledge(mutationId: string, revision: number): void;
  refuse(entry: QueuedMutation, code: string): void;
  receiveChanges(changes: Changes): void;
}

export type KitchenStore = StoreApi<KitchenState>;

export function countWaitingMutations({ queue }: KitchenState): number {
  return queue.filter((entry) => entry.revision === null).length;
}

export function createKitchenStore(storage: StorageAdapter, userId: string): KitchenStore {
  const stored = loadKitchenState(storage);

  const store = createStore<KitchenState>()((set, get) => {
    const withOverlay = (snapshot: Snapshot | null, queue: QueuedMutation[]) => ({
      snapshot,
      queue,
      kitchen: applyQueue(snapshot, queue, userId),
    });
    const updateEntry = (mutationId: string, fields: Partial<QueuedMutation>) =>
      get().queue.map((entry) => (entry.mutationId === mutationId ? { ...entry, ...fields } : entry));
    const withoutEntry = (mutationId: string) =>
      get().queue.filter((entry) => entry.mutationId !== mutationId);

    return {
      ...withOverlay(stored.snapshot, stored.queue),
      refusals: stored.refusals,
      isOnline: true,
      isStorageFailing: false,

      enqueue(requestedMutation) {
        const { snapshot, queue, kitchen: before } = get();
        const mutation = guardUnconfirmedItems(requestedMutation, before, snapshot?.kitchen);
        const createdAt = Date.now();
        const context = createMutationContext(snapshot, userId, createdAt);
        const { kitchen: after, results } = applyMutation(before, mutation, context);

        const foldedQueue = foldIntoUnsentCreate(queue, requestedMutation, before);
        const entries = createQueueEntries(mutation, before, createdAt);
        set(
          foldedQueue
            ? withOverlay(snapshot, foldedQueue)
            : { queue: [...queue, ...entries], kitchen: after },
        );

        let isUndone = false;
        function undo() {
          if (isUndone) return;
          isUndone = true;
          const remainingQueue = withdrawUnsentEntries(get().queue, entries, diffKitchens(before, after));
          if (remainingQueue) set(withOverlay(get().snapshot, remainingQueue));
          else createUndoMutations(entries, { before, after }).forEach(get().enqueue);
        }
        return { before, after, results, undo };
      },

      dismissRefusal(mutationId) {
        set({ refusals: get().refusals.filter((refusal) => refusal.mutationId !== mutationId) });
      },

      markSent(mutationId) {
        set({ queue: updateEntry(mutationId, { wasSent: true }) });
      },

      acknowledge(mutationId, revision) {
        const { snapshot } = get();
        if (snapshot && snapshot.revision >= revision) set(withOverlay(snapshot, withoutEntry(mutationId)));
        else set({ queue: updateEntry(mutationId, { revision }) });
      },

      refuse({ mutationId, label }, code) {
        const { snapshot, refusals } = get();
        set({
          ...withOverlay(snapshot, withoutEntry(mutationId)),
          refusals: [...refusals, { mutationId, label, code }],
        });
      },

      receiveChanges(changes) {
        const { snapshot, queue } = get();
        const { revision, household } = changes;
        if (!household) return;

        const base = changes.isFullSnapshot ? null : snapshot;
        const nextSnapshot = {
          revision,
          household,
          lastMutationId: changes.appliedMutationIds[0] ?? base?.lastMutationId,
          kitchen: applyKitchenChanges(base?.kitchen ?? createKitchen(), changes),
        };
        const remainingQueue = queue
          // A server restored from a backup has lost what it acknowledged, and sending it again is idempotent.
          .map((entry) => (changes.isFullSnapshot && snapshot ? { ...entry, revision: null } : entry))
          .filter((entry) => entry.revision === null || entry.revision > revision)
          // The id of a mutation whose response was lost arrives here, together with its rows.
          .filter((entry) => !changes.appliedMutationIds.includes(entry.mutationId));
        set(withOverlay(nextSnapshot, remainingQueue));
      },
    };
  });

  const writeState = createKitchenWriter(storage, stored);
  store.subscribe((state, previous) => {
    const { snapshot, queue, refusals } = state;
    if (snapshot === previous.snapshot && queue === previous.queue && refusals === previous.refusals) return;
    const isStorageFailing = !writeState(state);
    if (isStorageFailing !== state.isStorageFailing) store.setState({ isStorageFailing });
  });
  return store;
}
