import { composeFoodName } from './composeName';
import { rankTypes } from './model/rankTypes';
import { selectFood } from './selectFood';
import { isCloseReading } from './spelling/clarity';

/** A header or a footer resembles some product, so a line without other evidence needs a likely one. */
const MIN_PROBABILITY = 0.6;

/** Returns the name of the catalog food that `text` clearly names, or null. `text` may be any line of a receipt. */
export function matchFood(text: string): string | null {
  const selection = selectFood(rankTypes(text));
  if (!selection || selection.probability < MIN_PROBABILITY) return null;
  return selection.candidate.path.arcs.some(isCloseReading) ? composeFoodName(selection, text) : null;
}
