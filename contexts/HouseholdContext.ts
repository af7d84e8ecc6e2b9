import type { HouseholdServices } from '../services/householdServices';
import { createRequiredContext } from './createRequiredContext';

export const [HouseholdContext, useHouseholdServices] =
  createRequiredContext<HouseholdServices>('HouseholdContext');
