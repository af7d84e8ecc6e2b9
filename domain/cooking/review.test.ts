import { createTestRecipe } from '../../test/createTestRecipe';
import { planDeductions } from '../recipes';
import { findEntryToMarkCooked, proposeRemainingQuantity } from './review';

describe('proposeRemainingQuantity', () => {
  it.each([
    ['rounds a converted weight to whole grams', ['butter', 2, 'tablespoon'], 250, 'g', 222],
    ['empties an item that has too little', ['milk', 2, 'liter'], 0.7, 'l', 0],
    ['does not round a small deduction to 0', ['saffron', 0.6, 'gram'], 1, 'g', 0.4],
    ['makes no guess for an unconvertible unit', ['pasta', 400, 'gram'], 1, 'pack', null],
  ])('%s', (_name, ingredient, quantity, unit, expected) => {
    const recipe = createTestRecipe({ ingredients: [ingredient] });
    const [deduction] = planDeductions(recipe, 2, [{ name: ingredient[0], quantity, unit, expiresOn: null }]);

    expect(proposeRemainingQuantity(deduction)).toBe(expected);
  });
});

describe('findEntryToMarkCooked', () => {
  const TODAY = '2027-06-09';
  const ENTRY = { id: 'entry', recipeId: 'soup', date: TODAY, cooked: false };

  it('returns the given entry on another day of the week', () => {
    const entry = { ...ENTRY, date: '2027-06-11' };

    expect(findEntryToMarkCooked([entry], { recipeId: 'soup', planEntryId: 'entry' }, TODAY)).toBe(entry);
  });

  it('returns only an entry of today when none is given', () => {
    const entries = [{ ...ENTRY, id: 'later', date: '2027-06-11' }, ENTRY];

    expect(findEntryToMarkCooked(entries, { recipeId: 'soup' }, TODAY)).toBe(ENTRY);
  });

  it.each([
    ['is in a past week', { date: '2027-06-06' }],
    ['is already cooked', { cooked: true }],
    ['now holds another recipe', { recipeId: 'stew' }],
  ])('skips an entry that %s', (_name, fields) => {
    const cooking = { recipeId: 'soup', planEntryId: 'entry' };

    expect(findEntryToMarkCooked([{ ...ENTRY, ...fields }], cooking, TODAY)).toBeUndefined();
  });
});
