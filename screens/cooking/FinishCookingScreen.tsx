import { useFormik } from 'formik';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import {
  Banner,
  Button,
  describeSlot,
  FormScreen,
  RecipeUnavailable,
  RowGroup,
  SectionHeader,
} from '../../components';
import {
  convertAmount,
  findEntryToMarkCooked,
  planDeductions,
  type PantryItem,
  type Recipe,
} from '../../domain';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useRecipes } from '../../hooks/useRecipes';
import { useHouseholdToday } from '../../hooks/useToday';
import type { RootScreenProps, RootStackParamList } from '../../navigation/types';
import { CookedRecipeHeader } from './CookedRecipeHeader';
import {
  createDeductionDraft,
  listConfirmedDeductions,
  validateDeductionDraft,
  type ConfirmedDeduction,
} from './deductionForm';
import { EmptiedItemsSheet } from './EmptiedItemsSheet';
import { RemainingAmountRow } from './RemainingAmountRow';
import { useFinishCooking } from './useFinishCooking';

/** Compares with the current stock, which another member may have changed since the review opened. */
function listEmptiedItems(deductions: readonly ConfirmedDeduction[], pantryItems: readonly PantryItem[]) {
  return deductions.flatMap(({ item: { id, unit }, quantity }) =>
    pantryItems.filter(
      (item) => item.id === id && (convertAmount({ quantity, unit }, item.unit) ?? 0) >= item.quantity,
    ),
  );
}

function DeductionReview({
  recipe,
  params,
}: {
  recipe: Recipe;
  params: RootStackParamList['FinishCooking'];
}) {
  const pantryItems = useKitchenRows('pantry');
  const planEntry = findEntryToMarkCooked(useKitchenRows('plan'), params, useHouseholdToday());
  const finishCooking = useFinishCooking(recipe.id, planEntry);
  // Planned once, so that a sync does not change the rows while they are being edited.
  const [plannedDeductions] = useState(() => planDeductions(recipe, params.servings, pantryItems));
  const [emptiedItems, setEmptiedItems] = useState<PantryItem[]>([]);

  const form = useFormik({
    initialValues: { drafts: plannedDeductions.map(createDeductionDraft) },
    validate: ({ drafts }) =>
      drafts.some(validateDeductionDraft) ? { drafts: 'Check the amounts above' } : {},
    onSubmit: async ({ drafts }) => {
      Keyboard.dismiss();
      const deductions = listConfirmedDeductions(drafts);
      const items = listEmptiedItems(deductions, pantryItems);
      if (items.length > 0) setEmptiedItems(items);
      else finishCooking({ deductions });
    },
  });
  const { drafts } = form.values;
  const hasDrafts = drafts.length > 0;
  const isErrorShown = form.submitCount > 0 && !form.isValid;

  return (
    <FormScreen
      title="Finish cooking"
      footer={
        <>
          {isErrorShown && <Banner tone="danger" message="Check the amounts marked above." />}
          <Button
            label={hasDrafts ? 'Update pantry' : 'Done'}
            isDisabled={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <CookedRecipeHeader recipe={recipe} servings={params.servings} isProminent={!hasDrafts} />
      {hasDrafts ? (
        <View className="gap-2">
          <SectionHeader variant="overline" title="What's left in your pantry" />
          <RowGroup footnote="Change any amount, or uncheck what you didn't use.">
            {drafts.map((draft, index) => (
              <RemainingAmountRow
                key={draft.item.id}
                draft={draft}
                isAmountUnknown={plannedDeductions[index]?.quantity === null}
                error={isErrorShown ? validateDeductionDraft(draft) : undefined}
                onChange={(changedDraft) => form.setFieldValue(`drafts.${index}`, changedDraft)}
              />
            ))}
          </RowGroup>
        </View>
      ) : (
        <Banner message="None of these ingredients are in your pantry, so there is nothing to take out." />
      )}
      {planEntry && (
        <Banner
          tone="success"
          icon={CalendarCheck}
          message={`${describeSlot(planEntry)} will be marked as cooked.`}
        />
      )}
      {hasDrafts && (
        <Button
          variant="ghost"
          label="Finish without updating"
          onPress={() => finishCooking({ deductions: [] })}
        />
      )}
      <EmptiedItemsSheet
        items={emptiedItems}
        onClose={() => setEmptiedItems([])}
        onConfirm={(choice) => {
          setEmptiedItems([]);
          finishCooking({ deductions: listConfirmedDeductions(drafts), ...choice });
        }}
      />
    </FormScreen>
  );
}

export function FinishCookingScreen({ route: { params } }: RootScreenProps<'FinishCooking'>) {
  const recipe = useRecipes().recipesById.get(params.recipeId);
  return recipe ? <DeductionReview recipe={recipe} params={params} /> : <RecipeUnavailable />;
}
