import { UNKNOWN } from '../words';
import type { Arc } from './lattice';

const MAX_CLOSE_COST = { total: 5, perLetter: 1.5 };
const MAX_CLEAR_EXCESS_COST = 1;

/** Returns whether `arc` reads its text as known words with few edits. */
export const isCloseReading = ({ words, start, end, cost }: Arc): boolean =>
  !words.includes(UNKNOWN) &&
  cost <= Math.min(MAX_CLOSE_COST.total, MAX_CLOSE_COST.perLetter * (end - start));

/** A clear reading is close, and about the likeliest one even without context. */
export const isClearReading = (arc: Arc): boolean =>
  isCloseReading(arc) && arc.excessCost <= MAX_CLEAR_EXCESS_COST;
