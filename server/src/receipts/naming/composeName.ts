import {
  findExactFood,
  findFood,
  IMITATION_WORDS,
  PROCESSING_WORDS,
  tokenize,
  type Food,
} from '../../../../domain';
import type { Path } from './model/decode';
import { findName } from './model/features';
import { isFiller } from './model/wordFrequencies';
import type { Selection } from './selectFood';
import type { Arc } from './spelling/lattice';
import { ABBREVIATIONS } from './vocabulary/abbreviations';
import { UNKNOWN, type Word } from './words';

const MAX_CLOSE_COST = { total: 5, perLetter: 1.5 };
const MAX_CLEAR_DETOUR = 1;

/** Foods that are named after their flavor: "peach yogurt". */
const FLAVORED_FOODS = new Set(
  tokenize(`
    yogurt juice soup broth stock cereal sauce dip dressing jam jelly cookies biscuits cake pie pizza muffins
    bagels tea soda syrup vinegar smoothie sausage salad ravioli tortellini dumplings burritos lasagna quiche
    pudding jerky kefir lemonade sorbet gelato risotto noodles chutney cheesecake
  `),
);
const FLAVOR_CATEGORIES = new Set(['dairy', 'meat', 'produce', 'seafood']);

/** Returns whether `arc` reads its text as known words with few edits. */
export const isCloseReading = ({ words, start, end, cost }: Arc): boolean =>
  !words.includes(UNKNOWN) &&
  cost <= Math.min(MAX_CLOSE_COST.total, MAX_CLOSE_COST.perLetter * (end - start));

/** A clear reading is close, and about the likeliest one even without context. */
const isClear = (arc: Arc): boolean => isCloseReading(arc) && arc.detour <= MAX_CLEAR_DETOUR;

const changesFood = ({ text }: Word, food: Food): boolean =>
  text === 'frozen' ||
  ((PROCESSING_WORDS.has(text) || IMITATION_WORDS.has(text)) && findFood(`${text} ${food.name}`) !== food);

const isFlavor = (word: Word): boolean =>
  word.stem === 'vanilla' ||
  (!FLAVORED_FOODS.has(word.stem) &&
    !isFiller(word) &&
    word.stem !== 'milk' &&
    FLAVOR_CATEGORIES.has(findExactFood(word.text)?.category ?? ''));

/** Returns the catalog's name for `food` that the line prints, in the shop's dialect, else its main name. */
function findPrintedName(food: Food, { type, path }: Selection['candidate']): string {
  const catalogNames =
    type.food === food
      ? type.names.filter(({ text, isInCatalog }) => isInCatalog && !ABBREVIATIONS.has(text))
      : [];
  const words = path.arcs.flatMap((arc) => arc.words);
  return findName(catalogNames, words)?.text ?? food.name;
}

/** Returns the name of the selected food, after the printed words that change it: "frozen corn", "peach yogurt". */
export function composeFoodName({ food, candidate }: Selection): string {
  const name = findPrintedName(food, candidate);
  const nameStems = tokenize(name);
  const otherWords = candidate.path.arcs
    .filter(isClear)
    .flatMap(({ words }) => words)
    .filter(({ stem }) => !nameStems.includes(stem));
  const [flavor, ...otherFlavors] = FLAVORED_FOODS.has(nameStems.join(' '))
    ? otherWords.filter(isFlavor)
    : [];
  const flavoredName = flavor && otherFlavors.length === 0 ? `${flavor.stem} ${name}` : name;
  const isSameKind = findFood(flavoredName)?.category === food.category;
  const modifiers = new Set(otherWords.filter((word) => changesFood(word, food)).map(({ text }) => text));
  return [...modifiers, isSameKind ? flavoredName : name].join(' ');
}

/** Returns the words of `path` in full, or null unless all are clear: "GRLC SCE" is garlic sauce. */
export function spellOutPath({ arcs }: Path): string | null {
  const words = arcs.flatMap((arc) => arc.words);
  const isAbbreviated = arcs.some(({ cost }) => cost > 0);
  return isAbbreviated && arcs.every(isClear) ? words.map(({ text }) => text).join(' ') : null;
}
