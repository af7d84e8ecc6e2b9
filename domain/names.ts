import pluralize from 'pluralize';

// pluralize returns an incorrect singular for the words in these two tables.
const INVARIANT_WORDS = new Set([
  'asparagus',
  'citrus',
  'couscous',
  'grits',
  'hummus',
  'houmous',
  'molasses',
  'octopus',
  'swiss',
]);
const SINGULARS = new Map([
  ['brioches', 'brioche'],
  ['brownies', 'brownie'],
  ['chilies', 'chili'],
  ['chillies', 'chilli'],
  ['cookies', 'cookie'],
  ['ganaches', 'ganache'],
  ['quiches', 'quiche'],
  ['rutabagas', 'rutabaga'],
  ['smoothies', 'smoothie'],
  ['veggies', 'veggie'],
]);

/** Lowercase ASCII words with single spaces. Most names are of this form, which needs no cleaning. */
export const PLAIN_NAME = /^[a-z]+(?: [a-z]+)*$/;

/** A symbol or emoji, a skin tone, a joiner or a variation selector. */
const SYMBOL = /\p{So}|[\u{1f3fb}-\u{1f3ff}]|\u200d|\ufe0f/gu;

function singularizeWord(word: string): string {
  if (!word.endsWith('s') || word.length < 3 || INVARIANT_WORDS.has(word)) return word;
  return SINGULARS.get(word) ?? pluralize.singular(word);
}

/** Trims `text` and collapses each run of white space and control characters to one space. */
export function cleanName(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Cleans `name` and removes its emoji, unless it has nothing else. */
export function removeSymbols(name: string): string {
  return cleanName(name.replace(SYMBOL, ' ')) || cleanName(name);
}

/** Returns the comparison key of a name: lowercase, without accents or emoji, each word singular. */
export function normalizeName(name: string): string {
  const plainName = PLAIN_NAME.test(name) ? name : removeAccents(removeSymbols(name).toLowerCase());
  return plainName.split(' ').map(singularizeWord).join(' ');
}

export function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}
