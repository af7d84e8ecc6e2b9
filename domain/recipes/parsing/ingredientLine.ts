import { findExactFood, findFood } from '../../catalog';
import { LIMITS } from '../../limits';
import { cleanName } from '../../names';
import { removeListMarker } from '../../text/lines';
import { findMeasure, hasFixedSize, MEASURES, readMeasure, type Measure } from '../../text/measures';
import type { RecipeIngredient } from '../types';
import { readAmountAfterName, readIngredientAmount } from './ingredientAmount';
import { splitNameAndNotes } from './ingredientName';

export type ParsedIngredient = Pick<RecipeIngredient, 'name' | 'quantity' | 'unit' | 'note'>;

/** Only this many characters of a line are parsed, which bounds the time of every pattern. */
const MAX_LINE_LENGTH = 400;
const CITRUS_PART =
  /^((?:(?:the|finely|freshly|grated|strained|pared) ){0,3}(?:juice|zest|rind|peel)(?: (?:and|&) (?:\w+ ){0,2}?(?:juice|zest))?)(?: of| from)? (?=[\d¼-¾⅐-⅞]|an? |half |one |two |three )/i;
const { bulb, clove, rasher, rib, sheet, slice, sprig, stalk, stick } = MEASURES;
const MEASURES_AFTER_NAME = [bulb, clove, rasher, rib, sheet, slice, sprig, stalk, stick];

/** Splits "garlic cloves" into the food and its measure, but not "whole cloves" or "fish sticks". */
function splitTrailingMeasure(name: string): { name: string; measure: Measure | null } {
  const separatorIndex = name.lastIndexOf(' ');
  const foodName = name.slice(0, Math.max(separatorIndex, 0));
  const measure = findMeasure(name.slice(separatorIndex + 1));
  const food = findFood(foodName);
  const isMeasure = measure && MEASURES_AFTER_NAME.includes(measure) && food && food === findFood(name);
  return isMeasure ? { name: foodName, measure } : { name, measure: null };
}

/** Reads the second measure of "400g tin of tomatoes" or "1kg piece of pork", where the mass is the amount. */
function readContainer(text: string): ReturnType<typeof readMeasure> {
  const match = readMeasure(text);
  const isContainer = match?.measure.kind === 'package' || match?.measure === MEASURES.piece;
  return isContainer && match.rest !== '' ? match : null;
}

/** Names the canned form of a food if the catalog has one: a can of tomatoes is not fresh tomatoes. */
function toCannedName(name: string): string {
  const cannedName = `canned ${name}`;
  return findFood(name)?.category !== 'canned' && findExactFood(cannedName) ? cannedName : name;
}

/** Parses one line of a recipe's ingredient list. The name is empty only if the line is. */
export function parseIngredientLine(text: string): ParsedIngredient {
  const line = removeListMarker(cleanName(text.replace(/[\u00ad\u200b]/g, ''))).slice(0, MAX_LINE_LENGTH);
  const citrusPart = CITRUS_PART.exec(line);
  const leadingAmount = readIngredientAmount(line.slice(citrusPart?.[0].length ?? 0));
  const hasAmount = leadingAmount.quantity !== null || leadingAmount.measure !== null;
  const amount = hasAmount ? leadingAmount : (readAmountAfterName(line) ?? leadingAmount);

  const container = hasFixedSize(amount.measure) ? readContainer(amount.rest) : null;
  const isCount = amount.quantity !== null && amount.measure === null;
  const { name: fullName, notes } = splitNameAndNotes(
    container?.rest ?? amount.rest,
    isCount || amount.measure === MEASURES.cup,
  );
  const { name, measure } = isCount
    ? splitTrailingMeasure(fullName)
    : { name: fullName, measure: amount.measure };
  const isCanned = (container?.measure ?? measure) === MEASURES.can;
  const isQuantityValid =
    amount.quantity !== null && amount.quantity > 0 && amount.quantity <= LIMITS.quantity;
  if (name === '' || (amount.quantity !== null && !isQuantityValid)) {
    return { name: line.slice(0, LIMITS.nameLength), quantity: null, unit: null, note: null };
  }
  return {
    name: (isCanned ? toCannedName(name) : name).slice(0, LIMITS.nameLength),
    quantity: amount.quantity,
    unit: measure?.name ?? null,
    note:
      [amount.size, amount.qualifier, citrusPart?.[1]?.toLowerCase(), ...notes].filter(Boolean).join(', ') ||
      null,
  };
}
