import type { Amount } from '../../domain';

export interface BasicFood extends Amount {
  name: string;
}

/** The foods that the recipe library uses most, each in a usual amount. */
export const BASIC_GROUPS: readonly { title: string; foods: readonly BasicFood[] }[] = [
  {
    title: 'Dairy & eggs',
    foods: [
      { name: 'Eggs', quantity: 12, unit: 'pcs' },
      { name: 'Milk', quantity: 1, unit: 'l' },
      { name: 'Butter', quantity: 250, unit: 'g' },
      { name: 'Cheddar', quantity: 250, unit: 'g' },
      { name: 'Parmesan', quantity: 150, unit: 'g' },
      { name: 'Yogurt', quantity: 500, unit: 'g' },
    ],
  },
  {
    title: 'Fruit & vegetables',
    foods: [
      { name: 'Onions', quantity: 4, unit: 'pcs' },
      { name: 'Garlic', quantity: 2, unit: 'pcs' },
      { name: 'Potatoes', quantity: 2, unit: 'kg' },
      { name: 'Carrots', quantity: 6, unit: 'pcs' },
      { name: 'Tomatoes', quantity: 6, unit: 'pcs' },
      { name: 'Lemons', quantity: 3, unit: 'pcs' },
      { name: 'Bell peppers', quantity: 2, unit: 'pcs' },
      { name: 'Frozen peas', quantity: 500, unit: 'g' },
    ],
  },
  {
    title: 'Cupboard',
    foods: [
      { name: 'Flour', quantity: 1, unit: 'kg' },
      { name: 'Sugar', quantity: 1, unit: 'kg' },
      { name: 'Rice', quantity: 1, unit: 'kg' },
      { name: 'Pasta', quantity: 500, unit: 'g' },
      { name: 'Bread', quantity: 1, unit: 'pcs' },
      { name: 'Oats', quantity: 500, unit: 'g' },
      { name: 'Canned tomatoes', quantity: 2, unit: 'pcs' },
      { name: 'Baking powder', quantity: 1, unit: 'pack' },
      { name: 'Vegetable stock', quantity: 1, unit: 'l' },
      { name: 'Soy sauce', quantity: 250, unit: 'ml' },
      { name: 'Honey', quantity: 350, unit: 'g' },
      { name: 'Cumin', quantity: 1, unit: 'pack' },
      { name: 'Cinnamon', quantity: 1, unit: 'pack' },
    ],
  },
];

export const BASIC_FOODS = BASIC_GROUPS.flatMap(({ foods }) => foods);
