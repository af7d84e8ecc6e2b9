import { getDefaultServings } from '../domain';
import { useHousehold } from './useHousehold';

/** Returns the servings that a newly planned meal starts with. */
export function useDefaultServings(): number {
  return getDefaultServings(useHousehold()?.members.length ?? 1);
}
