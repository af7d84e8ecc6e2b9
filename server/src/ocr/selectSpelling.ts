import { isKnownWord } from './knownWords';

/** The number of spellings of one word that are compared. */
const BEAM_WIDTH = 32;
/** The prior odds of a spelling, relative to one that mixes letters and digits: "B00T", "25OML". */
const KNOWN_WORD_ODDS = 200;
const WELL_FORMED_ODDS = 10;

/** Letters alone, or a number with an optional unit or tax flag: "250ML", "49F". */
const WELL_FORMED = /^(?:[a-z]+|\d+(?:kg|lbs?|ml|oz|pk|ct|ea|[a-hj-np-z])?)$/i;

/** One reading of a printed character. */
export interface Candidate {
  character: string;
  probability: number;
}

interface Spelling {
  text: string;
  probability: number;
}

function getPriorOdds(text: string): number {
  if (isKnownWord(text)) return KNOWN_WORD_ODDS;
  return WELL_FORMED.test(text) ? WELL_FORMED_ODDS : 1;
}

function listSpellings(word: readonly (readonly Candidate[])[]): Spelling[] {
  let spellings: Spelling[] = [{ text: '', probability: 1 }];
  for (const candidates of word) {
    spellings = spellings
      .flatMap(({ text, probability }) =>
        candidates.map((candidate) => ({
          text: text + candidate.character,
          probability: probability * candidate.probability,
        })),
      )
      .sort((first, second) => second.probability - first.probability)
      .slice(0, BEAM_WIDTH);
  }
  return spellings;
}

/**
 * Returns the most likely spelling of `word`, which lists the candidates of each of its characters. Where the
 * model hesitates, a known word wins: "SMOKED" over "SHOKED". A confident reading is kept.
 */
export function selectSpelling(word: readonly (readonly Candidate[])[]): string {
  const [best] = listSpellings(word)
    .map(({ text, probability }) => ({ text, score: probability * getPriorOdds(text) }))
    .sort((first, second) => second.score - first.score);
  return best?.text ?? '';
}
