import { DESCRIPTORS, findExactFood, PART_WORDS, PORTION_WORDS, tokenize } from '../catalog';
import { cleanName, normalizeName } from '../names';
import { MAX_ITEM_TEXT_LENGTH, parseItemText, type ParsedItem } from './itemText';
import { removeListMarker, splitLines } from './lines';

/** A semicolon, or a comma that is not between two digits, outside parentheses. */
const ITEM_SEPARATOR = new RegExp(String.raw`(?:;|,(?!\d)|(?<!\d),)(?![^(]{0,${MAX_ITEM_TEXT_LENGTH}}\))`);

/** Phrases in which "and" does not separate two items, in addition to the catalog's names. */
const INSEPARABLE_PHRASE = new RegExp(
  `\\b(?:${[
    'mac(?:aroni)? and cheese',
    'half and half',
    'sweet and sour',
    'salt and vinegar \\w+',
    '(?:cheese|cream|sage) and (?:onion|chive) (?:crisps|chips|dip|stuffing|pasty)',
    'cookies and cream',
    'fruit and (?:nut|fibre|fiber)',
    'pork and beans',
    'ben and jerry',
    'head and shoulders',
    'arm and hammer',
    'm and m',
    'hundred and \\w+',
    '(?:\\d|one|two|three|four|five|kilo|pound|litre|liter|pint)s? and a (?:half|quarter) ',
  ].join('|')})`,
  'i',
);

function isOneItem(first: string, second: string): boolean {
  if (first.length + second.length > MAX_ITEM_TEXT_LENGTH) return false;
  const afterLastConjunction = first.split(' and ').at(-1);
  if (INSEPARABLE_PHRASE.test(`${afterLastConjunction} and ${second}`)) return true;
  // The catalog may list two foods that recipes name together, such as "salt and pepper".
  const areBothFoods = findExactFood(parseItemText(first).name) && findExactFood(second);
  return !areBothFoods && Boolean(findExactFood(parseItemText(`${first} and ${second}`).name));
}

function splitOnConjunctions(phrase: string): string[] {
  const itemTexts: string[] = [];
  for (const part of phrase.replace(/^(?:and|plus) /i, '').split(/ (?:and|plus) /i)) {
    const previous = itemTexts.at(-1);
    if (previous !== undefined && isOneItem(previous, part))
      itemTexts.splice(-1, 1, `${previous} and ${part}`);
    else itemTexts.push(part);
  }
  return itemTexts;
}

function containsItem(text: string): boolean {
  return /[\p{L}\p{N}\p{So}]/u.test(text);
}

/** Returns whether `phrase` only describes the item before it: "2 l", "finely chopped", "skimmed" after "milk". */
function isQualifier(phrase: string, previousText: string): boolean {
  const { name } = parseItemText(phrase);
  if (name === '') return true;
  if (findExactFood(name) || !/\p{L}/u.test(name) || previousText.length > MAX_ITEM_TEXT_LENGTH) return false;
  const isQualifierWord = (word: string) =>
    DESCRIPTORS.has(word) || PART_WORDS.has(word) || PORTION_WORDS.has(word) || /^\d/.test(word);
  return (
    tokenize(name).every(isQualifierWord) ||
    findExactFood(`${name} ${parseItemText(previousText).name}`) !== null
  );
}

function splitOnSeparators(text: string): string[] {
  const phrases: string[] = [];
  for (const phrase of text.split(ITEM_SEPARATOR).map(cleanName).filter(containsItem)) {
    const previous = phrases.at(-1);
    if (previous !== undefined && isQualifier(phrase, previous))
      phrases.splice(-1, 1, `${previous}, ${phrase}`);
    else phrases.push(phrase);
  }
  return phrases;
}

/** A typed "and" separates only known foods, since it is as often part of a product's name. */
function splitKnownFoods(phrase: string): string[] {
  const itemTexts = splitOnConjunctions(phrase);
  const areAllFoods = itemTexts.every((itemText) => findExactFood(parseItemText(itemText).name));
  return areAllFoods || itemTexts.length === 1 ? itemTexts : [phrase];
}

/**
 * Parses typed or pasted text. Several lines are one item each, without blank lines and headings ("Dairy:").
 * A single line can enumerate items: "milk, eggs and bread".
 */
export function parseTypedItems(text: string): ParsedItem[] {
  const lines = splitLines(text).map(removeListMarker).filter(containsItem);
  const itemTexts =
    lines.length === 1
      ? lines.flatMap(splitOnSeparators).flatMap(splitKnownFoods)
      : lines.filter((line) => !line.endsWith(':'));
  return itemTexts.map(parseItemText);
}

const MAX_FOOD_WORD_COUNT = 4;
/** Singular names that, like plurals, do not describe a food after them, unlike "banana" in "banana muffins". */
const STANDALONE_SINGULARS = ['milk', 'bread'];

/** Returns the known foods that `words` name one after another, or null if they name anything else. */
function splitFoodSequence(words: string[]): string[] | null {
  for (let wordCount = Math.min(words.length, MAX_FOOD_WORD_COUNT); wordCount > 0; wordCount--) {
    const name = words.slice(0, wordCount).join(' ');
    if (!findExactFood(name)) continue;
    if (wordCount === words.length) return [name];

    const lastWord = words[wordCount - 1]?.toLowerCase() ?? '';
    const isPlural = lastWord.endsWith('s') && !normalizeName(lastWord).endsWith('s');
    const endsItem = isPlural || STANDALONE_SINGULARS.includes(lastWord);
    const laterNames = endsItem ? splitFoodSequence(words.slice(wordCount)) : null;
    return laterNames && [name, ...laterNames];
  }
  return null;
}

/** Assistants transcribe "milk, eggs and bread" without the comma. */
function splitUnpunctuated(phrase: string): string[] {
  const isSplittable = phrase.length <= MAX_ITEM_TEXT_LENGTH;
  return (isSplittable && splitFoodSequence(phrase.split(' '))) || [phrase];
}

/** Parses a spoken enumeration: "eggs, two litres of milk and bread" is three items. */
export function parseSpokenItems(text: string): ParsedItem[] {
  return splitOnSeparators(text).flatMap(splitOnConjunctions).flatMap(splitUnpunctuated).map(parseItemText);
}
