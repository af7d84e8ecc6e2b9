import type { EntityManager } from 'typeorm';
import {
  addDays,
  buildRecipeContent,
  isInPastWeek,
  parseItemText,
  type CalendarDate,
  type MealSlot,
  type Mutation,
  type NewListFields,
  type StorageLocation,
} from '../../domain';
import { createId } from '../src/ids';
import { commitMutation, type Author } from '../src/kitchen/commitMutation';

const PANTRY: Record<StorageLocation, [text: string, daysUntilExpiry?: number][]> = {
  fridge: [
    ['6 Tomatoes', 1],
    ['200 g Baby spinach', 2],
    ['1.5 l Whole milk', 4],
    ['250 g Mushrooms', 5],
    ['10 Eggs', 16],
    ['250 g Butter', 40],
    ['500 g Carrots', 14],
    ['3 Lemons', 12],
    ['30 g Basil', 6],
    ['300 g Cheddar', 24],
    ['120 g Parmesan', 45],
    ['500 g Greek yogurt', 8],
    ['2 Red bell peppers', 7],
  ],
  freezer: [
    ['750 g Frozen peas', 200],
    ['600 g Chicken thighs', 120],
    ['2 Salmon fillets', 60],
  ],
  pantry: [
    ['1.5 kg Flour'],
    ['1 kg Basmati rice'],
    ['500 g Spaghetti'],
    ['800 g Canned tomatoes'],
    ['800 g Chickpeas'],
    ['750 g Rolled oats'],
    ['5 Onions', 30],
    ['2 Garlic', 45],
    ['2 kg Potatoes', 21],
    ['750 ml Olive oil'],
    ['250 ml Soy sauce'],
    ['340 g Honey'],
    ['1 pack Ground cumin'],
    ['1 pack Smoked paprika'],
    ['1 pack Baking powder'],
  ],
};

const OWNER_LIST: NewListFields[] = [
  { name: 'Avocados', quantity: 2 },
  { name: 'Blueberries', quantity: 250, unit: 'g' },
  { name: 'Cucumber', quantity: 1, checked: true },
  { name: 'Feta', quantity: 100, unit: 'g', checked: true },
  { name: 'Dish soap' },
];

const MEMBER_LIST: NewListFields[] = [
  { name: 'Apples', quantity: 6 },
  { name: 'Oat milk', source: 'voice' },
  { name: 'Sourdough', quantity: 1 },
  { name: 'Bagels', quantity: 4 },
];

/** Added and cleared on two earlier trips, so they appear under "Buy again". */
const REGULAR_NAMES = ['Whole milk', 'Bananas', 'Coffee', 'Eggs', 'Greek yogurt', 'Paper towels'];
const EARLIER_TRIP_COUNT = 2;

/** Meals before this week are left out, because past weeks are read-only. */
const MEALS: [daysFromToday: number, slot: MealSlot, recipeId: string][] = [
  [-6, 'dinner', 'margherita-pizza'],
  [-5, 'dinner', 'shakshuka'],
  [-3, 'dinner', 'salmon-rice-bowl'],
  [-2, 'lunch', 'squash-soup'],
  [-1, 'breakfast', 'fluffy-pancakes'],
  [0, 'breakfast', 'sweet-crepes'],
  [0, 'dinner', 'spaghetti-pomodoro'],
  [1, 'dinner', 'shakshuka'],
  [2, 'lunch', 'squash-soup'],
  [2, 'dinner', 'salmon-rice-bowl'],
  [4, 'dinner', 'margherita-pizza'],
  [5, 'breakfast', 'fluffy-pancakes'],
];

const OWN_RECIPE = buildRecipeContent({
  title: "Grandma's cheesy potato bake",
  description: 'The one everybody asks for on cold evenings.',
  servings: 4,
  totalMinutes: 65,
  mealTypes: ['dinner'],
  ingredientLines: [
    '1 kg potatoes, thinly sliced',
    '1 onion, thinly sliced',
    '400 ml whole milk',
    '30 g butter',
    '150 g cheddar, grated',
    '1 tsp salt',
  ],
  steps: [
    'Simmer the potatoes and onion in the milk with the salt for 10 minutes, stirring gently.',
    'Rub a baking dish with the butter, tip everything in and cover with the cheddar.',
    'Bake at 190 °C for 40 minutes, until golden and a knife slides through easily.',
  ],
});

const SAVED_RECIPE_IDS = ['shakshuka', 'fluffy-pancakes', 'margherita-pizza'];

const toCreateOperation = <Fields>(fields: Fields) => ({ type: 'create' as const, id: createId(), fields });

/** Stocks the demo household's pantry, list and plan, with dates relative to `today`. */
export async function seedDemoKitchen(
  manager: EntityManager,
  owner: Author,
  member: Author,
  today: CalendarDate,
) {
  const commit = (author: Author, mutation: Mutation) =>
    commitMutation(manager, author, createId(), mutation);

  const pantryFields = Object.entries(PANTRY).flatMap(([location, items]) =>
    items.map(([text, daysUntilExpiry]) => {
      const { name, quantity, unit } = parseItemText(text);
      const expiresOn = daysUntilExpiry === undefined ? null : addDays(today, daysUntilExpiry);
      return {
        name,
        quantity: quantity ?? 1,
        unit: unit ?? 'pcs',
        location: location as StorageLocation,
        expiresOn,
      };
    }),
  );
  const planFields = MEALS.map(([daysFromToday, slot, recipeId]) => ({
    date: addDays(today, daysFromToday),
    slot,
    recipeId,
    cooked: daysFromToday < 0,
  })).filter(({ date }) => !isInPastWeek(date, today));

  for (let tripIndex = 0; tripIndex < EARLIER_TRIP_COUNT; tripIndex++) {
    const additions = REGULAR_NAMES.map((name) => toCreateOperation({ name }));
    await commit(owner, { collection: 'list', operations: additions });
    await commit(owner, {
      collection: 'list',
      operations: additions.map(({ id }) => ({ type: 'delete', id })),
    });
  }

  await commit(owner, { collection: 'pantry', operations: pantryFields.map(toCreateOperation) });
  await commit(owner, { collection: 'list', operations: OWNER_LIST.map(toCreateOperation) });
  await commit(member, { collection: 'list', operations: MEMBER_LIST.map(toCreateOperation) });
  await commit(owner, { collection: 'plan', operations: planFields.map(toCreateOperation) });
  await commit(member, { collection: 'ownRecipes', operations: [toCreateOperation(OWN_RECIPE)] });
  await commit(owner, {
    collection: 'savedRecipes',
    operations: SAVED_RECIPE_IDS.map((id) => ({ type: 'create', id })),
  });
}
