import pluralize from 'pluralize';
import {
  formatIngredientAmount,
  MEASURES,
  type ListItem,
  type RecipeIngredient,
  type UnitSystem,
} from '../../../domain';

const FRACTION_WORDS = new Map([
  ['⅛', 'an eighth'],
  ['¼', 'a quarter'],
  ['⅓', 'a third'],
  ['½', 'a half'],
  ['⅔', 'two thirds'],
  ['¾', 'three quarters'],
]);
const FRACTION_GLYPHS = [...FRACTION_WORDS.keys()].join('');

const UNIT_WORDS = new Map([
  ...Object.values(MEASURES).flatMap(({ abbreviation, name, plural }) =>
    abbreviation === null ? [] : [[abbreviation, { name, plural }] as const],
  ),
  ['°C', { name: 'degree Celsius', plural: 'degrees Celsius' }],
  ['°F', { name: 'degree Fahrenheit', plural: 'degrees Fahrenheit' }],
  ['cm', { name: 'centimeter', plural: 'centimeters' }],
  ['mm', { name: 'millimeter', plural: 'millimeters' }],
  ['min', { name: 'minute', plural: 'minutes' }],
  ['cup', MEASURES.cup],
  ['l', MEASURES.liter],
]);

const ABBREVIATED_AMOUNT = new RegExp(
  `([\\d${FRACTION_GLYPHS}][\\d.${FRACTION_GLYPHS}]{0,9})\\s?(${[...UNIT_WORDS.keys()].join('|')})(?!\\p{L})`,
  'gu',
);
const FRACTION = new RegExp(`(\\d ?)?([${FRACTION_GLYPHS}])`, 'g');

const AND_LIST = new Intl.ListFormat('en-GB', { type: 'conjunction' });
const OR_LIST = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export function joinWithAnd(phrases: string[]): string {
  return AND_LIST.format(phrases);
}

export function joinWithOr(phrases: string[]): string {
  return OR_LIST.format(phrases);
}

function spellAmount(amount: string, quantity: string, abbreviation: string): string {
  const unit = UNIT_WORDS.get(abbreviation);
  if (!unit) return amount;
  const oneUnit = `${/^[aeiou]/.test(unit.name) ? 'an' : 'a'} ${unit.name}`;
  if (quantity === '½') return `half ${oneUnit}`;
  if (FRACTION_WORDS.has(quantity)) return `${quantity} of ${oneUnit}`;
  return `${quantity} ${quantity === '1' ? unit.name : unit.plural}`;
}

/** Spells out unit abbreviations and fractions: "1½ tbsp" → "1 and a half tablespoons". */
export function spellOutAmounts(text: string): string {
  return text
    .replace(ABBREVIATED_AMOUNT, spellAmount)
    .replace(FRACTION, (_fraction, lastDigit: string | undefined, glyph: string) =>
      [lastDigit?.trim(), FRACTION_WORDS.get(glyph)].filter(Boolean).join(' and '),
    );
}

type SpokenItem = Pick<ListItem, 'name' | 'quantity' | 'unit'>;

/** Like `describeItemAmount`, but one pack is just the name: it can be a bottle, a jar or a can. */
export function describeItem(item: SpokenItem): string {
  return item.quantity === 1 && item.unit === 'pack' ? item.name : describeItemAmount(item);
}

/** Returns "milk", "6 eggs" or "2 liters of milk". */
export function describeItemAmount({ name, quantity, unit }: SpokenItem): string {
  if (quantity === null) return name;
  if (unit === 'pcs') return `${quantity} ${name}`;
  if (unit === 'pack') return `${quantity} ${quantity === 1 ? 'pack' : 'packs'} of ${name}`;
  // A converted amount, such as 907.185 g for two pounds, is too precise to say.
  const spokenQuantity = quantity >= 10 ? Math.round(quantity) : Number(quantity.toPrecision(3));
  return `${spellOutAmounts(`${spokenQuantity} ${unit}`)} of ${name}`;
}

export function describeIngredient(ingredient: RecipeIngredient, unitSystem: UnitSystem): string {
  const amount = spellOutAmounts(formatIngredientAmount(ingredient, unitSystem));
  const { name, quantity, unit, note } = ingredient;
  const isCount = quantity !== null && unit === null;
  // Scaling can change the grammatical number: 1 egg becomes 2 eggs.
  const phrase = isCount
    ? `${amount} ${quantity > 1 ? pluralize.plural(name) : pluralize.singular(name)}`
    : [amount, name].filter(Boolean).join(' of ');
  return note ? `${phrase}, ${spellOutAmounts(note)}` : phrase;
}
