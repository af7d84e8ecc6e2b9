import { parseRecipeText } from './recipeText';
import { parseScannedPage } from './scannedPage';

// The misreadings are the recognition engine's own, on rendered pages.
const parseLines = (...lines) => parseScannedPage(lines.join('\n'));
const parseIngredients = (...lines) => parseLines('Soup of the day', 'Ingredients', ...lines).ingredientLines;

describe('amounts', () => {
  it.each([
    ['12 tsp salt', '1/2 tsp salt'],
    ['34 cup sugar', '3/4 cup sugar'],
    ['11/2 cups flour', '1 1/2 cups flour'],
    ['214 cups flour', '2 1/4 cups flour'],
    ['2/s cup oats', '2/3 cup oats'],
    ['21/2 Ib beef', '2 1/2 lb beef'],
    ['12 onion, diced', '1/2 onion, diced'],
  ])('repairs "%s"', (line, expected) => {
    expect(parseIngredients(line)).toEqual([expected]);
  });

  it.each(['12 eggs', '12 shrimp', '12 tbsp butter', '14 oz tomatoes', '112 g butter', '1%2 tsp thyme'])(
    'keeps "%s"',
    (line) => {
      expect(parseIngredients(line)).toEqual([line]);
    },
  );

  it('repairs nothing in pasted text', () => {
    expect(parseRecipeText('Ingredients\n12 tsp sugar').ingredientLines).toEqual(['12 tsp sugar']);
  });
});

describe('page headers', () => {
  it.each(['84SOUPS AND STEWS', 'PUDDINGS', '84'])('skips "%s" above the title', (header) => {
    expect(parseLines(header, 'Leek soup', '3 leeks').title).toBe('Leek soup');
  });

  it.each(['WEEKEND DINNERS 127', '52'])('skips "%s" below the steps', (footer) => {
    expect(parseLines('Toast', '2 slices bread', '1. Toast the bread.', footer).steps).toEqual([
      'Toast the bread.',
    ]);
  });

  it('skips a footer under the first of two columns', () => {
    expect(parseIngredients('3 leeks', '212 | The Family Table', 'Method', 'Fry them.')).toEqual(['3 leeks']);
  });

  it('keeps a title that starts with a number', () => {
    expect(parseLines('30 MINUTE DINNER', '3 leeks').title).toBe('30 minute dinner');
  });

  it('keeps the servings', () => {
    expect(parseLines('Oat cookies', 'MAKES 24', '200 g oats').servings).toBe(24);
  });
});

describe('wrapped lines', () => {
  it('joins a title of two lines and separates its words', () => {
    expect(parseLines('ROAST CHICKEN WITHLEMON AND', 'THYME', '2 lemons').title).toBe(
      'Roast chicken with lemon and thyme',
    );
  });

  it.each([
    ['a small bunch of flat-leaf', 'parsley, roughly chopped'],
    ['110g cold butter, cut into small', 'cubes'],
  ])('joins "%s" and "%s"', (first, second) => {
    expect(parseIngredients(first, second)).toEqual([`${first} ${second}`]);
  });

  it.each([
    ['a pinch of ground cinnamon', 'salt'],
    ['8 chicken thighs, bone in', '750g new potatoes'],
  ])('keeps "%s" and "%s" apart', (...lines) => {
    expect(parseIngredients(...lines)).toEqual(lines);
  });
});

it('reads an introduction that starts with an article as the description', () => {
  const introduction = 'A quiet soup for a cold evening. It keeps well.';
  expect(parseLines('Leek soup', introduction, '3 leeks').description).toBe(introduction);
});

it('starts a step at the next bare number, whatever its verb', () => {
  const { steps } = parseLines('Method', '1 Heat the oil.', '2 Tuck in the chicken, garlic and lemons.');
  expect(steps).toEqual(['Heat the oil.', 'Tuck in the chicken, garlic and lemons.']);
});

it('repairs a zero that was read for the letter o', () => {
  expect(parseLines('Method', 'Heat the 0ven to 190°C.').steps).toEqual(['Heat the oven to 190°C.']);
});
