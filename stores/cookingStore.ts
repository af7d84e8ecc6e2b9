import type { StoreApi } from 'zustand';
import type { StorageAdapter } from '../adapters/storage';
import type { CookingTimer } from '../domain';
import { createPersistedStore } from './createPersistedStore';

/** The progress through one recipe on this device. Several recipes can be in progress at once. */
export interface CookingSession {
  recipeId: string;
  /** Kept so that a timer can name its recipe even after the recipe is deleted. */
  title: string;
  servings: number;
  planEntryId?: string;
  stepIndex: number;
  timers: CookingTimer[];
}

export interface CookingState {
  sessions: CookingSession[];
  /** Creates or replaces the session of `session.recipeId`. */
  saveSession(session: CookingSession): void;
  removeSession(recipeId: string): void;
  /** Creates or replaces `timer` in an existing session. */
  saveTimer(recipeId: string, timer: CookingTimer): void;
  removeTimer(recipeId: string, timerId: string): void;
}

export type CookingStore = StoreApi<CookingState>;

export function findSession({ sessions }: CookingState, recipeId: string): CookingSession | undefined {
  return sessions.find((session) => session.recipeId === recipeId);
}

function upsertElement<Element>(elements: Element[], element: Element, key: keyof Element): Element[] {
  return elements.some((existing) => existing[key] === element[key])
    ? elements.map((existing) => (existing[key] === element[key] ? element : existing))
    : [...elements, element];
}

export function createCookingStore(storage: StorageAdapter): CookingStore {
  return createPersistedStore<CookingState>(storage, 'cooking', (set, get) => {
    function updateTimers(recipeId: string, getTimers: (timers: CookingTimer[]) => CookingTimer[]) {
      const session = findSession(get(), recipeId);
      if (session) get().saveSession({ ...session, timers: getTimers(session.timers) });
    }

    return {
      sessions: [],
      saveSession: (session) => set({ sessions: upsertElement(get().sessions, session, 'recipeId') }),
      removeSession: (recipeId) =>
        set({ sessions: get().sessions.filter((session) => session.recipeId !== recipeId) }),
      saveTimer: (recipeId, timer) => updateTimers(recipeId, (timers) => upsertElement(timers, timer, 'id')),
      removeTimer: (recipeId, timerId) =>
        updateTimers(recipeId, (timers) => timers.filter(({ id }) => id !== timerId)),
    };
  });
}
