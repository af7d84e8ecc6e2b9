import type { Adapters } from '../adapters';
import { createRequiredContext } from './createRequiredContext';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
