import { useState } from 'react';
import { RecipeUnavailable } from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { useRecipes } from '../../hooks/useRecipes';
import type { RootScreenProps } from '../../navigation/types';
import { createCopyDraft, createEditDraft } from './drafts';
import { NewRecipeOptions } from './NewRecipeOptions';
import { RecipeEditor, type OpenedDraft } from './RecipeEditor';

export function RecipeEditorScreen({ navigation, route: { params = {} } }: RootScreenProps<'RecipeEditor'>) {
  const { recipeId, copyFromId } = params;
  const { kitchenStore, recipeDraftStore } = useHouseholdServices();
  const { recipesById } = useRecipes();
  const [openedDraft, setOpenedDraft] = useState(openRequestedDraft);

  function openRequestedDraft(): OpenedDraft | null {
    const storedDraft = recipeDraftStore
      .getState()
      .drafts.find((draft) => draft.recipeId === recipeId || draft.copyFromId === copyFromId);
    if (storedDraft) return { draft: storedDraft, origin: 'restored' };
    const editedRecipe = recipeId && kitchenStore.getState().kitchen.ownRecipes.get(recipeId);
    if (editedRecipe) return { draft: createEditDraft(editedRecipe) };
    const copiedRecipe = copyFromId && recipesById.get(copyFromId);
    return copiedRecipe ? { draft: createCopyDraft(copiedRecipe) } : null;
  }

  function showSavedRecipe(savedRecipeId: string) {
    if (recipeId) navigation.goBack();
    else navigation.replace('RecipeDetail', { recipeId: savedRecipeId });
  }

  if (openedDraft) return <RecipeEditor {...openedDraft} onSaved={showSavedRecipe} />;
  if (recipeId || copyFromId) return <RecipeUnavailable />;
  return <NewRecipeOptions onOpenDraft={setOpenedDraft} />;
}
