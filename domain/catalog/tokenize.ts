import { normalizeName, PLAIN_NAME, removeSymbols } from '../names';
import { memoize } from './memoize';
import { createWordSet, isKeyword } from './vocabulary';

const WORD_CACHE_SIZE = 10_000;
const APOSTROPHES = /['’]/g;
const WORD = /[^\s!-$(-/:-@[-`{-~®™©–—“”•]+/g;

/** Maps the singular of a variant spelling to the spelling used in keys. */
const SPELLINGS = new Map([
  ['&', 'and'],
  ['n', 'and'],
  ['barbeque', 'barbecue'],
  ['bbq', 'barbecue'],
  ['chile', 'chili'],
  ['chilli', 'chili'],
  ['choc', 'chocolate'],
  ['doughnut', 'donut'],
  ['filet', 'fillet'],
  ['flavored', 'flavor'],
  ['flavour', 'flavor'],
  ['flavoured', 'flavor'],
  ['gummi', 'gummy'],
  ['lasagne', 'lasagna'],
  ['pitta', 'pita'],
  ['tinned', 'canned'],
  ['veg', 'vegetable'],
  ['whisky', 'whiskey'],
  ['yoghurt', 'yogurt'],
]);

/** Plurals and brands whose singular is an adjective or another word. */
const DISTINCT_PLURALS = createWordSet(
  'cremes crisps dills frenchs greens hunts minis mints pops sours straws sweets tenders thins toasts',
);

const normalizeWord = memoize((word) => {
  if (DISTINCT_PLURALS.has(word)) return word;
  const singular = normalizeName(word);
  return SPELLINGS.get(singular) ?? singular;
}, WORD_CACHE_SIZE);

/** Splits `text` into lowercase words without punctuation or emoji. */
export function splitWords(text: string): string[] {
  if (PLAIN_NAME.test(text)) return text.split(' ');
  return removeSymbols(text).toLowerCase().replace(APOSTROPHES, '').match(WORD) ?? [];
}

/** Splits `text` into singular, unaccented words with one spelling for both dialects. */
export function tokenize(text: string): string[] {
  const words = splitWords(text);
  const tokens = words.map(normalizeWord);
  // Without a variety before it, "pepper" is the spice and "peppers" the vegetable.
  const index = words.indexOf('peppers');
  if (index !== -1 && tokens.slice(0, index).every((token) => !isKeyword(token))) {
    tokens.splice(index, 0, 'bell');
  }
  return tokens;
}

/** Returns the key under which `text` is indexed. */
export function createKey(text: string): string {
  return tokenize(text).join(' ');
}
