import type { StoreApi } from 'zustand';
import type { StorageAdapter } from '../adapters/storage';
import type { MealType, RecipeContent, RevisedLine } from '../domain';
import { createPersistedStore } from './createPersistedStore';

export interface EditorLine extends RevisedLine {
  id: string;
}

export interface RecipeFormValues {
  title: string;
  description: string;
  servingsText: string;
  minutesText: string;
  mealTypes: MealType[];
  ingredients: EditorLine[];
  steps: EditorLine[];
}

export interface EditorDraft {
  /** The id of the edited recipe, or the id that a new recipe gets. */
  recipeId: string;
  /** The content that the editor started from: empty, a copy, or the edited recipe as it was then. */
  base: RecipeContent;
  /** The version of the edited recipe; null for a new recipe or a copy. */
  baseVersion: number | null;
  copyFromId: string | null;
  values: RecipeFormValues;
}

export interface RecipeDraftState {
  /** The most recently changed first. */
  drafts: EditorDraft[];
  saveDraft(draft: EditorDraft): void;
  removeDraft(recipeId: string): void;
}

export function createRecipeDraftStore(storage: StorageAdapter): StoreApi<RecipeDraftState> {
  return createPersistedStore<RecipeDraftState>(storage, 'recipeDrafts', (set, get) => {
    const listOtherDrafts = (recipeId: string) => get().drafts.filter((draft) => draft.recipeId !== recipeId);

    return {
      drafts: [],
      saveDraft: (draft) => set({ drafts: [draft, ...listOtherDrafts(draft.recipeId)] }),
      removeDraft: (recipeId) => set({ drafts: listOtherDrafts(recipeId) }),
    };
  });
}
