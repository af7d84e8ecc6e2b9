// Classifies single lines of a pasted or photographed recipe.
import { findExactFood, findFood } from '../../catalog';
import { removeListMarker } from '../../text/lines';
import { parseIngredientLine } from './ingredientLine';

export type Section = 'introduction' | 'ingredients' | 'steps' | 'notes';

const MAX_HEADING_LENGTH = 50;
const MAX_INGREDIENT_WORDS = 6;

const SECTION_HEADINGS: [Section, RegExp][] = [
  [
    'ingredients',
    /^(?:ingredients?(?: list)?|(?:what )?you(?:['’]ll| will)? need)(?: \([^()]*\)| for \d+)?(?::|$)/i,
  ],
  [
    'steps',
    /^(?:method|instructions?|directions?|preparation|procedure|steps|how to make(?: it)?|what to do)(?::|$)/i,
  ],
  [
    'notes',
    /^(?:(?:recipe |cook['’]s |chef['’]s )?(?:notes?|tips?)|nutrition(?: facts| information)?)(?::|$)/i,
  ],
];

const STEP_NUMBER = /^(?:step ?\d{1,2}\b[.:)]?|\(?\d{1,2}[.):](?!\d)|\d{1,2}$) ?/i;
const COOKING_VERBS = `add arrange bake beat blend boil bring brush chill chop combine cook cool cover cut divide drain
  fill fold fry grease grill heat knead lay leave let line make mash meanwhile melt mix peel place pour preheat prepare
  put reduce remove return rinse roast roll rub saute sauté scatter season serve set sift simmer slice soak spoon spread
  sprinkle stir take then tip toast top toss transfer turn using wash when whisk while`;
const INSTRUCTION_START = new RegExp(`^(?:${COOKING_VERBS.split(/\s+/).join('|')}|in an?)[ ,]`, 'i');

/** Returns the section that `line` opens and the text after the heading's colon. */
export function readSectionHeading(line: string): { section: Section; rest: string } | null {
  for (const [section, pattern] of SECTION_HEADINGS) {
    const heading = pattern.exec(line)?.[0];
    if (heading) return { section, rest: line.slice(heading.length).trim() };
  }
  return null;
}

/** Returns whether `line` labels a group, such as "For the sauce" or "Topping:". */
export function isSubheading(line: string): boolean {
  if (line.length > MAX_HEADING_LENGTH || /[\d,.]/.test(line)) return false;
  return line.endsWith(':') || /^(?:for the [^:]+|to (?:serve|garnish|finish|decorate))$/i.test(line);
}

/** Returns `line` without its step number, or null if it has none. A scanned page has bare numbers: "2 Stir". */
export function removeStepNumber(line: string): string | null {
  const stepNumber = STEP_NUMBER.exec(line)?.[0];
  if (stepNumber !== undefined) return line.slice(stepNumber.length).replace(/^[-–] /, '');
  const afterBareNumber = /^\d{1,2} ([A-Z].*)/.exec(line)?.[1];
  return afterBareNumber && (startsWithVerb(afterBareNumber) || isProse(afterBareNumber))
    ? afterBareNumber
    : null;
}

export function startsWithVerb(text: string): boolean {
  return INSTRUCTION_START.test(text) && findExactFood(text) === null;
}

export function endsSentence(text: string): boolean {
  return /[.!?]["”)]?$/.test(text);
}

function isProse(text: string): boolean {
  const { name, quantity, unit } = parseIngredientLine(text);
  return quantity === null && unit === null && name.split(' ').length > MAX_INGREDIENT_WORDS;
}

export function isInstruction(line: string): boolean {
  if (/^step ?\d/i.test(line)) return true;
  const text = removeStepNumber(line) ?? removeListMarker(line);
  if (startsWithVerb(text)) return true;
  const { name, quantity } = parseIngredientLine(text);
  return isProse(text) || (quantity === null && endsSentence(text) && findFood(name) === null);
}

export function isIngredient(line: string): boolean {
  if (isInstruction(line)) return false;
  const { name, quantity, unit } = parseIngredientLine(line);
  // In "A quiet soup for a cold evening." the article is not a count.
  const isSentence = /[.!?](?: |$)/.test(line) || name.split(' ').length > MAX_INGREDIENT_WORDS;
  if (/^(?:an?|one) /i.test(line) && unit === null && isSentence) return false;
  return (
    quantity !== null || unit !== null || findExactFood(name) !== null || removeListMarker(line) !== line
  );
}
