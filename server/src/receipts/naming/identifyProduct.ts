import {
  capitalizeName,
  categorizeItem,
  findFood,
  LIMITS,
  type Category,
  type Food,
} from '../../../../domain';
import { composeFoodName } from './composeName';
import { removeNegatedWords } from './dietQualifiers';
import { formatPrintedName } from './formatPrintedName';
import { UNKNOWN_TYPE } from './model/corpus';
import { rankTypes, type Candidate } from './model/rankTypes';
import { selectFood, type Selection } from './selectFood';
import { isClearReading } from './spelling/clarity';
import { MAX_TEXT_LENGTH, type Arc } from './spelling/lattice';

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

const isHousehold = ({ type }: Candidate): boolean => type.category === 'household';
const sumProbabilities = (candidates: readonly Candidate[]): number =>
  candidates.reduce((sum, { probability }) => sum + probability, 0);

/** US receipts mark taxed products with T or X, and food with F. */
const isTaxedNonFood = (taxFlags: string): boolean => /[TX]/.test(taxFlags) && !taxFlags.includes('F');

function createCatalogProduct(printed: PrintedProduct, selection: Selection): Product {
  const foodName = composeFoodName(selection, printed.description);
  // The spice is neither weighed nor counted.
  const isVegetable = printed.isWeighed || printed.isCounted || printed.department === 'produce';
  const name = foodName === 'pepper' && isVegetable ? 'bell peppers' : foodName;
  return createProduct(capitalizeName(name), selection.food.category);
}

/** Returns `description` with its abbreviations spelled out if all are clear ("GRLC SCE"), else as printed. */
function spellOutDescription(description: string, arcs: readonly Arc[]): string {
  const isComplete = description.length <= MAX_TEXT_LENGTH && description === removeNegatedWords(description);
  const isAbbreviated = arcs.some(({ cost }) => cost > 0);
  if (!isComplete || !isAbbreviated || !arcs.every(isClearReading)) return formatPrintedName(description);
  return capitalizeName(arcs.flatMap(({ words }) => words.map(({ text }) => text)).join(' '));
}

function createUnknownProduct(printed: PrintedProduct, arcs: readonly Arc[], isNonFood: boolean): Product {
  const name = spellOutDescription(printed.description, arcs).slice(0, LIMITS.nameLength);
  const category = printed.department ?? categorizeItem(name);
  const isTaxed = !printed.isWeighed && isTaxedNonFood(printed.taxFlags);
  const isFood = !isNonFood && category !== 'household' && !isTaxed;
  return { name, food: null, category: isFood ? category : 'household', isFood };
}

/** Names a product by the household's correction, else by the catalog, else by its printed text. */
export function identifyProduct(printed: PrintedProduct): Product {
  const { description, department, isWeighed, correctedName } = printed;
  if (correctedName !== undefined) return createProduct(correctedName, department ?? 'other');

  const allCandidates = rankTypes(description, department ?? (isWeighed ? 'produce' : null));
  const isNonFood = sumProbabilities(allCandidates.filter(isHousehold)) >= MIN_NON_FOOD_PROBABILITY;
  const candidates = allCandidates.filter((candidate) => isHousehold(candidate) === isNonFood);
  const unknownProbability = sumProbabilities(allCandidates.filter(({ type }) => type === UNKNOWN_TYPE));

  const selection = selectFood(candidates);
  const isLikely = selection && selection.probability >= Math.max(MIN_NAME_PROBABILITY, unknownProbability);
  if (isLikely) return createCatalogProduct(printed, selection);
  return createUnknownProduct(printed, candidates[0]?.path.arcs ?? [], isNonFood);
}
