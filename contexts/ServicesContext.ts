import type { AppServices } from '../services/appServices';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
