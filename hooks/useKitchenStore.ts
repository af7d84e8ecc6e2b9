import { NavigationContext, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useContext } from 'react';
import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { deferWhileBlurred } from '../stores/deferWhileBlurred';
import type { KitchenState, KitchenStore } from '../stores/kitchen/kitchenStore';

// A screen belongs to one household, and so to one store.
const storesByScreen = new WeakMap<object, KitchenStore>();

function getScreenStore(kitchenStore: KitchenStore, navigation: NavigationProp<ParamListBase>): KitchenStore {
  const store = storesByScreen.get(navigation) ?? deferWhileBlurred(kitchenStore, navigation);
  storesByScreen.set(navigation, store);
  return store;
}

/**
 * Re-renders only when the selected value changes. An unchanged row or collection keeps its identity.
 * A covered screen re-renders in idle time, so that it does not delay the tap that changed the value.
 */
export function useKitchenStore<Value>(selector: (state: KitchenState) => Value): Value {
  const { kitchenStore } = useHouseholdServices();
  // Undefined outside a screen.
  const navigation = useContext(NavigationContext);
  return useStore(navigation ? getScreenStore(kitchenStore, navigation) : kitchenStore, selector);
}
