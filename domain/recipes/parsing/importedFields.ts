// Reads the free-text fields of recipes that other apps export.
import { LIMITS } from '../../limits';
import { removeListMarker, splitLines } from '../../text/lines';
import { convertLeadingNumberWords } from '../../text/numberWords';
import { MEAL_TYPES, type MealType } from '../types';
import { findDurations } from './durations';
import { isSubheading, removeStepNumber } from './recipeLines';

const SERVINGS =
  /\b(?:serves|feeds|servings?:|for) ?(\d+)|(\d+)(?: ?(?:-|–|to|or) ?\d+)? (?:serving|portion|people|person)/i;
/** A number that is not part of a size, such as "9-inch", "1.5 l" or "500 g". */
const PIECE_COUNT =
  /(?:^|[ (])(\d+)(?![\d.,/]\d|\d|[ -]?(?:x|inch|in|cm|k?g|grams?|m?l|lit(?:er|re)s?|oz|ounces?|lbs?|pounds?)\b|x\d|["”])( dozen)?/i;
const INLINE_STEP_NUMBER = /([.!?]) (?=\d{1,2}[.)] \p{Lu})/gu;

const MEAL_TYPE_PATTERNS: Record<MealType, RegExp> = {
  breakfast: /\b(?:breakfast|brunch)/i,
  lunch: /\b(?:lunch|sandwich)/i,
  dinner: /\b(?:dinner|supper|mains?\b|entr[eé]e)/i,
  dessert: /\b(?:dessert|cookies\b)/i,
};

/** Returns the servings in texts such as "Serves 4" or "Makes 18-22", or null if they state none. */
export function parseServings(yieldTexts: readonly string[]): number | null {
  const text = yieldTexts
    .map((yieldText) => yieldText.replace(/^(?:makes|yields?:?) (?:about )?/i, ''))
    .map((yieldText) =>
      yieldText.replace(
        /^(serves )?(.*)/i,
        (_, label = '', rest) => label + convertLeadingNumberWords(`${rest} `),
      ),
    )
    .join('; ');
  const [, countAfterLabel, countBeforeLabel] = SERVINGS.exec(text) ?? [];
  const [, pieceCount, dozenSuffix] = PIECE_COUNT.exec(text) ?? [];
  const servings = Number(countAfterLabel ?? countBeforeLabel ?? Number(pieceCount) * (dozenSuffix ? 12 : 1));
  return servings >= 1 && servings <= LIMITS.recipeYield ? servings : null;
}

/** Returns the minutes in "1 hr 30 min" or "45", or null if any number in `text` has an unknown unit. */
export function parseMinutes(text: string): number | null {
  if (/^\d+$/.test(text)) return Number(text);
  const spacedText = text.replace(/([a-z])(\d)/gi, '$1 $2');
  const durations = findDurations(spacedText);
  const isInDuration = (index: number) => durations.some(({ start, end }) => index >= start && index < end);
  const hasUnknownUnit = [...spacedText.matchAll(/[1-9]/g)].some(({ index = 0 }) => !isInDuration(index));
  return hasUnknownUnit ? null : Math.round(durations.reduce((sum, { seconds }) => sum + seconds, 0) / 60);
}

/** Splits instructions that are one text into its lines, and a line "1. Mix. 2. Bake." at its numbers. */
export function splitInstructions(text: string): string[] {
  return splitLines(text).flatMap((line) =>
    /^1[.)] /.test(line) ? line.replace(INLINE_STEP_NUMBER, '$1\n').split('\n') : line,
  );
}

/** Returns one step per line, without its number or bullet. A sub-heading joins the step after it. */
export function parseStepLines(lines: readonly string[]): string[] {
  const steps: string[] = [];
  let heading = '';
  for (const line of lines) {
    // A number without punctuation is an amount: "2 Eier trennen".
    const text = /^\d+ /.test(line) ? line : (removeStepNumber(line) ?? removeListMarker(line));
    if (isSubheading(text)) {
      heading += `${text.replace(/:$/, '')}: `;
    } else if (text !== '') {
      steps.push(heading + text);
      heading = '';
    }
  }
  return heading === '' ? steps : [...steps, heading.replace(/: $/, '')];
}

export function inferMealTypes(categories: readonly string[]): MealType[] {
  return MEAL_TYPES.filter((mealType) => categories.some((name) => MEAL_TYPE_PATTERNS[mealType].test(name)));
}
