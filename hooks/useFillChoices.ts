import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import type { FillChoices } from '../domain';

export function useFillChoices() {
  const { fillChoicesStore } = useHouseholdServices();
  const changeChoices = (changes: Partial<FillChoices>) => fillChoicesStore.setState(changes);
  return { choices: useStore(fillChoicesStore), changeChoices };
}
