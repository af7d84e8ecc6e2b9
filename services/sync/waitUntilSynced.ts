import type { KitchenStore } from '../../stores/kitchen/kitchenStore';
import { ApiError, UNREACHABLE_CODE } from '../api/errors';

const TIMEOUT_MS = 15_000;

/** Resolves once no mutation is queued. Rejects as an unreachable API if the device is offline or it times out. */
export function waitUntilSynced(kitchenStore: KitchenStore): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(settle, TIMEOUT_MS);
    const unsubscribe = kitchenStore.subscribe(checkQueue);
    checkQueue();

    function checkQueue() {
      const { queue, isOnline } = kitchenStore.getState();
      if (queue.length === 0 || !isOnline) settle();
    }

    function settle() {
      clearTimeout(timer);
      unsubscribe();
      const queuedCount = kitchenStore.getState().queue.length;
      if (queuedCount === 0) resolve();
      else reject(new ApiError(0, UNREACHABLE_CODE, `${queuedCount} mutations are still queued`));
    }
  });
}
