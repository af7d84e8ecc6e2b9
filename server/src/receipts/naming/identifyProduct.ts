import {
  capitalizeName,
  categorizeItem,
  findFood,
  LIMITS,
  type Category,
  type Food,
} from '../../../../domain';
import { formatPrintedName } from './formatPrintedName';
import { matchFood } from './matchFood';
import { hasNonFoodWord, isTaxedNonFood } from './nonFood';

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
  const foodName = matchFood(description, isFresh);
  // The spice is neither weighed nor counted.
  const matchedName = foodName === 'pepper' && (isFresh || isCounted) ? 'bell peppers' : foodName;
  const isNonFood = hasNonFoodWord(description);
  if (matchedName !== null) {
    const product = createProduct(capitalizeName(matchedName.slice(0, LIMITS.nameLength)), 'other');
    if (!isNonFood || !product.isFood) return product;
  }

  const category = department ?? categorizeItem(description);
  const isFood = !isNonFood && category !== 'household' && !isTaxedNonFood(taxFlags);
  return {
    name: formatPrintedName(description),
    food: null,
    category: isFood ? category : 'household',
    isFood,
  };
}
