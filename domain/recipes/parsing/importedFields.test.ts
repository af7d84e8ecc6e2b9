import {
  inferMealTypes,
  parseMinutes,
  parseServings,
  parseStepLines,
  splitInstructions,
} from './importedFields';

test.each([
  [['6'], 6],
  [['Serves 4-6'], 4],
  [['Serves four'], 4],
  [['10 to 12 servings'], 10],
  [['Makes about 18'], 18],
  [['Makes 2 dozen cookies'], 24],
  [['1 loaf', '8 servings'], 8],
  [['2 Portion(en)'], 2],
  [['9-inch pie'], null],
  [['500 g'], null],
  [['1.5 l'], null],
  [['0'], null],
  [[], null],
])('reads the yield %j as %j servings', (texts, expected) => {
  expect(parseServings(texts)).toBe(expected);
});

test.each([
  ['45', 45],
  ['1 hr 30 min', 90],
  ['1h30m', 90],
  ['20 mins, plus 1 hour chilling', 80],
  ['20-30 minutes', 20],
  ['', 0],
  ['1 Std. 20 Min.', null],
])('reads the time %j as %j minutes', (text, expected) => {
  expect(parseMinutes(text)).toBe(expected);
});

test('splits numbered steps that share a line', () => {
  expect(parseStepLines(splitInstructions('1. Mix well. 2. Bake at 180.'))).toEqual([
    'Mix well.',
    'Bake at 180.',
  ]);
});

test('keeps an amount that starts a step', () => {
  const step = '2 Eier trennen und das Eiweiß mit dem Zucker steif schlagen.';

  expect(parseStepLines([step])).toEqual([step]);
});

test('joins a sub-heading to the next step', () => {
  expect(parseStepLines(['For the sauce:', '', '1. Stir.'])).toEqual(['For the sauce: Stir.']);
});

test('keeps a last line that looks like a sub-heading', () => {
  expect(parseStepLines(['Stir.', 'To serve'])).toEqual(['Stir.', 'To serve']);
});

test('infers meal types from categories', () => {
  expect(inferMealTypes(['Main Course', 'Brunch ideas', 'Maine'])).toEqual(['breakfast', 'dinner']);
});
