import { findItemProblem, parseItemText } from './itemText';

describe('parseItemText', () => {
  test.each([
    ['2 kg potatoes', 'potatoes', 2, 'kg'],
    ['potatoes 2kg', 'potatoes', 2, 'kg'],
    ['5 lemons', 'lemons', 5, 'pcs'],
    ['lemons x5', 'lemons', 5, 'pcs'],
    ['5lemons', 'lemons', 5, 'pcs'],
    ['4 C batteries', 'C batteries', 4, 'pcs'],
    ['5x lemons', 'lemons', 5, 'pcs'],
    ['eggs, 12', 'eggs', 12, 'pcs'],
    ['Milk (2 l)', 'Milk', 2, 'l'],
    ['1.5 L milk', 'milk', 1.5, 'l'],
    ['0,5 l cream', 'cream', 0.5, 'l'],
    ['1,000 g flour', 'flour', 1000, 'g'],
    ['1 1/2 lb beef', 'beef', 680, 'g'],
    ['1 lb 2 oz beef', 'beef', 510, 'g'],
    ['2-3 apples', 'apples', 3, 'pcs'],
    ['3 x 400g tomatoes', 'tomatoes', 1200, 'g'],
    ['2 400g tins of tomatoes', 'tomatoes', 800, 'g'],
    ['2 cola 330ml', 'cola', 660, 'ml'],
    ['6-pack of beer', 'beer', 6, 'pcs'],
    ['2 packs of pasta', 'pasta', 2, 'pack'],
    ['2 l 2% milk', '2% milk', 2, 'l'],
    ['a dozen eggs', 'eggs', 12, 'pcs'],
    ['half a dozen eggs', 'eggs', 6, 'pcs'],
    ['two litres of milk', 'milk', 2, 'l'],
    ['half a kilo of carrots', 'carrots', 0.5, 'kg'],
    ['a kilo and a half of flour', 'flour', 1.5, 'kg'],
    ['two hundred and fifty grams of butter', 'butter', 250, 'g'],
    ['a gallon of milk', 'milk', 3.785, 'l'],
    ['a bag of rice', 'rice', 1, 'pack'],
    ['loaf of bread', 'bread', 1, 'pcs'],
    ['a couple of limes', 'limes', 2, 'pcs'],
    ['an onion', 'onion', 1, 'pcs'],
    ['the milk', 'milk', null, null],
    ['some more coffee.', 'coffee', null, null],
  ])('reads the amount of "%s"', (text, name, quantity, unit) => {
    expect(parseItemText(text)).toMatchObject({ name, quantity, unit });
  });

  test.each([
    '5 spice powder',
    'five spice',
    '00 flour',
    'flour 00',
    '2% milk',
    'milk 2%',
    '9 volt battery',
    '7up',
    '7 Up',
    'half and half',
    'half fat crème fraîche',
    '80/20 ground beef',
    'nappies size 4',
    'vitamin B12',
    'pound cake',
    '__proto__',
  ])('keeps the name "%s" intact', (name) => {
    expect(parseItemText(name)).toMatchObject({ name, quantity: null, unit: null });
  });

  test('categorizes the name', () => {
    expect(parseItemText('2 kg potatoes').category).toBe('produce');
  });

  test('categorizes produce in a can as canned', () => {
    expect(parseItemText('2 cans of peaches').category).toBe('canned');
  });
});

test.each([
  ['2 kg', 'name_missing'],
  ['a'.repeat(121), 'name_too_long'],
  ['0 eggs', 'quantity_too_small'],
  ['2000000 eggs', 'quantity_too_large'],
  ['1000000 eggs', null],
])('findItemProblem reports the limit that "%s" exceeds', (text, problem) => {
  expect(findItemProblem(parseItemText(text))).toBe(problem);
});

test('an emoji after the amount does not hide it', () => {
  expect(parseItemText('milk 2l 🥛')).toMatchObject({ name: 'milk', quantity: 2, unit: 'l' });
});
