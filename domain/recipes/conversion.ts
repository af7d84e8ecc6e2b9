import { findExactFood, findFood, isIngredientMatch, type Food } from '../catalog';
import { roundQuantity, type Amount, type Unit } from '../quantities';
import { findMeasure, hasFixedSize, MEASURES, readMeasure, type Measure } from '../text/measures';
import { readRange } from '../text/numbers';
import type { RecipeIngredient } from './types';

export type MeasuredIngredient = Pick<RecipeIngredient, 'name' | 'quantity' | 'unit'> & {
  note?: string | null;
};

interface MeasuredQuantity {
  quantity: number;
  measure: Measure;
}

/** The weights of the portions that are uniform enough to convert. */
const PORTION_WEIGHTS = [
  { measure: MEASURES.clove, foodName: 'garlic', grams: 5 },
  { measure: MEASURES.stick, foodName: 'butter', grams: 113.4 },
  { measure: MEASURES.knob, foodName: 'butter', grams: 15 },
  { measure: MEASURES.stick, foodName: 'celery', grams: 50 },
  { measure: MEASURES.stalk, foodName: 'celery', grams: 50 },
  { measure: MEASURES.rib, foodName: 'celery', grams: 50 },
  { measure: MEASURES.slice, foodName: 'bread', grams: 40 },
  { measure: MEASURES.slice, foodName: 'bacon', grams: 25 },
  { measure: MEASURES.rasher, foodName: 'bacon', grams: 25 },
  { measure: MEASURES.strip, foodName: 'bacon', grams: 25 },
  { measure: MEASURES.slice, foodName: 'ham', grams: 25 },
  { measure: MEASURES.slice, foodName: 'cheese', grams: 20 },
];

/** Packages that hold one thing, so that a pantry may count them in pieces as well as in packs. */
const SINGLE_ITEM_PACKAGES = [MEASURES.can, MEASURES.jar, MEASURES.bottle];
const SPOON_AMOUNT_MILLILITERS = 60;
const BUYABLE_STEPS: Record<Unit, number> = { pcs: 1, pack: 1, g: 5, ml: 5, kg: 0.005, l: 0.005 };

export function scaleIngredient<Ingredient extends { quantity: number | null }>(
  ingredient: Ingredient,
  recipeServings: number,
  servings: number,
): Ingredient {
  if (ingredient.quantity === null) return ingredient;
  return { ...ingredient, quantity: (ingredient.quantity * servings) / recipeServings };
}

/** Returns the ingredient's measure. A count is in pieces, unless the name ends in a portion ("garlic cloves"). */
function resolveMeasure({ name, unit }: MeasuredIngredient): Measure | null {
  if (unit !== null) return findMeasure(unit);
  const portion = findMeasure(name.slice(name.lastIndexOf(' ') + 1));
  if (portion?.kind !== 'portion') return MEASURES.piece;
  return findExactFood(name) && !findPortionWeight(portion, name) ? MEASURES.piece : portion;
}

function findPortionWeight(measure: Measure, name: string): number | undefined {
  return PORTION_WEIGHTS.find((entry) => entry.measure === measure && isIngredientMatch(entry.foodName, name))
    ?.grams;
}

/** Reads the size of one package or piece from the start of a note: "400 g can", "6 oz each". */
function readUnitSize(note: string, measure: Measure): MeasuredQuantity | null {
  const range = readRange(note.replace(/^\(?(?:about )?/i, ''));
  const size = range && readMeasure(range.rest);
  if (!range || !size || !hasFixedSize(size.measure)) return null;
  const isPerUnit = measure.kind === 'package' || /^each\b/i.test(size.rest);
  return isPerUnit ? { quantity: range.lower, measure: size.measure } : null;
}

/** Expresses a number of packages, pieces or portions as a mass or a volume. */
function toFixedSize(
  { quantity, measure }: MeasuredQuantity,
  ingredient: MeasuredIngredient,
  food: Food | null,
): MeasuredQuantity | null {
  if (hasFixedSize(measure)) return { quantity, measure };
  const size = readUnitSize(ingredient.note ?? '', measure);
  if (size) return { quantity: quantity * size.quantity, measure: size.measure };
  // "1 piece ginger" is a part of unknown size, unlike "1 onion" or "1 head lettuce".
  const isWholeItem = measure.kind === 'piece' && ingredient.unit !== MEASURES.piece.name;
  const grams = isWholeItem ? food?.gramsPerPiece : findPortionWeight(measure, ingredient.name);
  return grams ? { quantity: quantity * grams, measure: MEASURES.gram } : null;
}

/** Converts between mass and volume by the density of `food`; null if that is needed and unknown. */
export function convertMeasure(source: MeasuredQuantity, target: Measure, food: Food | null): number | null {
  const converted = (source.quantity * source.measure.factor) / target.factor;
  if (source.measure.kind === target.kind) return converted;
  const density = food?.gramsPerMilliliter;
  if (!density) return null;
  return target.kind === 'mass' ? converted * density : converted / density;
}

/** Returns the unrounded quantity of `ingredient` in `unit`, or null if that would be a guess. */
export function convertIngredientToUnit(ingredient: MeasuredIngredient, unit: Unit): number | null {
  const { quantity } = ingredient;
  const measure = resolveMeasure(ingredient);
  if (quantity === null || measure === null) return null;
  if (unit === 'pack') return measure.kind === 'package' ? quantity : null;

  const food = findFood(ingredient.name);
  const isSingleItemPackage = SINGLE_ITEM_PACKAGES.includes(measure) && food?.category !== 'produce';
  if (unit === 'pcs' && (measure.kind === 'piece' || isSingleItemPackage)) return quantity;

  const size = toFixedSize({ quantity, measure }, ingredient, food);
  const target = unit === 'pcs' ? MEASURES.gram : findMeasure(unit);
  const converted = size && target && convertMeasure(size, target, food);
  if (converted === null || unit !== 'pcs') return converted;
  return food?.gramsPerPiece ? converted / food.gramsPerPiece : null;
}

/**
 * Returns the unrounded amount of `ingredient` in the unit in which its food is bought (g, ml, pcs or pack),
 * or else in the nearest unit to its own measure. Returns null if no amount would help a shopper, as for
 * a teaspoon of cumin. Sum such amounts before calling `roundUpBuyableAmount`.
 */
export function toBuyableAmount(ingredient: MeasuredIngredient): Amount | null {
  const food = findFood(ingredient.name);
  // Meat is sold in every size, so a weight says more than an estimated count: 1.8 kg is not two chickens.
  const isMeatByWeight = food?.category === 'meat' && findMeasure(ingredient.unit)?.kind === 'mass';
  const foodUnits = food && !isMeatByWeight ? [toBaseUnit(food.unit)] : [];
  const units = [...foodUnits, ...listFallbackUnits(ingredient, food)];
  for (const unit of units) {
    const quantity = convertIngredientToUnit(ingredient, unit);
    if (quantity !== null) return { quantity, unit };
  }
  return null;
}

function toBaseUnit(unit: Unit): Unit {
  if (unit === 'kg') return 'g';
  return unit === 'l' ? 'ml' : unit;
}

function listFallbackUnits(ingredient: MeasuredIngredient, food: Food | null): Unit[] {
  const measure = resolveMeasure(ingredient);
  if (measure?.kind === 'package') return ['pack'];
  if (measure?.kind === 'piece') return food?.category === 'spices' ? [] : ['pcs'];
  if (measure?.kind !== 'volume') return ['g'];
  return (ingredient.quantity ?? 0) * measure.factor > SPOON_AMOUNT_MILLILITERS ? ['g', 'ml'] : [];
}

/** Rounds up to whole pieces or packs, or to 5 g or 5 ml. A positive quantity never becomes 0. */
export function roundUpBuyableAmount({ quantity, unit }: Amount): Amount {
  const step = BUYABLE_STEPS[unit];
  const stepCount = Math.max(Math.ceil(roundQuantity(quantity / step)), quantity > 0 ? 1 : 0);
  return { quantity: roundQuantity(stepCount * step), unit };
}
