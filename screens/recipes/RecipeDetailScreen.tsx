import { useMemo, useState } from 'react';
import { Deferred, RecipeUnavailable, Text } from '../../components';
import { createPantryIndex, getIngredientStatuses, matchRecipe, type Recipe } from '../../domain';
import { useCookingStore } from '../../hooks/useCookingStore';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useRecipes } from '../../hooks/useRecipes';
import type { RootScreenProps } from '../../navigation/types';
import { findSession } from '../../stores/cookingStore';
import { SendToOven } from '../ovens';
import { RecipeMenu } from '../ownRecipes';
import { IngredientAvailability } from './IngredientAvailability';
import { RecipeFooter } from './RecipeFooter';
import { RecipeHeroLayout } from './RecipeHeroLayout';
import { RecipeSummary } from './RecipeSummary';
import { StepsSection } from './StepsSection';

interface RecipeDetailProps {
  recipe: Recipe;
  initialServings?: number;
  planEntryId?: string;
}

function RecipeDetail({ recipe, initialServings, planEntryId }: RecipeDetailProps) {
  const sessionServings = useCookingStore((state) => findSession(state, recipe.id)?.servings);
  const [chosenServings, setChosenServings] = useState(initialServings ?? sessionServings);
  const servings = chosenServings ?? recipe.servings;
  const pantryItems = useKitchenRows('pantry');
  const pantryIndex = useMemo(() => createPantryIndex(pantryItems), [pantryItems]);

  return (
    <RecipeHeroLayout
      recipe={recipe}
      action={<RecipeMenu recipe={recipe} />}
      footer={
        <RecipeFooter
          recipe={recipe}
          chosenServings={chosenServings}
          planEntryId={planEntryId}
          isInProgress={sessionServings !== undefined}
        />
      }
    >
      <RecipeSummary recipe={recipe} match={matchRecipe(recipe, pantryIndex)} />
      {recipe.applianceSteps.length > 0 && <SendToOven recipe={recipe} />}
      <IngredientAvailability
        recipe={recipe}
        statuses={getIngredientStatuses(recipe, servings, pantryIndex)}
        servings={servings}
        onChangeServings={setChosenServings}
      />
      <Deferred>
        <StepsSection recipe={recipe} />
        {recipe.source ? <Text variant="caption">Source: {recipe.source}</Text> : null}
      </Deferred>
    </RecipeHeroLayout>
  );
}

export function RecipeDetailScreen({ route }: RootScreenProps<'RecipeDetail'>) {
  const { recipeId, servings, planEntryId } = route.params;
  const recipe = useRecipes().recipesById.get(recipeId);
  if (!recipe) return <RecipeUnavailable />;

  return <RecipeDetail key={recipeId} recipe={recipe} initialServings={servings} planEntryId={planEntryId} />;
}
