import { createDraft, finishDraft, type KitchenDraft, type MutationContext } from './draft';
import type { Kitchen } from './kitchen';
import { applyListOperation } from './listOperations';
import type { Mutation, OperationResult } from './operations';
import { applyPantryOperation } from './pantryOperations';
import { applyPlanOperation } from './planOperations';
import {
  applyOwnRecipeOperation,
  applyRecipePhotoOperation,
  applySavedRecipeOperation,
} from './recipeOperations';
import { assertRowCount } from './validation';
import { COLLECTION_NAMES } from './rows';
import { applySettingsOperation } from './settingsOperations';

export interface MutationOutcome {
  kitchen: Kitchen;
  /** One result per operation, in order. */
  results: OperationResult[];
}

/**
 * Returns the kitchen after `mutation`. The server stores this outcome and a device predicts it with the
 * same function. Throws `MutationRefusedError` if an operation breaks a rule.
 */
export function applyMutation(
  kitchen: Kitchen,
  mutation: Mutation,
  context: MutationContext,
): MutationOutcome {
  const { steps, finish } = prepareMutation(kitchen, mutation, context);
  return finish(steps.map((applyStep) => applyStep()));
}

/**
 * Splits `applyMutation` into one step per operation, for a caller that must pause between them.
 * Run every step in order, then pass their results to `finish`.
 */
export function prepareMutation(kitchen: Kitchen, mutation: Mutation, context: MutationContext) {
  const draft = createDraft(kitchen, context);

  function finish(results: OperationResult[]): MutationOutcome {
    COLLECTION_NAMES.forEach((name) => assertRowCount(name, draft[name].rows.size));
    return { kitchen: finishDraft(draft), results };
  }
  return { steps: createSteps(draft, mutation), finish };
}

function createSteps(draft: KitchenDraft, { collection, operations }: Mutation): (() => OperationResult)[] {
  switch (collection) {
    case 'pantry':
      return operations.map((operation) => () => applyPantryOperation(draft, operation));
    case 'list':
      return operations.map((operation) => () => applyListOperation(draft, operation));
    case 'plan':
      return operations.map((operation) => () => applyPlanOperation(draft, operation, operations));
    case 'savedRecipes':
      return operations.map((operation) => () => applySavedRecipeOperation(draft, operation));
    case 'ownRecipes':
      return operations.map((operation) => () => applyOwnRecipeOperation(draft, operation));
    case 'recipePhotos':
      return operations.map((operation) => () => applyRecipePhotoOperation(draft, operation));
    case 'settings':
      return operations.map((operation) => () => applySettingsOperation(draft, operation));
  }
}
