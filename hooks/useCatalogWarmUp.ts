import { useEffect } from 'react';
import { categorizeItem, parseItemText, suggestFoods } from '../domain';
import { runWhenIdle } from '../services/runWhenIdle';

/** Each of these builds an index on its first call. The name is not in the catalog, so no lookup ends early. */
const WARM_UP_TASKS = [() => suggestFoods('x', 1), () => categorizeItem('x'), () => parseItemText('1 kg x')];

/** Builds the catalog's lazy indexes in idle time, instead of during the first keystroke in a name field. */
export function useCatalogWarmUp(): void {
  useEffect(() => runWhenIdle(WARM_UP_TASKS), []);
}
