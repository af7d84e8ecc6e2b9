import { getWordCost } from '../model/wordFrequencies';
import { splitText, UNKNOWN } from '../words';
import { listSpanReadings, type SpanReading } from './spanReadings';

/** Tills print at most about 40 characters of a name. The limit bounds the time for a garbled line. */
export const MAX_TEXT_LENGTH = 64;
const CAMEL_CASE_BOUNDARY = /(?<=[A-Z][a-z]+)(?=[A-Z][a-z])/g;
/** The cost of each further word of an abbreviation for several. */
const NEXT_WORD_COST = 1.5;
const MAX_EXCESS_COST = 9;
const MAX_ARC_COUNT = 200;

export interface Arc extends SpanReading {
  /** By how much the best path through this arc costs more than the best path of all, without context. */
  excessCost: number;
}

/** The ways to read a line, as arcs between the positions of its characters, ordered by start. */
export interface Lattice {
  arcs: Arc[];
  length: number;
}

const getContextFreeCost = ({ words: [word = UNKNOWN], words, cost }: SpanReading): number =>
  cost + (word === UNKNOWN ? 0 : getWordCost(word)) + (words.length - 1) * NEXT_WORD_COST;

/** Returns the likely ways to read `description` as words of the vocabulary and unknown text. */
export function createLattice(description: string): Lattice {
  const texts = splitText(description.slice(0, MAX_TEXT_LENGTH).replace(CAMEL_CASE_BOUNDARY, ' '));
  const { length } = texts.join('');
  const spans = listSpanReadings(texts).map((reading) => ({
    reading,
    start: reading.start,
    end: reading.end,
    cost: getContextFreeCost(reading),
  }));

  const costsFromStart = new Map([[0, 0]]);
  const costsToEnd = new Map([[length, 0]]);
  const getCost = (costs: Map<number, number>, position: number) => costs.get(position) ?? Infinity;
  for (const { start, end, cost } of spans)
    costsFromStart.set(end, Math.min(getCost(costsFromStart, end), getCost(costsFromStart, start) + cost));
  for (const { start, end, cost } of spans.toReversed())
    costsToEnd.set(start, Math.min(getCost(costsToEnd, start), getCost(costsToEnd, end) + cost));

  const arcs = spans
    .flatMap(({ reading, start, end, cost }) => {
      const excessCost =
        getCost(costsFromStart, start) + cost + getCost(costsToEnd, end) - getCost(costsToEnd, 0);
      return excessCost < MAX_EXCESS_COST ? { ...reading, excessCost } : [];
    })
    .sort((first, second) => first.excessCost - second.excessCost)
    .slice(0, MAX_ARC_COUNT)
    .sort((first, second) => first.start - second.start);
  return { arcs, length };
}
