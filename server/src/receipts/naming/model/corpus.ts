import { readdirSync, readFileSync } from 'node:fs';
import {
  DESCRIPTORS,
  findFood,
  FOODS,
  PART_WORDS,
  PORTION_WORDS,
  type Category,
  type Food,
} from '../../../../../domain';
import { parseFoodTable } from '../parseTable';
import { ABBREVIATIONS } from '../vocabulary/abbreviations';
import { MAKER_BRANDS, STORE_BRANDS } from '../vocabulary/brands';
import { REGIONAL_BRANDS, REGIONAL_DESCRIPTORS } from '../vocabulary/regionalFillers';
import { REGIONAL_NAMES } from '../vocabulary/regionalNames';
import { SHOP_DESCRIPTORS } from '../vocabulary/shopDescriptors';
import { SHOP_NAMES } from '../vocabulary/shopNames';
import { Vocabulary, type Word } from '../words';

// The directory lies beside this module both in src/ and in dist/.
const TITLE_DIRECTORY = new URL('./titles/', import.meta.url);
/** The key of the titles for merchandise outside the catalog. */
const MERCHANDISE_KEY = 'non-food';
/** Words that a receipt omits from a food's name: "MAC CHEESE". */
const CONNECTIVES = new Set(['and', 'in', 'of', 'the', 'with']);
/** How many titles each kind of phrase counts for. */
const PHRASE_WEIGHTS = { name: 2, synonym: 1, storeInitials: 4, maker: 0.3, organic: 150, fresh: 30 };
const MAX_STORE_INITIALS_LENGTH = 4;

export interface Phrase {
  words: Word[];
  weight: number;
}

export interface Name {
  text: string;
  stems: string[];
  /** Whether people use the name too, and not only shops. */
  isInCatalog: boolean;
}

/** What a printed line can be: a food of the catalog, other merchandise, or something unknown. */
export interface ProductType {
  food: Food | null;
  category: Category;
  /** The longest first. */
  names: Name[];
  /** Examples of what a till would print without abbreviations. They include the names. */
  titles: Phrase[];
}

const vocabulary = new Vocabulary();

const createType = (food: Food | null, category: Category): ProductType => ({
  food,
  category,
  names: [],
  titles: [],
});
const createPhrase = (text: string, weight: number): Phrase => ({
  words: vocabulary.addPhrase(text),
  weight,
});

function addName(type: ProductType, text: string, weight: number, isInCatalog: boolean): void {
  const title = createPhrase(text, weight);
  const stems = title.words.map(({ stem }) => stem).filter((stem) => !CONNECTIVES.has(stem));
  type.titles.push(title);
  type.names.push({ text, stems, isInCatalog });
}

const readTitleTables = () =>
  readdirSync(TITLE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.txt'))
    .sort()
    .flatMap((fileName) => parseFoodTable(readFileSync(new URL(fileName, TITLE_DIRECTORY), 'utf8')));

function loadProductTypes(): ProductType[] {
  const typesByFood = new Map(FOODS.map((food) => [food, createType(food, food.category)]));
  const merchandise = createType(null, 'household');
  function getType(key: string): ProductType {
    const food = findFood(key);
    const type = key === MERCHANDISE_KEY ? merchandise : food && typesByFood.get(food);
    if (!type) throw new Error(`The receipt vocabulary has the key "${key}", which is no catalog food.`);
    return type;
  }

  for (const [food, type] of typesByFood) {
    addName(type, food.name, PHRASE_WEIGHTS.name, true);
    for (const synonym of food.synonyms) addName(type, synonym, PHRASE_WEIGHTS.synonym, true);
  }
  for (const { food, phrases } of [...SHOP_NAMES, ...REGIONAL_NAMES])
    for (const name of phrases) addName(getType(food), name, PHRASE_WEIGHTS.synonym, false);
  for (const { food, phrases } of readTitleTables())
    getType(food).titles.push(...phrases.map((title) => createPhrase(title, 1)));

  for (const { names } of typesByFood.values())
    names.sort((first, second) => second.stems.length - first.stems.length);
  return [...typesByFood.values(), merchandise];
}

export const PRODUCT_TYPES: readonly ProductType[] = loadProductTypes();

/** A product that fits no type. Its words follow the frequencies of all titles. */
export const UNKNOWN_TYPE = createType(null, 'other');

const splitList = (list: string): string[] => list.trim().split(/\s*[,\n]\s*/);
const SHOP_WORDS = `${SHOP_DESCRIPTORS} ${REGIONAL_DESCRIPTORS}`.trim().split(/\s+/);

/** Shops, makers of many foods and descriptors, which may stand in the title of any product. */
export const FILLERS: readonly Phrase[] = [
  ...splitList(STORE_BRANDS).map((brand) =>
    createPhrase(brand, brand.length <= MAX_STORE_INITIALS_LENGTH ? PHRASE_WEIGHTS.storeInitials : 1),
  ),
  ...splitList(MAKER_BRANDS + REGIONAL_BRANDS).map((brand) => createPhrase(brand, PHRASE_WEIGHTS.maker)),
  ...[...new Set([...DESCRIPTORS, ...PART_WORDS, ...PORTION_WORDS, ...SHOP_WORDS])].map((word) =>
    createPhrase(word, 1),
  ),
  createPhrase('organic', PHRASE_WEIGHTS.organic),
  createPhrase('fresh', PHRASE_WEIGHTS.fresh),
];

/** The meanings of each listed abbreviation, the likeliest first. */
export const MEANINGS_BY_ABBREVIATION: ReadonlyMap<string, Word[][]> = new Map(
  [...ABBREVIATIONS].map(([abbreviation, meanings]) => [
    abbreviation,
    meanings.map((meaning) => vocabulary.addPhrase(meaning)),
  ]),
);

/** The words of all titles, fillers and meanings. */
export const WORDS_BY_SPELLING: ReadonlyMap<string, Word> = vocabulary.wordsBySpelling;
