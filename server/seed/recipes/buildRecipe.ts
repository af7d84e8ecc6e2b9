import { deriveDiets, normalizeName, type Diet, type RecipeContent } from '../../../domain';
import type { RecipeDefinition, StepDefinition } from './definition';

export interface SeedRecipe {
  id: string;
  content: RecipeContent;
  diets: Diet[];
}

const INGREDIENT_REFERENCE = /\[(.+?)\]/g;

/** Returns the one name in `names` that equals `reference` or, failing that, contains it as whole words. */
function resolveReference(reference: string, names: string[], recipeId: string): string {
  const words = normalizeName(reference);
  const exactName = names.find((name) => normalizeName(name) === words);
  if (exactName) return exactName;

  const [name, ...otherNames] = names.filter((name) => ` ${normalizeName(name)} `.includes(` ${words} `));
  if (name && otherNames.length === 0) return name;
  throw new Error(`[${reference}] in recipe "${recipeId}" must match exactly one ingredient name.`);
}

/** Expands a definition. Throws if a step refers to an unknown or ambiguous ingredient. */
export function buildRecipe({ id, ...definition }: RecipeDefinition): SeedRecipe {
  const names = definition.ingredients.map(([, , name]) => name);
  const steps = definition.steps.map((step): StepDefinition =>
    typeof step === 'string' ? { text: step } : step,
  );
  const namesByStep = steps.map(({ text }) =>
    [...text.matchAll(INGREDIENT_REFERENCE)].map(([, reference = '']) =>
      resolveReference(reference, names, id),
    ),
  );

  const content: RecipeContent = {
    ...definition,
    source: null,
    ingredients: definition.ingredients.map(([quantity, unit, name, note = null]) => ({
      name,
      normalizedName: normalizeName(name),
      quantity,
      unit,
      note,
      originalText: null,
      stepIndexes: namesByStep.flatMap((stepNames, stepIndex) =>
        stepNames.includes(name) ? [stepIndex] : [],
      ),
    })),
    steps: steps.map(({ text }) => text.replace(INGREDIENT_REFERENCE, '$1')),
    timers: steps.flatMap(({ minutes }, stepIndex) =>
      minutes ? [{ stepIndex, seconds: minutes * 60 }] : [],
    ),
    applianceSteps: steps.flatMap(({ minutes, oven }, stepIndex) =>
      oven && minutes ? [{ stepIndex, ...oven, minutes }] : [],
    ),
  };
  return { id, content, diets: deriveDiets(names) };
}
