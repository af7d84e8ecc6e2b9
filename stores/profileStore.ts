import type { StorageAdapter } from '../adapters/storage';
import type { UnitSystem } from '../domain';
import type { RequestBody } from '../services/api/types';
import { createPersistedStore } from './createPersistedStore';

export type Feedback = RequestBody<'/feedback', 'post'>;

/** What the user has chosen or written on the More tab that the server does not have yet. */
interface ProfileState {
  unsentUnitSystem: UnitSystem | null;
  feedbackDraft: Feedback;
}

export const EMPTY_FEEDBACK: Feedback = { category: 'idea', text: '' };

export function createProfileStore(storage: StorageAdapter) {
  return createPersistedStore<ProfileState>(storage, 'profile', () => ({
    unsentUnitSystem: null,
    feedbackDraft: EMPTY_FEEDBACK,
  }));
}
