import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import type { KitchenState } from '../stores/kitchen/kitchenStore';

/** Re-renders only when the selected value changes. An unchanged row or collection keeps its identity. */
export function useKitchenStore<Value>(selector: (state: KitchenState) => Value): Value {
  return useStore(useHouseholdServices().kitchenStore, selector);
}
