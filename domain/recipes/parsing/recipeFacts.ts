import { convertLeadingNumberWords } from '../../text/numberWords';
import { findDurations } from './durations';

export interface RecipeFacts {
  servings?: number;
  totalMinutes?: number;
  preparationMinutes?: number;
  cookingMinutes?: number;
}

const MAX_FACTS_LENGTH = 160;
const LABEL =
  /\b(?:(serves|servings?|yields?|makes|portions?|feeds)|(total|ready in|takes|time)|(prep(?:aration)?|active)|(cook(?:ing)?|bak(?:e|ing)))(?: time)?\b:?/gi;
const LEADING_SERVINGS = /^(\d{1,3})(?: ?(?:-|to) ?\d{1,3})? (?:servings|portions)\b/i;
/** What may surround the values on a line of facts. Any other word makes it a sentence. */
const FILLER =
  /\b(?:about|approx|and|to|plus|people|persons?|servings?|portions?|h|hrs?|hours?|m|mins?|minutes?|chilling|cooling|resting)\b|[^a-z]/gi;

/** Reads a line such as "Serves 4 | Prep: 10 min | Cook: 1 h". Returns null for any other line. */
export function readRecipeFacts(line: string): RecipeFacts | null {
  if (line.length > MAX_FACTS_LENGTH) return null;
  const leadingServings = LEADING_SERVINGS.exec(line);
  const text = line.slice(leadingServings?.[0].length ?? 0);
  const labels = [...text.matchAll(LABEL)];
  if (/[a-z\d]/i.test(text.slice(0, labels[0]?.index))) return null;

  const facts: RecipeFacts = leadingServings ? { servings: Number(leadingServings[1]) } : {};
  for (const [labelIndex, label] of labels.entries()) {
    const [labelText, servingsLabel, totalLabel, preparationLabel] = label;
    const value = text.slice((label.index ?? 0) + labelText.length, labels[labelIndex + 1]?.index).trim();
    if (servingsLabel) {
      const count = /^(?:about )?(\d{1,3})\b/i.exec(convertLeadingNumberWords(`${value} `))?.[1];
      if (count) facts.servings ??= Number(count);
      continue;
    }
    const seconds = findDurations(value)[0]?.seconds;
    if (seconds === undefined || value.replace(/\d/g, ' ').replace(FILLER, '') !== '') return null;
    const key = totalLabel ? 'totalMinutes' : preparationLabel ? 'preparationMinutes' : 'cookingMinutes';
    facts[key] = Math.round(seconds / 60);
  }
  return Object.keys(facts).length > 0 ? facts : null;
}

export function getTotalMinutes({
  totalMinutes,
  preparationMinutes = 0,
  cookingMinutes = 0,
}: RecipeFacts): number | null {
  return totalMinutes ?? (preparationMinutes + cookingMinutes || null);
}
