import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import type { EditorDraft, RecipeFormValues } from '../../stores/recipeDraftStore';
import { hideToast, showToast } from '../../stores/toastStore';
import { listChangedFields } from './drafts';
import { toSaveOperations, validateDraft } from './recipeForm';

/** Returns the form of `draft`, whose changes are stored on the device until they are saved or discarded. */
export function useRecipeForm(draft: EditorDraft, onSaved: (recipeId: string) => void) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { saveDraft, removeDraft } = useHouseholdServices().recipeDraftStore.getState();
  const mutate = useKitchenMutation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isFinishedRef = useRef(false);

  const form = useFormik<RecipeFormValues>({
    initialValues: draft.values,
    // Validation parses the whole recipe, so it follows the typing only once there are errors to clear.
    validateOnChange: hasSubmitted,
    validateOnBlur: false,
    validate: (values) => validateDraft({ ...draft, values }),
    onSubmit: async (values) => {
      if (isFinishedRef.current) return;
      if (!mutate({ collection: 'ownRecipes', operations: toSaveOperations({ ...draft, values }) })) return;
      finishDraft();
      haptics.trigger('success');
      showToast({ message: 'Recipe saved' });
      onSaved(draft.recipeId);
    },
  });
  const { values } = form;
  const hasChanges = listChangedFields({ ...draft, values }).length > 0;

  useEffect(() => {
    if (isFinishedRef.current) return;
    if (hasChanges) saveDraft({ ...draft, values });
    else removeDraft(draft.recipeId);
  }, [draft, values, hasChanges, saveDraft, removeDraft]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasChanges && !isFinishedRef.current) showToast({ message: 'Draft kept for later' });
      }),
    [navigation, hasChanges],
  );

  function finishDraft() {
    isFinishedRef.current = true;
    removeDraft(draft.recipeId);
  }

  function saveRecipe() {
    setHasSubmitted(true);
    void form.submitForm();
  }

  function discardDraft() {
    finishDraft();
    hideToast();
    navigation.goBack();
  }

  return { form, hasChanges, saveRecipe, discardDraft };
}
