import { assessExpiry, suggestUseItUp } from './expiry';
import { rankRecipes } from './ranking';

const TODAY = '2027-06-09';

test.each([
  ['2027-06-08', 'expired', -1],
  ['2027-06-09', 'today', 0],
  ['2027-06-11', 'red', 2],
  ['2027-06-12', 'amber', 3],
  ['2027-06-14', 'amber', 5],
  ['2027-06-15', 'fine', 6],
])('an expiry of %s is %s', (expiresOn, level, daysLeft) => {
  expect(assessExpiry(expiresOn, TODAY)).toEqual({ level, daysLeft });
});

describe('suggestUseItUp', () => {
  const recipes = [
    { title: 'Omelette', totalMinutes: 10, ingredients: [{ name: 'eggs' }] },
    { title: 'Creamed spinach', totalMinutes: 20, ingredients: [{ name: 'spinach' }, { name: 'milk' }] },
  ];

  function suggest(expiryDates) {
    const items = Object.entries(expiryDates).map(([name, expiresOn]) => ({ name, quantity: 1, expiresOn }));
    return suggestUseItUp(rankRecipes(recipes, items), items, TODAY);
  }

  test('uses what expires soonest', () => {
    expect(suggest({ eggs: '2027-06-12', spinach: '2027-06-10' })).toMatchObject({
      recipe: { title: 'Creamed spinach' },
      items: [{ name: 'spinach' }],
    });
  });

  test('prefers a recipe that needs no purchase to one that uses one more expiring item', () => {
    const items = ['eggs', 'spinach'].map((name) => ({ name, quantity: 1, expiresOn: TODAY }));
    const scramble = {
      totalMinutes: 5,
      ingredients: [{ name: 'eggs' }, { name: 'spinach' }, { name: 'tofu' }],
    };

    const suggestion = suggestUseItUp(rankRecipes([scramble, ...recipes], items), items, TODAY);

    expect(suggestion.recipe.title).toBe('Omelette');
  });

  test('never proposes expired food', () => {
    expect(suggest({ spinach: '2027-06-08' })).toBeNull();
  });

  test('skips a recipe that would need an expired item', () => {
    expect(suggest({ spinach: '2027-06-10', milk: '2027-06-01' })).toBeNull();
  });

  test('suggests nothing if nothing expires soon', () => {
    expect(suggest({ eggs: '2027-07-01', spinach: null })).toBeNull();
  });
});
