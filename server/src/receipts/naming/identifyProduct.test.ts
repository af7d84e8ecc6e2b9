import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../../../domain';
import { identifyProduct } from './identifyProduct';

const identify = (description: string, details = {}) =>
  identifyProduct({
    description,
    department: null,
    taxFlags: '',
    isWeighed: false,
    isCounted: false,
    ...details,
  });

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
  ['NO SALT ADDED CORN', 'Canned corn'],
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

describe.each([
  [
    'a misread letter',
    { 'SOY HILK': 'Soy milk', LUEBERRIES: 'Blueberries', 'ACME EV00': 'Extra-virgin olive oil' },
  ],
  [
    'lost spaces',
    {
      KROSRCRM: 'Sour cream',
      PORKLNCHPBNLS: 'Pork loin chops',
      FBANANAS: 'Bananas',
      CUCUMBERXQZ: 'Cucumber',
    },
  ],
  ['a brand with a food word', { 'B CRCKR BRWN MIX': 'Brownie mix', 'CRACKER BARREL SHARP': 'Cheddar' }],
  ['a brand that implies the food', { 'RED BARON PEPPERONI': 'Pepperoni pizza', 'CADBURY BAR': 'Chocolate' }],
  ['a variety that implies the food', { 'KS CAGE FREE': 'Eggs', 'COSMIC CRISP': 'Red apples' }],
  ["a shop's own name", { 'FIESTA BLEND': 'Mexican cheese blend', 'BS BRST': 'Chicken breasts' }],
  ['a brand name in a variety', { 'GRANNY SMITH': 'Granny smith' }],
  ['a brand without its vowels', { 'TSTTS SCOOPS': 'Tortilla chips' }],
  ['milk as an ingredient', { 'WHOLE MILK RICOTTA': 'Ricotta' }],
  ['a cut-off word', { GORGO: 'Gorgonzola', 'ORG VEG RAV': 'Vegetable ravioli' }],
  ['a food word in a brand', { 'KRO BRD CHIX BR': 'Chicken breasts', 'EASY CK RICE': 'Rice' }],
  ['a seasoning after the food', { 'HAM HONEY': 'Ham', 'ALMONDS SEA SALT': 'Almonds' }],
  ['the liquid in a can', { 'KIDNEY BEANS SPRING WATER': 'Kidney beans' }],
  ['unknown words beside the food', { 'SALAMI ZRBLO XQ ACMES': 'Salami' }],
  ['a product outside the catalog', { 'GRLC SCE': 'Garlic sauce' }],
  ['a misspelling', { ZUCHINNI: 'Zucchini', PARSELY: 'Parsley', CANTELOPE: 'Cantaloupe' }],
  ['a compound printed as two words', { 'LEMON GRASS': 'Lemon grass', 'WATER CRESS': 'Watercress' }],
  ['a flavor after the product', { 'SARDINES TOMATO': 'Sardines', 'ICE CREAM COOKIE DOUGH': 'Ice cream' }],
  ['a product form after the flavor', { 'PEANUT CARAMEL BAR': 'Protein bars' }],
  ['a flavor that is part of the name', { 'SOUP TOMATO': 'Tomato soup' }],
  [
    'a flavor after a snack brand',
    { 'CLIF CHOC CHIP': 'Protein bars', 'HERSHEYS CHOC CHIP': 'Chocolate chips' },
  ],
  ['a second brand as the flavor', { 'MILKA OREO': 'Chocolate' }],
  ['a noun for a group of foods', { 'MANGO FRUIT': 'Mangoes', 'HERBS BASIL': 'Basil' }],
  ['a cut that is usually beef', { 'PORK SIRLOIN': 'Pork', 'LAMB RUMP': 'Lamb' }],
  ['a cut of another animal', { 'VEAL BRISKET': 'Veal', 'DUCK WINGS': 'Duck' }],
  ['a remark in brackets', { 'DUCK EGGS (SOFT YOLK)': 'Duck eggs' }],
  ['a regional name', { 'GAI CHOY': 'Gai choy', 'TRIM MILK': 'Skim milk', 'EYE FILLET': 'Beef tenderloin' }],
  [
    'a flavor and a brand without a noun',
    { 'STRAWBERRY ZINGERS': 'Snack cakes', 'SHASTA LIME': 'Lime soda' },
  ],
  ['a short brand after the food', { 'RED ONIONS SMA': 'Red onions', 'CARROTS ROB': 'Carrots' }],
  ['two ones in place of a double l', { Torti11as: 'Tortillas' }],
  ['an unknown plural after a plural food', { 'ZRBLO CARROTS ZINGERS': 'Carrots' }],
  ['a food in two languages', { 'ZRBLO BLUEBERRIES BLEUETS': 'Blueberries' }],
  ['a food and one more letter', { 'LEMON CHEESEC': 'Lemon cheesecake' }],
  ['the cut of a rare animal', { 'VEAL EXTRA LEAN GROUND': 'Ground veal' }],
  ['a sandwich before its fillings', { 'SANDWICH TURKEY TOMATO': 'Sandwich' }],
  ['a fat percentage', { 'MILK CHOCOLATE 2%': 'Chocolate milk' }],
  ['a general noun before its kind', { 'PASTA RAVIOLI CRAB': 'Crab ravioli' }],
  ['a brand of drink', { 'GREY GOOSE': 'Vodka', SPEIGHTS: 'Beer' }],
  ['a repeated misreading', { 'SPICY HUHHUS': 'Hummus', 'NAGNUN CLASSIC': 'Ice cream bars' }],
  ['a tax flag joined to a cut-off word', { 'BASMATI RICF': 'Basmati rice' }],
  ['a tax flag that would complete a brand', { 'SKIM MILK A': 'Skim milk' }],
  ['initials joined to a word', { 'LHFISH FINGERS': 'Fish fingers', SPASTA: 'Pasta' }],
  ['the initial of a cut-off noun', { 'APPLE J': 'Apple juice', ORANGEJ: 'Orange juice' }],
  ['a cut-off noun that fits several foods', { 'RICE C': 'Rice' }],
  ['a brand that resembles a noun', { 'CHIZ BANANAS': 'Bananas' }],
  ['a variety that is also a food', { 'TOMATOES MINI PEAR': 'Cherry tomatoes' }],
  ['a kind of the food that a brand implies', { 'TILDA JASMINE': 'Jasmine rice' }],
  ['an ingredient after a cereal brand', { 'CHEX RICE': 'Cereal' }],
  ['a cut-off flavor after a snack brand', { 'DORITOS COO': 'Doritos' }],
  ['an abbreviation that is also a brand', { 'ORG CARR': 'Carrots' }],
  ['a shape after the food', { 'ALMOND CLUSTERS': 'Cereal' }],
  ['a sandwich after its bread', { 'BAGEL SANDWICH': 'Sandwich' }],
  ['a word that non-food shares', { 'GARLIC BULB': 'Garlic' }],
  ['a lost first letter', { 'NIONS YLW': 'Yellow onions', ALSA: 'Salsa' }],
  ['a replaced first letter', { 'RIXED NUTS': 'Mixed nuts' }],
  ['a misread short word in a name', { 'SOUR ORM': 'Sour cream', 'FRIED FICE': 'Fried rice' }],
  ['a digit in place of a letter', { 'FI5H CAKE': 'Fish cakes', 'GRN0 BEEF': 'Ground beef' }],
  ['a count joined to a word', { EGGS6: 'Eggs' }],
  ['a word that is misread and cut off', { CAULIFLOH: 'Cauliflower', PRUSCIU: 'Prosciutto' }],
  ['an abbreviation that fits a frequent and a rare food', { BROCCL: 'Broccoli', CELER: 'Celery' }],
  ['every word of a name cut off', { 'BAL VINE': 'Balsamic vinegar', 'SPA WATE': 'Sparkling water' }],
  ['a participle without its ending', { 'CRUSH TOMATO': 'Crushed tomatoes' }],
  ['three letters of the last word', { 'ZRBLO FRESH MIL': 'Milk' }],
  ['a store brand joined to an abbreviation', { GVCRCKRS: 'Crackers' }],
  ['a digit in a brand', { 'V8 ORIGINAL': 'Tomato juice' }],
  ['a descriptor that makes another food', { 'HOT PEPPERS': 'Hot peppers' }],
  ['a flavor of several foods', { 'RICE CAKES S&V': 'Rice cakes' }],
  ['a misread word joined to another', { CHEEZITVEND: 'Cheese crackers', ZRBLOZUCHINI: 'Zucchini' }],
  ['two lost first letters', { MATOES: 'Tomatoes' }],
  ['a lost consonant', { 'GEENS COLLARD': 'Collard greens' }],
  ['a plural before a product form', { 'POTATOES SALAD': 'Salad potatoes' }],
  ['a package after a herb', { 'THYME POT': 'Fresh thyme' }],
  ['a contraction', { 'DEVON CSTD': 'Custard' }],
  ['an abbreviated brand', { 'CATH CITY': 'Cheese', 'STOUF FAMILY SIZE': 'Frozen meal' }],
  ['an unknown brand that contains a food', { 'CHIPWORTH GRAPES': 'Grapes' }],
  ['an unknown brand that resembles a known one', { 'KINGSMILE EGGS': 'Eggs' }],
  ['a food that is no flavor of its brand', { 'FOSTERS CHICKEN': 'Chicken', 'JACKSONS ONIONS': 'Onions' }],
  ['a meat as the flavor of a savory brand', { 'PROGRESSO CHICKEN': 'Chicken soup' }],
  ['a kind that a brand completes', { 'LINDT MILK': 'Milk chocolate', 'MISSION FLOUR': 'Flour tortillas' }],
  ['a staple before an unknown variety', { 'CHEESE ZRBLO': 'Cheese' }],
  [
    'a product form of several words',
    { 'COOKIE DOUGH ICE CREAM': 'Ice cream', 'POUND CAKE MIX': 'Cake mix' },
  ],
  ['a product form that another name starts with', { 'CHEESE PIZZA': 'Cheese pizza' }],
  ['a product form in a clause', { 'PEARS IN JUICE': 'Canned pears' }],
  ['words joined in camel case', { ZrbloBsmtRice: 'Basmati rice' }],
  ['two short abbreviations joined', { GVPROTEBAR: 'Protein bars', ORGREDONS: 'Red onions' }],
  ['a short food printed as two words', { 'ORG TU NA': 'Tuna' }],
  [
    'an unknown brand that ends in a known one',
    { 'ELMHURSTON HEAVY CREAM': 'Heavy cream', 'OAKHURST BOK CHOY': 'Bok choy' },
  ],
  ['a plural without its last letter', { 'CURLY FRIE': 'Curly fries' }],
  ['a short word that is misread and cut off', { 'FRESH CHICX': 'Chicken' }],
  ['a misread abbreviation', { STRAUBRY: 'Strawberries' }],
  ['a food repeated at the end', { 'CELERY SALT CELERY': 'Celery salt' }],
  ['any flavor after a product form of several words', { 'ICE CREAM WHISKEY': 'Ice cream' }],
  ['a flavor inside a name', { 'CHOCOLATE CARAMEL BAR': 'Chocolate bar' }],
  ['a singular that is no kind of fruit', { 'JUICE ORANGE': 'Orange juice' }],
  ['the noun first', { 'BEANS BAKED NAVY': 'Baked beans', 'CHEESE PARM ROM': 'Parmesan cheese' }],
  ['a noun that only classifies the food', { 'HUMMUS DIP': 'Hummus', 'WINE MERLOT': 'Merlot' }],
  ['an animal after its product', { 'BOLOGNA BEEF': 'Beef bologna' }],
  ['milk after another product form', { 'YOGURT GREEK WHOLE MILK': 'Greek yogurt' }],
  ['an ambiguous abbreviation of one product form', { 'ZRBLO CHP': 'Chips' }],
  ['a consonant skeleton among looser abbreviations', { 'GRND CMN': 'Ground cumin' }],
  ['a portion after the food', { 'MOZZARELLA BALLS': 'Fresh mozzarella' }],
  ['milk after a cheese', { 'MOZZARELLA WHOLE MILK': 'Mozzarella' }],
  ['a variety that resembles a product form', { 'CROWDER PEAS': 'Black-eyed peas' }],
  ["another product of a brand's maker", { 'OCEAN SPRAY DRIED CRANBERRIES': 'Dried cranberries' }],
  ['a longer name after a product form', { 'BRIOCHE HOT DOG BUNS': 'Hot dog buns' }],
  ['a flavor that would make a name across another word', { 'LEMON CAKE PROTEIN BARS': 'Protein bars' }],
  ['a name out of order that ends in a product form', { 'PUMPKIN SPICE PIE': 'Pumpkin pie' }],
  ['a plural fruit before an unknown word', { 'ZRBLO LEMONS XQZT': 'Lemons' }],
  ['a flavor and an unknown word after the product', { 'ICE CREAM STRAWBERRY ZRBLO': 'Ice cream' }],
  ['descriptors before a closer modifier', { 'LOW FAT CONDENSED MILK': 'Condensed milk' }],
  ['an unknown brand that resembles a flavor', { 'MARLOW PIZZA': 'Pizza' }],
  ['a misread plural in "oes"', { 'ROMA TOMATDES': 'Roma tomatoes' }],
  ['an abbreviation that looks like a plural', { 'ZRBLO RAIS': 'Raisins' }],
  ['a sandwich after its filling', { 'HAM SANDWICH': 'Sandwich' }],
  ['a misreading that also resembles a rare word', { 'ZRBLO HANDAR': 'Mandarins' }],
  [
    "a supermarket's product line",
    {
      'DAIRYLEA DUNKERS': 'String cheese',
      'HEINZ BEANZ': 'Baked beans',
      PERLENBACHER: 'Lager',
      'SARG ULTRA THIN': 'Cheese',
      'TATTIE SCONES': 'Potato cakes',
    },
  ],
  ['the start of a word among looser abbreviations', { 'CHICKEN BRE': 'Chicken breasts' }],
  ['a cut-off word that fits an everyday and a rare food', { 'GRND B': 'Ground beef' }],
  ['a long start that also resembles a frequent word', { NECTARI: 'Nectarines' }],
  ['a misread irregular plural', { 'CURLY FPIES': 'Curly fries' }],
])('with %s', (_, namesByDescription) => {
  test.each(Object.entries(namesByDescription))('names "%s" as "%s"', (description, name) => {
    expect(identify(description)).toMatchObject({ name, isFood: true });
  });
});

test.each(['SANDWICH HAM', 'SANDWICH CREMES MINT CHOCOLATE', 'ICE CREAM SANDWICH MINT CHOCOLATE'])(
  'does not name "%s" a sandwich',
  (description) => {
    expect(identify(description).name).not.toBe('Sandwich');
  },
);

test('takes a flavor word for the food when the product is weighed', () => {
  expect(identify('MANGO ZRBLO', { isWeighed: true }).name).toBe('Mangoes');
});

test('does not name a food by the digits beside another script', () => {
  expect(identify('кефир 1%')).toMatchObject({ name: 'Кефир 1%', food: null });
});

test('cuts a name that grows past the limit in lowercase', () => {
  expect(identify('İ'.repeat(LIMITS.nameLength)).name).toHaveLength(LIMITS.nameLength);
});

test('takes pepper for the vegetable when it is counted', () => {
  expect(identify('PEPPER', { isCounted: true }).name).toBe('Bell peppers');
});

test('takes pepper for the vegetable under Produce', () => {
  expect(identify('PEPPER', { department: 'produce' }).name).toBe('Bell peppers');
});

test.each([
  ['XQ ZRBL', 'Xq zrbl'],
  ['ACME QQ CHS', 'Acme qq chs'],
  ['NOODLES SPICY CLAM', 'Noodles spicy clam'],
  ['ALMD YGIRT', 'Almd ygirt'],
  ['STOUF ZRBLO', 'Stouf zrblo'],
  ['CHKN ZRBLO', 'Chkn zrblo'],
  ['MORNING MOUNTAIN', 'Morning mountain'],
  ['PASSPORT', 'Passport'],
  ['PICNIC HAMPER', 'Picnic hamper'],
  ['PICTURE', 'Picture'],
  ['PAW PATROL', 'Paw patrol'],
  ['CHEESE BOARD', 'Cheese board'],
  ['HORTONIA', 'Hortonia'],
  ['ZRBLO EGGLESS', 'Zrblo eggless'],
  ['ZRBLO NO SUGAR', 'Zrblo no sugar'],
  ['ZRBLO BIG', 'Zrblo big'],
])('keeps the printed text of "%s"', (description, name) => {
  expect(identify(description)).toMatchObject({ name, food: null });
});

test.each([
  'LEMON DISH SOAP',
  'CAT FOOD TUNA',
  'SHAMPOO COCONUT',
  'AA BATTERIES',
  'PPR TOWELS',
  'FROZEN DOG TREATS',
])('marks "%s" as non-food', (description) => {
  expect(identify(description)).toMatchObject({ isFood: false, category: 'household' });
});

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
