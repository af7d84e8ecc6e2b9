import { FormikProvider } from 'formik';
import { useState } from 'react';
import { Banner, Button, Dialog, FormScreen } from '../../components';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import type { EditorDraft } from '../../stores/recipeDraftStore';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import { DetailFields } from './DetailFields';
import { IngredientLines } from './IngredientLines';
import type { RecipeFormErrors } from './recipeForm';
import { StepLines } from './StepLines';
import { useRecipeForm } from './useRecipeForm';

const NOTICES = {
  restored: 'This is your unsaved draft, as you left it.',
  pasted: 'Check that everything landed in the right place.',
  photographed:
    'Check the amounts against the page, fractions above all. Your photo was read, then discarded.',
};

export interface OpenedDraft {
  draft: EditorDraft;
  origin?: keyof typeof NOTICES;
}

interface RecipeEditorProps extends OpenedDraft {
  onSaved: (recipeId: string) => void;
}

function getScreenTitle({ baseVersion, copyFromId }: EditorDraft): string {
  if (baseVersion !== null) return 'Edit recipe';
  return copyFromId === null ? 'New recipe' : 'Your version';
}

export function RecipeEditor({ draft, origin, onSaved }: RecipeEditorProps) {
  const { form, hasChanges, saveRecipe, discardDraft } = useRecipeForm(draft, onSaved);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isEdit = draft.baseVersion !== null;
  const isDeleted = useKitchenStore((state) => isEdit && !state.kitchen.ownRecipes.has(draft.recipeId));
  const errors = form.errors as RecipeFormErrors;
  const [firstError] = Object.values(errors);
  const listProps = { base: draft.base, errors, setValues: form.setValues };

  return (
    <FormScreen
      title={getScreenTitle(draft)}
      actions={
        hasChanges && (
          <Button
            variant="dangerGhost"
            size="small"
            label="Discard"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            onPress={() => setIsDiscardOpen(true)}
          />
        )
      }
      footer={
        <>
          {firstError ? <Banner tone="danger" message={firstError} /> : null}
          <Button label="Save recipe" onPress={saveRecipe} />
        </>
      }
    >
      {isDeleted ? (
        <Banner
          tone="warning"
          title="Someone deleted this recipe"
          message="Saving adds your version as a new recipe."
        />
      ) : (
        origin && <Banner tone="info" message={NOTICES[origin]} />
      )}
      <FormikProvider value={form}>
        <DetailFields />
      </FormikProvider>
      <IngredientLines {...listProps} lines={form.values.ingredients} />
      <StepLines {...listProps} lines={form.values.steps} />
      <Dialog
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        title={isEdit ? 'Discard your changes?' : 'Discard this draft?'}
        message={isEdit ? 'The changes you made here will be lost.' : 'What you entered here will be lost.'}
        confirmLabel={isEdit ? 'Discard changes' : 'Discard draft'}
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setIsDiscardOpen(false);
          discardDraft();
        }}
      />
    </FormScreen>
  );
}
