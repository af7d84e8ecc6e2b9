import { expect, test } from 'vitest';
import { identifyProduct } from './identifyProduct';

const identify = (description: string, details = {}) =>
  identifyProduct({ description, department: null, taxFlags: '', ...details });

test.each([
  ['CHKN BRST BNLSS', 'Chicken breasts'],
  ['GV PNT BTR CRMY', 'Peanut butter'],
  ['ORG BBY SPNCH', 'Baby spinach'],
  ['STRWBRRY', 'Strawberries'],
  ['CAULIFL', 'Cauliflower'],
  ['SWT POTATO', 'Sweet potatoes'],
  ['BEEF GRND', 'Ground beef'],
  ['CARROTS JUICING', 'Carrots'],
  ['PEPPERS', 'Bell peppers'],
  ['JALAPENO PEPPERS', 'Jalapeño peppers'],
  ['PEPPERS JALAPENO', 'Jalapeño peppers'],
  ['SALTED PEANUT BUTTER', 'Peanut butter'],
  ['TOMATOES CRUSHED NO SALT', 'Crushed tomatoes'],
  ['NO SALT ADDED CORN', 'Corn'],
  ['OLIVES W/GARLIC', 'Olives'],
  ['FOTATO', 'Potatoes'],
  ['PEAR BAG ZINGER', 'Pears'],
  ['CRM CHS', 'Cream cheese'],
  ['COD FLT WILD', 'Cod'],
  ['CHBANI PEACH', 'Peach yogurt'],
  ['ACME OJ', 'Orange juice'],
  ['WH0LE M1LK', 'Whole milk'],
  ['CHICKENWINGS', 'Chicken wings'],
  ['ACMETUNA', 'Tuna'],
  ['SPAG HETTI', 'Spaghetti'],
  ['TUNA IN OLIVE OIL', 'Tuna'],
  ['FRZ PEAS', 'Frozen peas'],
  ['YOGURT PEACH', 'Peach yogurt'],
  ['CHOBANI PEACH', 'Peach yogurt'],
  ['MILK CHOCOLATE', 'Milk chocolate'],
  ['CHOCOLATE MILK', 'Chocolate milk'],
  ['P/APPLE CHUNKS', 'Pineapple'],
  ['B/S THIGHS', 'Chicken thighs'],
  ['8ANANAS', 'Bananas'],
  ['MlLK', 'Milk'],
  ['POTATO SEBAGO', 'Potatoes'],
  ['MARIS PIPER', 'Potatoes'],
  ['TILLAMOOK BUTTER', 'Butter'],
  ['ACME TOM', 'Tomatoes'],
  ['HOT DOG BUNS', 'Hot dog buns'],
])('expands "%s" to "%s"', (description, name) => {
  expect(identify(description)).toMatchObject({ name, isFood: true });
});

test.each([
  ['XQ ZRBL', 'Xq zrbl'],
  ['ACME QQ CHS', 'Acme qq chs'],
  ['STRAWBERRY ZINGERS', 'Strawberry zingers'],
  ['GALA ZINGERS', 'Gala zingers'],
  ['SHASTA LIME', 'Shasta lime'],
  ['CHKN ZRBLO', 'Chkn zrblo'],
  ['PICNIC HAMPER', 'Picnic hamper'],
])('keeps the printed text of "%s"', (description, name) => {
  expect(identify(description)).toMatchObject({ name, food: null });
});

test.each(['LEMON DISH SOAP', 'CAT FOOD TUNA', 'SHAMPOO COCONUT', 'AA BATTERIES', 'PPR TOWELS'])(
  'marks "%s" as non-food',
  (description) => {
    expect(identify(description)).toMatchObject({ isFood: false, category: 'household' });
  },
);

test('marks an unknown product as non-food when it is taxed and has no food flag', () => {
  expect(identify('XQ ZRBL', { taxFlags: 'X' }).isFood).toBe(false);
});

test('gives an unknown product the category of its department', () => {
  expect(identify('XQ ZRBL', { department: 'dairy' }).category).toBe('dairy');
});

test('gives an unknown product without a department the category of its brand', () => {
  expect(identify('SHASTA ZRBL').category).toBe('beverages');
});

test("prefers the household's correction to the catalog", () => {
  expect(identify('MILK', { correctedName: 'Oat milk' }).name).toBe('Oat milk');
});
