import {
  applyMutation,
  createKitchen,
  getCalendarDate,
  type Kitchen,
  type MutationContext,
} from '../../domain';
import type { QueuedMutation, Snapshot } from './types';

const EMPTY_KITCHEN = createKitchen();

export function createMutationContext(
  snapshot: Snapshot | null,
  userId: string,
  createdAt: number,
): MutationContext {
  return {
    userId,
    now: new Date(createdAt).toISOString(),
    today: getCalendarDate(createdAt, snapshot?.household.timeZone),
    memberNames: new Map(snapshot?.household.members.map(({ id, displayName }) => [id, displayName])),
    // Screens offer only recipes that exist, and the server checks the id.
    isLibraryRecipe: () => true,
  };
}

/** Returns what the device shows: the snapshot with every queued mutation applied on top. */
export function applyQueue(snapshot: Snapshot | null, queue: QueuedMutation[], userId: string): Kitchen {
  return queue.reduce((kitchen, { mutation, createdAt }) => {
    try {
      return applyMutation(kitchen, mutation, createMutationContext(snapshot, userId, createdAt)).kitchen;
    } catch {
      // A newer snapshot invalidated the mutation, or the storage corrupted it. The server decides either way.
      return kitchen;
    }
  }, snapshot?.kitchen ?? EMPTY_KITCHEN);
}
