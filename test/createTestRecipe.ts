import { normalizeName } from '../domain';

/** `ingredients` holds names, or tuples of name, quantity and unit. */
export function createTestRecipe({ title = 'Sweet crêpes', ingredients = [], ...fields } = {}) {
  return {
    id: normalizeName(title).replaceAll(' ', '-'),
    origin: 'library',
    title,
    description: '',
    cuisine: null,
    mealTypes: ['dinner'],
    totalMinutes: 20,
    servings: 2,
    ingredients: ingredients.map((ingredient) => {
      const [name, quantity = null, unit = null] = [ingredient].flat();
      return {
        name,
        normalizedName: normalizeName(name),
        quantity,
        unit,
        note: null,
        originalText: null,
        stepIndexes: [0],
      };
    }),
    steps: ['Cook everything.'],
    timers: [],
    applianceSteps: [],
    source: null,
    diets: [],
    imageUrl: null,
    thumbnailUrl: null,
    ...fields,
  };
}
