import { normalizeName } from '../names';
import { memoize } from './memoize';

const WORD_CACHE_SIZE = 10_000;
const APOSTROPHES = /['’]/g;
const SEPARATORS = /[\s!-$(-/:-@[-`{-~®™©–—“”•]+/;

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
  ['lasagne', 'lasagna'],
  ['pitta', 'pita'],
  ['tinned', 'canned'],
  ['veg', 'vegetable'],
  ['whisky', 'whiskey'],
  ['yoghurt', 'yogurt'],
]);

const normalizeWord = memoize((word) => {
  const singular = normalizeName(word);
  return SPELLINGS.get(singular) ?? singular;
}, WORD_CACHE_SIZE);

/** Splits `text` into lowercase words without punctuation. */
export function splitWords(text: string): string[] {
  return text.toLowerCase().replace(APOSTROPHES, '').split(SEPARATORS).filter(Boolean);
}

/** Splits `text` into singular, unaccented words with one spelling for both dialects. */
export function tokenize(text: string): string[] {
  return splitWords(text).map(normalizeWord);
}

/** Returns the key under which `text` is indexed. */
export function createKey(text: string): string {
  return tokenize(text).join(' ');
}
