import { describe, expect, test } from 'vitest';
import { composeFoodName } from './composeName';
import { rankTypes } from './model/rankTypes';
import { selectFood } from './selectFood';

describe.each([
  [
    'a product without meat',
    { 'MEAT FREE MEATBALLS': 'vegetarian meatballs', 'PLANT BASED HAM': 'vegan ham' },
  ],
  ['a product without dairy', { 'DAIRY FREE SOUR CREAM': 'dairy-free sour cream' }],
  [
    'a product without gluten',
    { 'GLUTEN FREE BAGELS': 'gluten-free bagels', 'GF BREAD': 'gluten-free bread' },
  ],
  ['an imitation of an animal', { 'IMPOSSIBLE GROUND BEEF': 'plant-based mince' }],
  ['a vegan brand', { 'VIOLIFE FETA': 'vegan feta' }],
  ['a qualifier that does not apply to the food', { 'GF GROUND BEEF': 'ground beef' }],
  ['a food that the product lacks', { 'EGG FREE NOODLES': 'egg-free noodles' }],
  ['a thawed food', { 'PREVIOUSLY FROZEN COD': 'cod' }],
  ['an unusual animal', { 'TURKEY PEPPERONI': 'turkey pepperoni', 'VEAL SHANK': 'veal shank' }],
  ['a flavor of two words', { 'SWEET POTATO PIE': 'sweet potato pie' }],
  ['a preserved food', { 'DRIED LEEKS': 'dried leeks' }],
  ['a preserved ingredient', { 'SUN DRIED TOMATO CHICKEN SAUSAGE': 'chicken sausages' }],
])('with %s', (_, namesByDescription) => {
  test.each(Object.entries(namesByDescription))('names "%s" as "%s"', (description, name) => {
    expect(composeFoodName(selectFood(rankTypes(description)), description)).toBe(name);
  });
});
