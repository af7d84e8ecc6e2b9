import {
  createKey,
  findExactFood,
  findFood,
  FRESH_CATEGORIES,
  listLineage,
  tokenize,
  type Food,
} from '../../../../domain';
import { findDietQualifier } from './dietQualifiers';
import { findName } from './model/features';
import { startsFiller } from './model/wordFrequencies';
import type { Selection } from './selectFood';
import { isClearReading } from './spelling/clarity';
import { ABBREVIATIONS } from './vocabulary/abbreviations';
import type { Word } from './words';

/** Foods that are named after their flavor: "peach yogurt". */
const FLAVORED_FOODS = new Set(
  tokenize(`
    yogurt juice soup broth stock cereal sauce dip dressing jam jelly cookies biscuits cake pie pizza muffins
    bagels tea soda syrup vinegar smoothie sausage salad ravioli tortellini dumplings burritos lasagna quiche
    pudding jerky kefir lemonade sorbet gelato risotto noodles chutney cheesecake
  `),
);
const FLAVOR_CATEGORIES = new Set(['dairy', 'meat', 'produce', 'seafood']);
/** Words that give a fresh food another shelf life. */
const PRESERVING_WORDS = new Set(['candied', 'canned', 'dried', 'pickled']);
const ANIMALS = new Set(tokenize('beef bison chicken duck goat lamb mutton pork turkey veal venison'));

/** Returns the catalog's name for `food` that the line prints, in the shop's dialect, else its main name. */
function findPrintedName(food: Food, { type, path }: Selection['candidate']): string {
  const names = type.food === food ? type.names : [];
  const catalogNames = names.filter(({ text, isInCatalog }) => isInCatalog && !ABBREVIATIONS.has(text));
  const words = path.arcs.flatMap((arc) => arc.words);
  return findName(catalogNames, words)?.text ?? food.name;
}

const isFlavor = (word: Word): boolean =>
  word.stem === 'vanilla' ||
  (!FLAVORED_FOODS.has(word.stem) &&
    !startsFiller(word) &&
    word.stem !== 'milk' &&
    FLAVOR_CATEGORIES.has(findExactFood(word.text)?.category ?? ''));

/** Returns `name` after its flavor, if `words` have exactly one: "peach yogurt", "sweet potato pie". */
function addFlavor(name: string, food: Food, words: readonly Word[]): string {
  const [flavor, ...otherFlavors] = words.filter(isFlavor);
  if (!flavor || otherFlavors.length > 0 || !FLAVORED_FOODS.has(createKey(name))) return name;
  const wordPair = `${words[words.indexOf(flavor) - 1]?.text ?? ''} ${flavor.stem}`.trim();
  const flavoredName = `${findExactFood(wordPair) ? wordPair : flavor.stem} ${name}`;
  return findFood(flavoredName)?.category === food.category ? flavoredName : name;
}

/** Returns the name of a meat with the animal in `words`, unless `food` implies it: "turkey ham", "veal shank". */
function addAnimal(name: string, food: Food, words: readonly Word[]): string {
  const [animal, ...otherAnimals] = words.filter(({ stem }) => ANIMALS.has(stem));
  if (!animal || otherAnimals.length > 0 || food.category !== 'meat' || !food.contains.includes('meat'))
    return name;
  const isImplied = listLineage(food).some((ancestor) => tokenize(ancestor.name).includes(animal.stem));
  const otherWords = name.split(' ').filter((word) => !ANIMALS.has(word));
  return isImplied ? name : [animal.stem, ...otherWords].join(' ');
}

/** Returns `name` after the way of preserving in `words`: "frozen corn", "pickled cabbage". */
function addPreservation(name: string, food: Food, words: readonly Word[]): string {
  const nameStems = tokenize(name);
  const preservation = words.find(({ text }, index) => {
    if (nameStems.includes(text)) return false;
    const precedesName = nameStems.includes(words[index + 1]?.stem ?? '');
    const changesFood =
      findExactFood(`${text} ${name}`) || (precedesName && FRESH_CATEGORIES.has(food.category));
    return text === 'frozen' || (PRESERVING_WORDS.has(text) && changesFood);
  });
  return preservation ? `${preservation.text} ${name}` : name;
}

/** Returns the name of the selected food, with the words of `description` that change it. */
export function composeFoodName({ food, candidate }: Selection, description: string): string {
  const printedName = findPrintedName(food, candidate);
  if (food.category === 'household') return printedName;

  const words = candidate.path.arcs.filter(isClearReading).flatMap((arc) => arc.words);
  const name = addPreservation(addAnimal(addFlavor(printedName, food, words), food, words), food, words);
  const qualifier = findDietQualifier(description, food);
  return qualifier && !name.includes(qualifier) ? `${qualifier} ${name}` : name;
}
