import { NIL as NIL_UUID } from 'uuid';
import type { QueuedMutation, Snapshot } from '../../stores/kitchen/types';
import { createTimedFetch, readData, type ApiClient } from '../api/client';
import type { Changes, ResponseBody } from '../api/types';

export type MutationResponse = ResponseBody<'/list', 'put'>;

const LONG_POLL_WAIT_MS = 3000;
const FULL_SNAPSHOT_TIMEOUT_MS = 60_000;

interface ChangesRequest {
  householdId: string;
  snapshot: Snapshot | null;
  shouldWait: boolean;
  signal: AbortSignal;
}

export function fetchChanges(
  api: ApiClient,
  { householdId, snapshot, shouldWait, signal }: ChangesRequest,
): Promise<Changes> {
  const query = {
    householdId,
    since: snapshot?.revision ?? 0,
    lastMutationId: snapshot?.lastMutationId ?? NIL_UUID,
    waitMs: shouldWait ? LONG_POLL_WAIT_MS : 0,
  };
  const timeout = snapshot ? {} : { fetch: createTimedFetch(FULL_SNAPSHOT_TIMEOUT_MS) };
  return readData(api.GET('/changes', { params: { query }, signal, ...timeout }));
}

/** `householdId` makes the server refuse the mutation if the user has since joined another household. */
export function sendMutation(
  api: ApiClient,
  householdId: string,
  { mutationId, mutation: { collection, operations } }: QueuedMutation,
): Promise<MutationResponse> {
  const envelope = { mutationId, householdId };
  switch (collection) {
    case 'pantry':
      return readData(api.PUT('/pantry', { body: { ...envelope, operations } }));
    case 'list':
      return readData(api.PUT('/list', { body: { ...envelope, operations } }));
    case 'plan':
      return readData(api.PUT('/plan', { body: { ...envelope, operations } }));
    case 'savedRecipes':
      return readData(api.PUT('/saved-recipes', { body: { ...envelope, operations } }));
    case 'ownRecipes':
      return readData(api.PUT('/own-recipes', { body: { ...envelope, operations } }));
    case 'settings':
      return readData(api.PUT('/settings', { body: { ...envelope, operations } }));
    case 'recipePhotos': {
      // Uploading a photo creates its row on the server, so a device queues only deletions.
      const deletions = operations.filter((operation) => operation.type === 'delete');
      return readData(api.PUT('/recipe-photos', { body: { ...envelope, operations: deletions } }));
    }
  }
}
