import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Deferred,
  formatStepText,
  IngredientAmountRow,
  RowGroup,
  Text,
  useAnnouncement,
  type TextVariant,
} from '../../components';
import { scaleIngredient, type Recipe, type TimerDefinition } from '../../domain';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import type { CookingSession } from '../../stores/cookingStore';
import { OvenStepCard } from '../ovens';
import { AddTimerButton } from './AddTimerButton';
import { StepTimers } from './StepTimers';

/** The area per character, in square points at normal text size, at which a step fills a third of the window. */
const MIN_AREA_PER_CHARACTER = { title: 2800, headline: 1400 };
const NO_STEPS_TEXT = 'This recipe has no steps. Cook it your way, then finish to update your pantry.';

/** Returns the largest type that leaves room for the timer below a step of `characterCount` characters. */
function chooseStepVariant(characterCount: number, windowArea: number): TextVariant {
  const areaPerCharacter = windowArea / characterCount;
  if (areaPerCharacter >= MIN_AREA_PER_CHARACTER.title) return 'title';
  return areaPerCharacter >= MIN_AREA_PER_CHARACTER.headline ? 'headline' : 'section';
}

interface StepContentProps {
  recipe: Recipe;
  session: CookingSession;
  onStartTimer: (definition: TimerDefinition) => void;
}

export function StepContent({ recipe, session, onStartTimer }: StepContentProps) {
  const { stepIndex, servings } = session;
  const { width, height, fontScale } = useWindowDimensions();
  const text = formatStepText(recipe.steps[stepIndex] ?? NO_STEPS_TEXT, useUnitSystem());
  const ovenStep = recipe.applianceSteps.find((step) => step.stepIndex === stepIndex);
  const ingredients = recipe.ingredients.filter(({ stepIndexes }) => stepIndexes.includes(stepIndex));
  const isAnyShared = ingredients.some(({ stepIndexes }) => stepIndexes.length > 1);
  useAnnouncement(text);

  return (
    <View className="gap-3 px-5 pb-4 pt-3">
      <View className="gap-2 pb-2">
        <Text variant="overline" color="primary">
          Step {stepIndex + 1} of {Math.max(recipe.steps.length, 1)}
        </Text>
        <Text variant={chooseStepVariant(text.length, (width * height) / fontScale ** 2)}>{text}</Text>
      </View>
      <Deferred>
        {/* The key resets the controls' state with each step. */}
        <Fragment key={stepIndex}>
          <StepTimers recipe={recipe} session={session} onStart={onStartTimer} />
          {ovenStep && <OvenStepCard recipeId={recipe.id} step={ovenStep} />}
          {ingredients.length > 0 && (
            <RowGroup
              title="For this step"
              footnote={isAnyShared ? 'Amounts are for the whole recipe.' : undefined}
              className="pt-2"
            >
              {ingredients.map((ingredient, index) => (
                <IngredientAmountRow
                  key={index}
                  ingredient={scaleIngredient(ingredient, recipe.servings, servings)}
                />
              ))}
            </RowGroup>
          )}
          <AddTimerButton stepIndex={stepIndex} onStart={onStartTimer} />
        </Fragment>
      </Deferred>
    </View>
  );
}
