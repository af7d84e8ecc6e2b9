import { findFood, isIngredientMatch, type Food } from '../catalog';
import { isVolumeUnit } from '../quantities';
import { findMeasure, MEASURES, type Measure } from '../text/measures';
import { convertMeasure, type MeasuredIngredient } from './conversion';
import type { UnitSystem } from './types';

const FRACTION_GLYPHS = new Map([
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
]);
const QUARTERS = [1 / 4, 1 / 2, 3 / 4];
const QUARTERS_AND_THIRDS = [...QUARTERS, 1 / 3, 2 / 3];

const { cup, gram, kilogram, liter, milliliter, ounce, pound, tablespoon, teaspoon } = MEASURES;
const METRIC_VOLUMES = [milliliter, MEASURES.centiliter, MEASURES.deciliter, liter];
const PINCH_MILLILITERS = teaspoon.factor / 10;
const QUARTER_CUP_MILLILITERS = cup.factor / 4;
const MAX_SPOON_MILLILITERS = 8 * tablespoon.factor;
/** The largest relative error at which a fraction of a cup replaces an exact number of spoons. */
const CUP_TOLERANCE = 0.1;
const CATEGORIES_BY_VOLUME_IN_US = ['dry_goods', 'dairy', 'condiments', 'spices', 'snacks', 'frozen'];
const FOODS_BY_WEIGHT_IN_US = [
  'pasta',
  'gnocchi',
  'lasagna sheets',
  'noodles',
  'cheese',
  'cream cheese',
  'paneer',
  'halloumi',
  'chocolate',
];

/** Rounds to the nearest whole number plus one of `fractions`, and to a whole number from 10 on. Never 0. */
function roundToFraction(quantity: number, fractions: readonly number[]): { value: number; text: string } {
  if (quantity >= 10) return { value: Math.round(quantity), text: String(Math.round(quantity)) };
  const whole = Math.floor(quantity);
  const distanceTo = (fraction: number) => Math.abs(whole + fraction - quantity);
  const fraction = [...fractions, ...(whole > 0 ? [0] : [])].reduce(
    (nearest, candidate) => (distanceTo(candidate) < distanceTo(nearest) ? candidate : nearest),
    1,
  );
  const value = whole + fraction;
  const glyph = FRACTION_GLYPHS.get(fraction);
  return { value, text: glyph ? `${whole || ''}${glyph}` : String(value) };
}

function formatFraction(quantity: number, measure: Measure, fractions = QUARTERS): string {
  const { value, text } = roundToFraction(quantity, fractions);
  return `${text} ${measure.abbreviation ?? (value > 1 ? measure.plural : measure.name)}`;
}

/** Formats grams or milliliters. A whole number that the recipe's author wrote is not rounded. */
function formatMetric(quantity: number, small: Measure, large: Measure, isConverted: boolean): string {
  if (quantity < 0.25) return 'a pinch';
  const isExact = !isConverted && Number.isInteger(quantity);
  const step = quantity < 5 ? 0.5 : isExact || quantity < 50 ? 1 : 5;
  const rounded = Math.round(quantity / step) * step;
  if (rounded < large.factor) return `${rounded} ${small.abbreviation}`;
  return `${Math.round(rounded / 10) / 100} ${large.abbreviation}`;
}

/** Uses tablespoons if the recipe does or the amount is large; 4½ tsp stays as it is. */
function formatSpoons(milliliters: number, source: Measure): string {
  if (milliliters < PINCH_MILLILITERS) return 'a pinch';
  const tablespoons = milliliters / tablespoon.factor;
  const teaspoons = milliliters / teaspoon.factor;
  const isNearHalfTablespoon = Math.abs(tablespoons * 2 - Math.round(tablespoons * 2)) < 0.2;
  const isTablespoonAmount =
    tablespoons >= 2 || (tablespoons > 0.9 && source !== teaspoon && isNearHalfTablespoon);
  if (isTablespoonAmount) return formatFraction(tablespoons, tablespoon, [1 / 2]);
  return formatFraction(teaspoons, teaspoon, teaspoons < 1 ? [1 / 8, ...QUARTERS] : QUARTERS);
}

function formatUsVolume(milliliters: number, source: Measure): string {
  const cups = milliliters / cup.factor;
  const cupError = Math.abs(roundToFraction(cups, QUARTERS_AND_THIRDS).value / cups - 1);
  const isCupAmount = milliliters >= MAX_SPOON_MILLILITERS || cupError <= CUP_TOLERANCE;
  return isCupAmount ? formatFraction(cups, cup, QUARTERS_AND_THIRDS) : formatSpoons(milliliters, source);
}

function formatUsMass(grams: number): string {
  const pounds = grams / pound.factor;
  const ounces = grams / ounce.factor;
  if (pounds >= 0.97) return formatFraction(pounds, pound);
  if (ounces < 0.2) return formatMetric(grams, gram, kilogram, true);
  return formatFraction(ounces, ounce, ounces < 2 ? QUARTERS : [1 / 2]);
}

/** US cooks measure flour, sugar, butter and sauces by volume, but weigh meat, vegetables, pasta and cheese. */
function isMeasuredByVolumeInUs(food: Food | null): boolean {
  if (food === null || !CATEGORIES_BY_VOLUME_IN_US.includes(food.category)) return false;
  return !FOODS_BY_WEIGHT_IN_US.some((name) => isIngredientMatch(food.name, name));
}

function formatMass(quantity: number, measure: Measure, food: Food | null, unitSystem: UnitSystem): string {
  const grams = quantity * measure.factor;
  const isUsMeasure = measure === ounce || measure === pound;
  if (unitSystem === 'metric') return formatMetric(grams, gram, kilogram, isUsMeasure);
  const isByVolume = !isUsMeasure && isMeasuredByVolumeInUs(food);
  const milliliters = isByVolume ? convertMeasure({ quantity, measure }, milliliter, food) : null;
  return milliliters === null ? formatUsMass(grams) : formatUsVolume(milliliters, measure);
}

function formatVolume(quantity: number, measure: Measure, food: Food | null, unitSystem: UnitSystem): string {
  const milliliters = quantity * measure.factor;
  if (unitSystem === 'us') return formatUsVolume(milliliters, measure);
  if (METRIC_VOLUMES.includes(measure)) return formatMetric(milliliters, milliliter, liter, false);

  const isSpoon = measure.factor <= tablespoon.factor;
  const isSpoonAmount = isSpoon
    ? milliliters <= MAX_SPOON_MILLILITERS
    : milliliters < QUARTER_CUP_MILLILITERS;
  if (isSpoonAmount) return formatSpoons(milliliters, measure);
  const isLiquid = isVolumeUnit(food?.unit);
  const grams = isLiquid ? null : convertMeasure({ quantity, measure }, gram, food);
  return grams === null
    ? formatMetric(milliliters, milliliter, liter, true)
    : formatMetric(grams, gram, kilogram, true);
}

/** Returns the amount without the name: "1½ cups", "200 g", "a pinch". Empty only if the recipe gives none. */
export function formatIngredientAmount(ingredient: MeasuredIngredient, unitSystem: UnitSystem): string {
  const { name, quantity, unit } = ingredient;
  const measure = findMeasure(unit);
  if (quantity === null) return measure?.kind === 'approximate' ? `a ${measure.name}` : '';
  if (measure === null) return `${roundToFraction(quantity, QUARTERS_AND_THIRDS).text} ${unit ?? ''}`.trim();
  switch (measure.kind) {
    case 'mass':
      return formatMass(quantity, measure, findFood(name), unitSystem);
    case 'volume':
      return formatVolume(quantity, measure, findFood(name), unitSystem);
    case 'approximate':
      return quantity < 1.5 ? `a ${measure.name}` : `${Math.round(quantity)} ${measure.plural}`;
    default:
      return formatFraction(quantity, measure, QUARTERS_AND_THIRDS);
  }
}

/** Returns "45 min", "2 h" or "1 h 15 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
