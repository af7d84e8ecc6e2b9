import pluralize from 'pluralize';
import { Badge, Button, IngredientAmountRow, Row, RowGroup, Sheet } from '../../components';
import { convertStepTemperatures, scaleIngredient, type Recipe } from '../../domain';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import type { CookingSession } from '../../stores/cookingStore';

interface OverviewSheetProps {
  recipe: Recipe;
  session: CookingSession;
  isOpen: boolean;
  onClose: () => void;
  onSelectStep: (stepIndex: number) => void;
  onStop: () => void;
}

/** All of the recipe's ingredients and steps. */
export function OverviewSheet({
  recipe,
  session,
  isOpen,
  onClose,
  onSelectStep,
  onStop,
}: OverviewSheetProps) {
  const unitSystem = useUnitSystem();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={recipe.title}
      subtitle={pluralize('serving', session.servings, true)}
    >
      {recipe.ingredients.length > 0 && (
        <RowGroup title="Ingredients">
          {recipe.ingredients.map((ingredient, index) => (
            <IngredientAmountRow
              key={index}
              ingredient={scaleIngredient(ingredient, recipe.servings, session.servings)}
            />
          ))}
        </RowGroup>
      )}
      {recipe.steps.length > 0 && (
        <RowGroup title="Steps">
          {recipe.steps.map((text, stepIndex) => (
            <Row
              key={stepIndex}
              title={`Step ${stepIndex + 1}`}
              subtitle={convertStepTemperatures(text, unitSystem)}
              trailing={stepIndex === session.stepIndex ? <Badge label="Now" tone="primary" /> : undefined}
              onPress={() => {
                onClose();
                onSelectStep(stepIndex);
              }}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="dangerGhost"
        label="Stop cooking"
        onPress={() => {
          onClose();
          onStop();
        }}
      />
    </Sheet>
  );
}
