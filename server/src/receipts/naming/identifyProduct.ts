import { capitalizeName, categorizeItem, findFood, type Category, type Food } from '../../../../domain';
import { composeFoodName, spellOutPath } from './composeName';
import { formatPrintedName } from './formatPrintedName';
import { UNKNOWN_TYPE } from './model/corpus';
import { rankTypes, type Candidate } from './model/rankTypes';
import { selectFood } from './selectFood';

/** Below this probability, the likeliest food is more often wrong than right, so the printed text is kept. */
const MIN_NAME_PROBABILITY = 0.35;
/** An unchecked food is easily overlooked, so non-food needs more evidence. */
const MIN_NON_FOOD_PROBABILITY = 0.6;

interface PrintedProduct {
  /** The printed text, without sizes. */
  description: string;
  department: Category | null;
  taxFlags: string;
  isWeighed: boolean;
  /** Whether the printed size is a number of pieces. */
  isCounted: boolean;
  correctedName?: string;
}

export interface Product {
  name: string;
  food: Food | null;
  category: Category;
  isFood: boolean;
}

function createProduct(name: string, fallbackCategory: Category): Product {
  const knownCategory = categorizeItem(name);
  const category = knownCategory === 'other' ? fallbackCategory : knownCategory;
  return { name, food: findFood(name), category, isFood: category !== 'household' };
}

/** US receipts mark taxed products with T or X, and food with F. */
const isTaxedNonFood = (taxFlags: string): boolean => /[TX]/.test(taxFlags) && !taxFlags.includes('F');

const isHousehold = ({ type }: Candidate): boolean => type.category === 'household';

/** Names a product by the household's correction, else by the catalog, else by its printed text. */
export function identifyProduct({
  description,
  department,
  taxFlags,
  isWeighed,
  isCounted,
  correctedName,
}: PrintedProduct): Product {
  if (correctedName !== undefined) return createProduct(correctedName, department ?? 'other');

  const isFresh = isWeighed || department === 'produce';
  const allCandidates = rankTypes(description, isFresh);
  const nonFoodProbability = allCandidates
    .filter(isHousehold)
    .reduce((sum, { probability }) => sum + probability, 0);
  const isNonFood = nonFoodProbability >= MIN_NON_FOOD_PROBABILITY;
  const candidates = allCandidates.filter((candidate) => isHousehold(candidate) === isNonFood);

  const selection = selectFood(candidates);
  const unknownProbability = allCandidates.find(({ type }) => type === UNKNOWN_TYPE)?.probability ?? 0;
  if (selection && selection.probability >= Math.max(MIN_NAME_PROBABILITY, unknownProbability)) {
    const foodName = composeFoodName(selection);
    // The spice is neither weighed nor counted.
    const name = foodName === 'pepper' && (isFresh || isCounted) ? 'bell peppers' : foodName;
    return createProduct(capitalizeName(name), selection.food.category);
  }

  const fullText = candidates[0] && spellOutPath(candidates[0].path);
  const category = department ?? categorizeItem(fullText ?? description);
  const isFood = !isNonFood && category !== 'household' && !isTaxedNonFood(taxFlags);
  return {
    name: fullText ? capitalizeName(fullText) : formatPrintedName(description),
    food: null,
    category: isFood ? category : 'household',
    isFood,
  };
}
