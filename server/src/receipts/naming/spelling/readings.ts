import { memoize } from '../../../../../domain';
import { MEANINGS_BY_ABBREVIATION, WORDS_BY_SPELLING } from '../model/corpus';
import type { Word } from '../words';
import { findSimilarWords, type Span } from './similarWords';
import { findOtherInflection, listWordsByEnding } from './spellingIndex';

const COSTS = {
  listedAbbreviation: 1.5,
  rareMeaning: 1,
  /** An abbreviation does not show singular or plural: "TOM" is a tomato or tomatoes. */
  otherInflection: 0.5,
  lostPlural: 1.5,
  addedPlural: 4.5,
  swappedLetters: 6,
  twoLostInitials: 6,
};
const MIN_ENDING_LENGTH = 5;
const CACHE_SIZE = 5000;

/** Words that printed text may stand for, and the cost of printing them that way. */
export interface Reading {
  words: readonly Word[];
  cost: number;
}

function listExactReadings(text: string): Reading[] {
  const word = WORDS_BY_SPELLING.get(text);
  const otherWord = word ? findOtherInflection(word) : WORDS_BY_SPELLING.get(text.replace(/s$/, ''));
  return [
    ...(word ? [{ words: [word], cost: 0 }] : []),
    ...(otherWord
      ? [{ words: [otherWord], cost: text.endsWith('s') ? COSTS.addedPlural : COSTS.lostPlural }]
      : []),
  ];
}

/** Small shops type their own names: "PARSELY". */
const listSwappedReadings = (text: string): Reading[] =>
  [...text.slice(2)].flatMap((_, index) => {
    const [first = '', second = ''] = text.slice(index + 1);
    const word = WORDS_BY_SPELLING.get(text.slice(0, index + 1) + second + first + text.slice(index + 3));
    return word && first !== second ? { words: [word], cost: COSTS.swappedLetters } : [];
  });

/** A fold or the edge of the photo can hide the start of a word: "MATOES". */
const listEndingReadings = (text: string): Reading[] =>
  text.length < MIN_ENDING_LENGTH
    ? []
    : listWordsByEnding(text).map((word) => ({ words: [word], cost: COSTS.twoLostInitials }));

/** Returns `reading`, and a copy with its last word in the other inflection if the vocabulary has that. */
function addOtherInflection(reading: Reading): Reading[] {
  const lastWord = reading.words.at(-1);
  const otherWord = lastWord && findOtherInflection(lastWord);
  if (!otherWord) return [reading];
  return [reading, { words: reading.words.with(-1, otherWord), cost: reading.cost + COSTS.otherInflection }];
}

function listAbbreviationReadings(text: string): Reading[] {
  const isListed = MEANINGS_BY_ABBREVIATION.has(text);
  const meanings = MEANINGS_BY_ABBREVIATION.get(isListed ? text : text.replace(/s$/, '')) ?? [];
  const cost = COSTS.listedAbbreviation + (isListed ? 0 : COSTS.lostPlural);
  return meanings.flatMap((words, index) =>
    addOtherInflection({ words, cost: cost + (index > 0 ? COSTS.rareMeaning : 0) }),
  );
}

/** The plural of a word in "y" is spelled differently, so "STRWBRY" needs it as a reading of its own. */
const listSimilarReadings = (span: Span): Reading[] =>
  findSimilarWords(span).flatMap(([word, cost]) => {
    const reading = { words: [word], cost };
    return span.text.endsWith('y') ? addOtherInflection(reading) : reading;
  });

/** Returns the readings of `text` as a word or as a listed abbreviation. */
export const listKnownReadings = (text: string): Reading[] => [
  ...listExactReadings(text),
  ...listAbbreviationReadings(text),
];

const listCachedReadings = memoize((key): Reading[] => {
  const span: Span = JSON.parse(key);
  return [
    ...listKnownReadings(span.text),
    ...listSwappedReadings(span.text),
    ...listEndingReadings(span.text),
    ...listSimilarReadings(span),
  ];
}, CACHE_SIZE);

/** Returns the known readings of `span` and the words that it resembles. */
export const listReadings = (span: Span): Reading[] => listCachedReadings(JSON.stringify(span));
