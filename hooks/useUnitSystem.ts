import { useStore } from 'zustand';
import { useAdapters } from '../contexts/AdaptersContext';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import type { UnitSystem } from '../domain';
import { useSession } from './useSession';

const US_CUSTOMARY_REGIONS = ['US', 'LR', 'MM'];

/** Returns the user's choice of units, or else the convention of the device's region. */
export function useUnitSystem(): UnitSystem {
  const { system } = useAdapters();
  const unsentSystem = useStore(useHouseholdServices().profileStore, (state) => state.unsentUnitSystem);
  const savedSystem = useSession((session) => session.user?.unitSystem);
  return unsentSystem ?? savedSystem ?? (US_CUSTOMARY_REGIONS.includes(system.getRegion()) ? 'us' : 'metric');
}
