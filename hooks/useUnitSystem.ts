import { useAdapters } from '../contexts/AdaptersContext';
import type { UnitSystem } from '../domain';
import { useSession } from './useSession';

const US_CUSTOMARY_REGIONS = ['US', 'LR', 'MM'];

/** Returns the user's choice of units, or else the convention of the device's region. */
export function useUnitSystem(): UnitSystem {
  const { system } = useAdapters();
  const chosenSystem = useSession((session) => session.user?.unitSystem);
  return chosenSystem ?? (US_CUSTOMARY_REGIONS.includes(system.getRegion()) ? 'us' : 'metric');
}
