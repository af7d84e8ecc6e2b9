import type { Reading } from './decodeLine';

const MIN_LEGIBLE_CONFIDENCE = 0.75;
/** Digits and rows of one symbol, such as "****" or "XXXX", are legible in both directions. */
const MIN_DISTINCT_LETTER_COUNT = 4;
/** The direction is decided when it has this many more legible lines than the other. */
const DECISIVE_LEAD = 5;
/** It bounds the time spent on an illegible photo. */
const MAX_SAMPLE_SIZE = 40;

export type ReadLine<Line> = (line: Line) => Promise<Reading>;

function isLegible({ text, confidence }: Reading): boolean {
  const distinctLetters = new Set(text.toLowerCase().match(/[a-z]/g));
  return confidence >= MIN_LEGIBLE_CONFIDENCE && distinctLetters.size >= MIN_DISTINCT_LETTER_COUNT;
}

/** Returns whether more of `lines` are legible when rotated by 180 degrees. It reads only as many as it needs. */
export async function isUpsideDown<Line>(
  lines: readonly Line[],
  readUpright: ReadLine<Line>,
  readRotated: ReadLine<Line>,
): Promise<boolean> {
  let uprightLead = 0;
  for (const line of lines.slice(0, MAX_SAMPLE_SIZE)) {
    if (isLegible(await readUpright(line))) uprightLead++;
    else if (isLegible(await readRotated(line))) uprightLead--;
    if (Math.abs(uprightLead) >= DECISIVE_LEAD) break;
  }
  return uprightLead < 0;
}
