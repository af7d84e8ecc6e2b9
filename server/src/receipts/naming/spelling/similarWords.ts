import { isDictionaryWord } from '../dictionary';
import { WORDS_BY_SPELLING } from '../model/corpus';
import { getWordCost } from '../model/wordFrequencies';
import type { Word } from '../words';
import { getEditCost, SUBSTITUTION_COSTS } from './editCost';
import {
  getLetterMask,
  listExpansions,
  listSpellingsByInitial,
  listSpellingsByOtherInitials,
  type Spelling,
} from './spellingIndex';
import { getUnknownCost } from './unknownText';

/** By how much a word's total cost may exceed that of unknown text, and of the best word. Context can make up for that. */
const MAX_EXCESS = { overUnknown: 4, overBest: 7 };
const MAX_WORD_COUNT = { token: 30, fragment: 5 };
/** A few letters fit almost any word after enough edits. */
const MAX_COST = { base: 4.5, perLetter: 1.2, total: 13 };
/** The length from which one, and two, printed letters may be absent from the word. */
const MIN_LENGTHS_FOR_ERRORS = { token: [3, 6], fragment: [6] };
/** Among the words with its initial, the number of frequent ones that a fragment may misread. */
const MAX_MISREAD_RANK = 120;
/** Text that is a word already is seldom the abbreviation of another. */
const OTHER_WORD_COST = 1.1;
/** One or two letters are seldom the start of a word, except as the last token of a line. */
const SHORT_TEXT_COST = 1;

/** A run of printed characters. */
export interface Span {
  text: string;
  /** A token has a space on both sides; a fragment is a part of one. */
  kind: 'token' | 'fragment';
  isLast: boolean;
}

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** Returns lists of the spellings that `span` may stand for, each with the most frequent first. */
function listSpellingGroups({ text, kind }: Span, maxErrorCount: number): (readonly Spelling[])[] {
  if (maxErrorCount === 0) return [listExpansions(text)];
  // A misread fragment fits some rare word by chance, and a token has many fragments to search for.
  if (kind === 'fragment')
    return [listExpansions(text), listSpellingsByInitial(text).slice(0, MAX_MISREAD_RANK)];
  return [listSpellingsByInitial(text), ...listSpellingsByOtherInitials(text)];
}

/** Returns the spelling cost of each likely word that `span` abbreviates, cuts off or misspells. */
export function findSimilarWords(span: Span): [Word, number][] {
  const { text, kind, isLast } = span;
  const letterMask = getLetterMask(text);
  const maxErrorCount = MIN_LENGTHS_FOR_ERRORS[kind].filter((length) => text.length >= length).length;
  const exactWord = WORDS_BY_SPELLING.get(text);
  const extraCost =
    (kind === 'token' && (exactWord || isDictionaryWord(text)) ? OTHER_WORD_COST : 0) +
    (text.length <= 2 && !(isLast && kind === 'token') ? SHORT_TEXT_COST : 0);
  const maxCost = Math.min(MAX_COST.total, MAX_COST.base + MAX_COST.perLetter * text.length + extraCost);
  const costsByWord = new Map<Word, number>();
  let maxTotal = Math.min(
    getUnknownCost(text) + MAX_EXCESS.overUnknown,
    exactWord ? getWordCost(exactWord) + MAX_EXCESS.overBest : Infinity,
  );

  for (const spellings of listSpellingGroups(span, maxErrorCount)) {
    for (const spelling of spellings) {
      if (spelling.wordCost > maxTotal) break;
      if (spelling.text.length < text.length - 1 || spelling.word === exactWord) continue;
      const errorCount = countBits(letterMask & ~spelling.letterMask);
      const minTotal = spelling.wordCost + errorCount * SUBSTITUTION_COSTS.digit;
      if (errorCount > maxErrorCount || minTotal > maxTotal) continue;

      const costLimit = Math.min(maxCost, maxTotal - spelling.wordCost);
      const cost = getEditCost(text, spelling.text, isLast, costLimit) + extraCost;
      if (cost > costLimit || cost >= (costsByWord.get(spelling.word) ?? Infinity)) continue;
      costsByWord.set(spelling.word, cost);
      maxTotal = Math.min(maxTotal, cost + spelling.wordCost + MAX_EXCESS.overBest);
    }
  }

  return [...costsByWord]
    .map(([word, cost]) => ({ word, cost, total: cost + getWordCost(word) }))
    .filter(({ total }) => total <= maxTotal)
    .sort((first, second) => first.total - second.total)
    .slice(0, MAX_WORD_COUNT[kind])
    .map(({ word, cost }) => [word, cost]);
}
