// Applies an edit of a recipe's text without losing stored data that the parser cannot derive from the text.
import { cleanName, normalizeName } from '../../names';
import { findMeasure } from '../../text/measures';
import { findTemperatures } from '../temperatures';
import type { ApplianceStep, RecipeContent, RecipeIngredient } from '../types';
import { parseIngredientLine } from './ingredientLine';
import { findIngredientStepIndexes } from './ingredientSteps';
import { isSubheading } from './recipeLines';
import { findApplianceSteps, findTimers } from './stepSettings';

/** An ingredient line or a step after an edit. */
export interface RevisedLine {
  text: string;
  /** The line's index in the recipe before the edit; null for an added line. */
  baseIndex: number | null;
}

export type RecipeMethod = Pick<RecipeContent, 'ingredients' | 'steps' | 'timers' | 'applianceSteps'>;
export type StepSettings = Pick<RecipeContent, 'timers' | 'applianceSteps'>;

/** Returns the line that was typed or, for a library ingredient, one written from its exact data. */
export function formatIngredientLine({ name, quantity, unit, note, originalText }: RecipeIngredient): string {
  if (originalText !== null) return originalText;
  const measure = findMeasure(unit);
  const unitLabel = measure?.abbreviation ?? (measure && (quantity ?? 1) > 1 ? measure.plural : unit);
  const quantityLabel = quantity === null ? null : Number(quantity.toFixed(3));
  const line = [quantityLabel, unitLabel, name].filter(Boolean).join(' ');
  return note ? `${line}, ${note}` : line;
}

/** Returns the ingredient of `line`, with stale `stepIndexes`; null for a blank line or a sub-heading. */
export function reviseIngredient(base: RecipeMethod, line: RevisedLine): RecipeIngredient | null {
  const text = line.text.trim();
  const stored = base.ingredients[line.baseIndex ?? -1];
  if (stored && formatIngredientLine(stored).trim() === text) return stored;
  const parsed = parseIngredientLine(text);
  if (parsed.name === '' || isSubheading(text)) return null;
  return { ...parsed, normalizedName: normalizeName(parsed.name), originalText: text, stepIndexes: [] };
}

function listNumbers(text: string | undefined): string {
  return text?.match(/\d+/g)?.join() ?? '';
}

function listTimerSeconds(timers: StepSettings['timers'], stepIndex: number | null): number[] {
  return timers.filter((timer) => timer.stepIndex === stepIndex).map(({ seconds }) => seconds);
}

function findOvenStep(ovenSteps: ApplianceStep[], stepIndex: number | null): ApplianceStep | undefined {
  return ovenSteps.find((ovenStep) => ovenStep.stepIndex === stepIndex);
}

function isSameOvenSetting(first: ApplianceStep | undefined, second: ApplianceStep | undefined): boolean {
  return (['program', 'tempC', 'minutes'] as const).every((key) => first?.[key] === second?.[key]);
}

function mentionsTemperature(steps: readonly string[], tempC: number): boolean {
  return steps.some((step) => findTemperatures(step).some((mention) => mention.tempC === tempC));
}

/**
 * Returns the timers and oven settings of `lines`. A step keeps its stored ones while its numbers, and what
 * the parser reads in it, are as before. Editing the step that heats the oven also changes later steps.
 */
export function reviseStepSettings(base: RecipeMethod, lines: readonly RevisedLine[]): StepSettings {
  const steps = lines.map(({ text }) => cleanName(text));
  const before = { timers: findTimers(base.steps), applianceSteps: findApplianceSteps(base.steps) };
  const after = { timers: findTimers(steps), applianceSteps: findApplianceSteps(steps) };
  const hasSameNumbers = ({ text, baseIndex }: RevisedLine) =>
    listNumbers(text) === listNumbers(base.steps[baseIndex ?? -1]);

  const timers = lines.flatMap((line, stepIndex) => {
    const parsedSeconds = listTimerSeconds(after.timers, stepIndex);
    const isUnchanged =
      hasSameNumbers(line) && parsedSeconds.join() === listTimerSeconds(before.timers, line.baseIndex).join();
    const secondsList = isUnchanged ? listTimerSeconds(base.timers, line.baseIndex) : parsedSeconds;
    return secondsList.map((seconds) => ({ stepIndex, seconds }));
  });

  const applianceSteps = lines.flatMap((line, stepIndex) => {
    const stored = findOvenStep(base.applianceSteps, line.baseIndex);
    const parsedBefore = findOvenStep(before.applianceSteps, line.baseIndex);
    const parsed = findOvenStep(after.applianceSteps, stepIndex);
    const isTemperatureRemoved =
      stored && mentionsTemperature(base.steps, stored.tempC) && !mentionsTemperature(steps, stored.tempC);
    if (hasSameNumbers(line) && isSameOvenSetting(parsedBefore, parsed) && !isTemperatureRemoved) {
      return stored ? [{ ...stored, stepIndex }] : [];
    }
    if (!parsed) return [];
    return stored && parsed.program === parsedBefore?.program
      ? [{ ...parsed, program: stored.program }]
      : [parsed];
  });
  return { timers, applianceSteps };
}

function findMentions({ ingredients, steps }: Pick<RecipeMethod, 'ingredients' | 'steps'>): number[][] {
  return findIngredientStepIndexes(
    ingredients.map(({ name }) => name),
    steps,
  );
}

/** Returns the ingredients, steps, timers and oven settings after an edit. Blank lines are dropped. */
export function reviseRecipeMethod(
  base: RecipeMethod,
  ingredientLines: readonly RevisedLine[],
  stepLines: readonly RevisedLine[],
): RecipeMethod {
  const filledStepLines = stepLines.filter(({ text }) => cleanName(text) !== '');
  const steps = filledStepLines.map(({ text }) => cleanName(text));
  const revisions = ingredientLines.flatMap((line) => {
    const ingredient = reviseIngredient(base, line);
    return ingredient ? [{ ingredient, baseIndex: line.baseIndex ?? -1 }] : [];
  });
  const mentionsBefore = findMentions(base);
  const mentionsAfter = findMentions({ ingredients: revisions.map(({ ingredient }) => ingredient), steps });

  // A stored link between an ingredient and a step holds until the step starts or ceases to name it.
  const ingredients = revisions.map(({ ingredient, baseIndex }, ingredientIndex) => {
    const stored = base.ingredients[baseIndex];
    const stepIndexes = filledStepLines.flatMap((stepLine, stepIndex) => {
      const baseStepIndex = stepLine.baseIndex ?? -1;
      const isMentioned = mentionsAfter[ingredientIndex]?.includes(stepIndex);
      const isUnchanged =
        stored?.normalizedName === ingredient.normalizedName &&
        isMentioned === mentionsBefore[baseIndex]?.includes(baseStepIndex);
      return (isUnchanged ? stored.stepIndexes.includes(baseStepIndex) : isMentioned) ? [stepIndex] : [];
    });
    return { ...ingredient, stepIndexes };
  });
  return { ingredients, steps, ...reviseStepSettings(base, filledStepLines) };
}
