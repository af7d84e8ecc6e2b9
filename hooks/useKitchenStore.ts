import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { deferWhileBlurred } from '../stores/deferWhileBlurred';
import type { KitchenState } from '../stores/kitchen/kitchenStore';

/**
 * Re-renders only when the selected value changes. An unchanged row or collection keeps its identity.
 * A covered screen re-renders in idle time, so that it does not delay the tap that changed the value.
 */
export function useKitchenStore<Value>(selector: (state: KitchenState) => Value): Value {
  const { kitchenStore } = useHouseholdServices();
  // Undefined outside a screen.
  const navigation = useContext(NavigationContext);
  const store = useMemo(
    () => (navigation ? deferWhileBlurred(kitchenStore, navigation) : kitchenStore),
    [kitchenStore, navigation],
  );
  return useStore(store, selector);
}
