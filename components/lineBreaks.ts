import { convertStepTemperatures, type UnitSystem } from '../domain';

const NO_BREAK_SPACE = '\u00a0';
const NUMBER_BEFORE_UNIT = /(\d) (?=°|(?:seconds?|secs?|minutes?|mins?|hours?|h|cm|mm)\b)/g;

/** Joins `facts` into "30 min · 2 missing", with line breaks allowed only after a separator. */
export function joinFacts(facts: readonly string[]): string {
  return facts.map((fact) => fact.replace(/ /g, NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}

/** Prevents a line break between a number and its unit of time, temperature or length. */
export function bindNumbersToUnits(text: string): string {
  return text.replace(NUMBER_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
}

/** Returns a recipe step for display, with its temperatures in `unitSystem`. */
export function formatStepText(text: string, unitSystem: UnitSystem): string {
  return bindNumbersToUnits(convertStepTemperatures(text, unitSystem));
}
