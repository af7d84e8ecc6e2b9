import { onlineManager } from '@tanstack/react-query';
import type { StorageAdapter } from '../adapters/storage';
import { createCookingStore } from '../stores/cookingStore';
import { createFillChoicesStore } from '../stores/fillChoicesStore';
import { createKitchenStore } from '../stores/kitchen/kitchenStore';
import { createProfileStore } from '../stores/profileStore';
import { createReceiptCorrectionStore } from '../stores/receiptCorrectionStore';
import { createRecipeDraftStore } from '../stores/recipeDraftStore';
import { createReminderStore } from '../stores/reminderStore';
import { showToast } from '../stores/toastStore';
import type { AppServices } from './appServices';
import { catchWriteErrors, createScopedStorage, getHouseholdKeyPrefix } from './storage';
import { SyncLoop } from './sync/syncLoop';

export type HouseholdServices = ReturnType<typeof createHouseholdServices>;

/** Creates the stores of one user in one household. Signing out or leaving clears what they persist. */
export function createHouseholdServices(
  { api, sessionStore, fetchUser }: AppServices,
  deviceStorage: StorageAdapter,
  { userId, householdId }: { userId: string; householdId: string },
) {
  const storage = createScopedStorage(deviceStorage, getHouseholdKeyPrefix(userId, householdId), () => {
    const { user } = sessionStore.getState();
    return user?.id === userId && user.householdId === householdId;
  });

  const kitchenStore = createKitchenStore(storage, userId);
  kitchenStore.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));

  // These stores write their whole state on every change, so the next one makes up for a failed write.
  const reportingStorage = catchWriteErrors(storage, () => kitchenStore.setState({ isStorageFailing: true }));

  const syncLoop = new SyncLoop({
    api,
    store: kitchenStore,
    householdId,
    onConflict: ({ label, changedBy }) => showToast({ message: `${label} was also changed by ${changedBy}` }),
    onHouseholdLost() {
      const { user, setUser, refreshUser } = sessionStore.getState();
      if (user?.householdId !== householdId) return;
      setUser({ ...user, householdId: null });
      showToast({ message: "You're no longer in that household" });
      // The user may have joined another household on another device.
      void refreshUser(fetchUser);
    },
  });

  return {
    kitchenStore,
    syncLoop,
    fillChoicesStore: createFillChoicesStore(reportingStorage),
    profileStore: createProfileStore(reportingStorage),
    reminderStore: createReminderStore(reportingStorage),
    receiptCorrectionStore: createReceiptCorrectionStore(reportingStorage),
    recipeDraftStore: createRecipeDraftStore(reportingStorage),
    cookingStore: createCookingStore(reportingStorage),
  };
}
