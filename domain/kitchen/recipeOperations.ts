import { omitUndefined, type KitchenDraft } from './draft';
import type {
  OperationResult,
  OwnRecipeOperation,
  RecipePhotoOperation,
  SavedRecipeOperation,
} from './operations';
import { MutationRefusedError } from './refusal';
import type { KeySelector } from './rowIndex';
import type { PlanEntry } from './rows';

const selectRecipeId: KeySelector<PlanEntry> = (entry) => [entry.recipeId];

export function assertRecipeExists(draft: KitchenDraft, recipeId: string): void {
  if (!draft.ownRecipes.rows.has(recipeId) && !draft.context.isLibraryRecipe(recipeId)) {
    throw new MutationRefusedError('recipe_not_found', `no recipe has the id ${recipeId}`);
  }
}

export function applySavedRecipeOperation(
  draft: KitchenDraft,
  { type, id }: SavedRecipeOperation,
): OperationResult {
  if (type === 'delete') return draft.savedRecipes.delete(id);
  assertRecipeExists(draft, id);
  if (!draft.savedRecipes.rows.has(id)) draft.savedRecipes.put(id, {});
  return { id };
}

export function applyRecipePhotoOperation(
  draft: KitchenDraft,
  operation: RecipePhotoOperation,
): OperationResult {
  if (operation.type === 'delete') return draft.recipePhotos.delete(operation.id);
  assertRecipeExists(draft, operation.id);
  draft.recipePhotos.put(operation.id, operation.fields);
  return { id: operation.id };
}

export function applyOwnRecipeOperation(draft: KitchenDraft, operation: OwnRecipeOperation): OperationResult {
  const { id } = operation;
  switch (operation.type) {
    case 'create':
      if (!draft.ownRecipes.rows.has(id)) draft.ownRecipes.put(id, { content: operation.fields });
      return { id };
    case 'update': {
      const recipe = draft.ownRecipes.requireRow(id);
      draft.ownRecipes.update(recipe, { content: { ...recipe.content, ...omitUndefined(operation.fields) } });
      return draft.ownRecipes.describeOverwrite(recipe, operation.baseVersion);
    }
    case 'delete':
      draft.plan.listByKey(selectRecipeId, id).forEach((entry) => draft.plan.delete(entry.id));
      draft.savedRecipes.delete(id);
      draft.recipePhotos.delete(id);
      return draft.ownRecipes.delete(id);
  }
}
