import { buildRecipeContent } from './recipeContent';

const build = (steps, ingredientLines = []) => buildRecipeContent({ title: 'Test', ingredientLines, steps });

test('keeps each original line and drops blank lines and sub-headings', () => {
  const { ingredients } = build([], ['For the sauce', '100g/3½oz Butter', ' ']);
  expect(ingredients).toMatchObject([{ normalizedName: 'butter', originalText: '100g/3½oz Butter' }]);
});

test('finds the steps that use each ingredient', () => {
  const { ingredients } = build(
    ['Brown the chicken in the butter.', 'Add the stock and peanut butter.', 'Add the zucchini.'],
    ['4 chicken thighs', '1 tbsp butter', '200 ml chicken stock', '2 tbsp peanut butter', '1 courgette'],
  );
  expect(ingredients.map(({ stepIndexes }) => stepIndexes)).toEqual([[0], [0], [1], [1], [2]]);
});

test.each([
  ['Simmer for 10-12 mins.', [600]],
  ['Cook for 1 hour and 15 minutes.', [4500]],
  ['Cook for 45 minutes to 1 hour.', [2700]],
  ['Rest for half an hour, then fry for 30 seconds.', [1800, 30]],
  ['Boil for five minutes.', [300]],
  ['Braise for 1½ hours, stirring every 20 minutes.', [5400]],
  ['Cook a second batch. It keeps for 48 hours.', []],
])('finds the timers in "%s"', (step, expected) => {
  expect(build([step]).timers.map(({ seconds }) => seconds)).toEqual(expected);
});

describe('oven steps', () => {
  test('a preheat temperature carries to the baking step', () => {
    expect(
      build(['Heat the oven to 180C/160C fan/gas 4.', 'Mix.', 'Bake for 25 minutes.']).applianceSteps,
    ).toEqual([{ stepIndex: 2, program: 'conventional', tempC: 180, minutes: 25 }]);
  });

  test.each([
    ['Bake at 400°F for 20 minutes.', 'conventional', 200, 20],
    ['Roast at 160C fan for 1 hour.', 'fan', 160, 60],
    ['Cook in the oven at gas mark 6 for 15 min.', 'conventional', 200, 15],
    ['Heat the grill to 240 °C. Grill for 4 minutes.', 'grill', 240, 4],
    ['Fry for 5 minutes, then bake at 190 °C for 30 minutes.', 'conventional', 190, 30],
  ])('reads "%s"', (step, program, tempC, minutes) => {
    expect(build([step]).applianceSteps).toEqual([{ stepIndex: 0, program, tempC, minutes }]);
  });

  test.each([
    'Roast for 50 minutes, until the thigh reaches 74 °C.',
    'Bake for 28 minutes, until golden, with the filling bubbling and 74 °C.',
    'Roast to an internal temperature of 145°F, about 40 minutes.',
  ])('the temperature in "%s" is not an oven setting', (step) => {
    expect(build(['Preheat the oven to 220 °C.', step]).applianceSteps).toMatchObject([{ tempC: 220 }]);
  });

  test('a lowered temperature applies to later steps', () => {
    const steps = ['Bake at 220 °C for 10 minutes.', 'Reduce the heat to 170 °C.', 'Bake for 30 minutes.'];
    expect(build(steps).applianceSteps.map(({ tempC }) => tempC)).toEqual([220, 170]);
  });

  test.each([
    [['Heat the oil to 180 °C and fry for 3 minutes.']],
    [['Preheat the grill to 450°F.', 'Grill for 5 minutes.']],
    [['Heat the oven to 200 °C.', 'Let the roast rest for 10 minutes.']],
  ])('finds none in %j', (steps) => {
    expect(build(steps).applianceSteps).toEqual([]);
  });
});
