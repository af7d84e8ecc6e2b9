import type { Household } from '../services/api/types';
import { useKitchenStore } from './useKitchenStore';

/** Returns null until this device has received the household's data once. */
export function useHousehold(): Household | null {
  return useKitchenStore((state) => state.snapshot?.household ?? null);
}

/** Returns null for a user who has left the household or deleted their account. */
export function useMemberName(userId: string | null): string | null {
  return useKitchenStore(
    (state) => state.snapshot?.household.members.find(({ id }) => id === userId)?.displayName ?? null,
  );
}

/** Returns the member's index in the order of joining, or -1 if the household does not list the user. */
export function useMemberIndex(userId: string): number {
  return useKitchenStore(
    (state) => state.snapshot?.household.members.findIndex(({ id }) => id === userId) ?? -1,
  );
}
