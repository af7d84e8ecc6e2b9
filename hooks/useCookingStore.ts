import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import type { CookingState } from '../stores/cookingStore';

export function useCookingStore<Value>(selector: (state: CookingState) => Value): Value {
  return useStore(useHouseholdServices().cookingStore, selector);
}
