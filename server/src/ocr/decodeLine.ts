import { selectSpelling, type Candidate } from './selectSpelling';

/** The class of a frame that lies between two characters. */
const BLANK_INDEX = 0;
/** The model is trained mostly on Chinese, which has no spaces, and underrates them by about this factor. */
const SPACE_WEIGHT = 4;
/** A less probable character is no alternative to the most probable one. */
const MIN_CANDIDATE_PROBABILITY = 0.003;

const ALPHANUMERIC = /^[a-z\d]$/i;

export interface Reading {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
}

/** The probability of each class at one horizontal position. */
export type Frame = Float32Array;

/** The frame in which one printed character is the most probable. */
interface Peak extends Candidate {
  frame: Frame;
}

function findBestIndex(frame: Frame, spaceIndex: number): number {
  let bestIndex = spaceIndex;
  let bestScore = SPACE_WEIGHT * (frame[spaceIndex] ?? 0);
  for (let index = 0; index < frame.length; index++) {
    const score = frame[index] ?? 0;
    if (score <= bestScore) continue;
    bestIndex = index;
    bestScore = score;
  }
  return bestIndex;
}

/** Greedy CTC decoding: consecutive frames of one class are one character, and blank frames are none. */
function findPeaks(frames: readonly Frame[], alphabet: readonly string[]): Peak[] {
  const spaceIndex = alphabet.lastIndexOf(' ');
  const peaks: Peak[] = [];
  let previousIndex = BLANK_INDEX;
  for (const frame of frames) {
    const index = findBestIndex(frame, spaceIndex);
    const peak = { character: alphabet[index] ?? '', probability: frame[index] ?? 0, frame };
    if (index !== BLANK_INDEX) {
      if (index !== previousIndex) peaks.push(peak);
      else if (peak.probability > (peaks.at(-1)?.probability ?? 0)) peaks[peaks.length - 1] = peak;
    }
    previousIndex = index;
  }
  return peaks;
}

function listCandidates({ frame }: Peak, alphabet: readonly string[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (let index = 0; index < frame.length; index++) {
    const probability = frame[index] ?? 0;
    if (probability < MIN_CANDIDATE_PROBABILITY) continue;
    const character = alphabet[index] ?? '';
    if (ALPHANUMERIC.test(character)) candidates.push({ character, probability });
  }
  return candidates;
}

/**
 * Returns the text in the recognition model's output.
 * @param alphabet The character of each class. The first class is the CTC blank.
 */
export function decodeLine(frames: readonly Frame[], alphabet: readonly string[]): Reading {
  const peaks = findPeaks(frames, alphabet);
  let text = '';
  let word: Candidate[][] = [];
  for (const peak of peaks) {
    if (ALPHANUMERIC.test(peak.character)) {
      word.push(listCandidates(peak, alphabet));
      continue;
    }
    text += selectSpelling(word) + peak.character;
    word = [];
  }
  text += selectSpelling(word);

  const printedPeaks = peaks.filter(({ character }) => character !== ' ');
  const probabilitySum = printedPeaks.reduce((sum, { probability }) => sum + probability, 0);
  return { text: text.trim(), confidence: probabilitySum / Math.max(printedPeaks.length, 1) };
}
