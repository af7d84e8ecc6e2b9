import pluralize from 'pluralize';
import { Pressable } from 'react-native';
import {
  Badge,
  Button,
  formatStepText,
  IngredientAmountRow,
  NumberedStep,
  RowGroup,
  Sheet,
} from '../../components';
import { scaleIngredient, type Recipe } from '../../domain';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import type { CookingSession } from '../../stores/cookingStore';

const CURRENT_STEP_LABEL = "You're here";

interface StepRowProps {
  number: number;
  text: string;
  isCurrent: boolean;
  onPress: () => void;
}

function StepRow({ number, text, isCurrent, onPress }: StepRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`Step ${number} ${text} ${isCurrent ? CURRENT_STEP_LABEL : ''}`}
      onPress={onPress}
      className="px-3.5 py-3 active:bg-surface-muted"
    >
      <NumberedStep number={number} text={text}>
        {isCurrent && <Badge label={CURRENT_STEP_LABEL} tone="primary" className="self-start" />}
      </NumberedStep>
    </Pressable>
  );
}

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
        <RowGroup title="Steps" footnote="Tap a step to go to it.">
          {recipe.steps.map((text, stepIndex) => (
            <StepRow
              key={stepIndex}
              number={stepIndex + 1}
              text={formatStepText(text, unitSystem)}
              isCurrent={stepIndex === session.stepIndex}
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
