import { isDictionaryWord } from '../dictionary';
import { WORDS_BY_SPELLING } from '../model/corpus';
import { getWordCost } from '../model/wordFrequencies';
import { UNKNOWN } from '../words';
import { listKnownReadings, listReadings, type Reading } from './readings';
import { getUnknownCost } from './unknownText';

const COSTS = {
  lostSpace: 1.7,
  spaceBesideDigit: 0.7,
  extraSpace: 5,
  /** A frequent word is seldom a part of an unknown name. */
  frequentWordAsUnknown: 3,
  /** A shop's initials at the start of a line, and each of their letters. */
  initials: 4.5,
  initialsLetter: 2.3,
  /** A single letter at the end of a line. */
  taxFlag: 6,
};
/** A word with a lower `getWordCost` is frequent: it is not split, and seldom unknown text. */
const MAX_FREQUENT_WORD_COST = 10;
const MAX_INITIALS_LENGTH = 4;
const MAX_FRAGMENT_LENGTH = 16;
const MAX_JOINED_TOKEN_COUNT = 3;
/** The lengths at which two joined tokens may also be misspelled. */
const JOINED_LENGTHS = { min: 5, max: 12 };

/** A reading of the characters from `start` to before `end` of a line without its spaces. */
export interface SpanReading extends Reading {
  start: number;
  end: number;
}

interface Token {
  text: string;
  start: number;
  isLast: boolean;
}

const positionReadings = (
  readings: readonly Reading[],
  start: number,
  end: number,
  extraCost = 0,
): SpanReading[] => readings.map(({ words, cost }) => ({ words, cost: cost + extraCost, start, end }));

function isFrequentWord(text: string): boolean {
  const word = WORDS_BY_SPELLING.get(text);
  return word !== undefined && getWordCost(word) < MAX_FREQUENT_WORD_COST;
}

function createUnknownReading({ text, start, isLast }: Token): Reading {
  const mayBeInitials =
    start === 0 && !isLast && text.length <= MAX_INITIALS_LENGTH && !isDictionaryWord(text);
  const cost = Math.min(
    getUnknownCost(text),
    mayBeInitials ? COSTS.initials + COSTS.initialsLetter * text.length : Infinity,
    isLast && text.length === 1 ? COSTS.taxFlag : Infinity,
  );
  return {
    words: [UNKNOWN],
    cost: cost + (text.length > 2 && isFrequentWord(text) ? COSTS.frequentWordAsUnknown : 0),
  };
}

const listTokenReadings = (token: Token): SpanReading[] =>
  positionReadings(
    [...listReadings({ text: token.text, kind: 'token', isLast: token.isLast }), createUnknownReading(token)],
    token.start,
    token.start + token.text.length,
  );

function getSplitCost(text: string, index: number): number {
  if (index === 0) return 0;
  return /\d/.test(text.charAt(index)) === /\d/.test(text.charAt(index - 1))
    ? COSTS.lostSpace
    : COSTS.spaceBesideDigit;
}

/** Reads the parts of a token that may have lost its spaces: "CHICKENWINGS". */
function listFragmentReadings(token: Token): SpanReading[] {
  const { length } = token.text;
  if (isFrequentWord(token.text)) return [];
  const readings: SpanReading[] = [];
  for (let start = 0; start < length; start++) {
    for (let end = start + 1; end <= Math.min(length, start + MAX_FRAGMENT_LENGTH); end++) {
      if (end - start === length) continue;
      const text = token.text.slice(start, end);
      const isLast = token.isLast && end === length;
      const mayBeUnknown = start === 0 || end === length || /^\d+$/.test(text);
      const fragmentReadings = [
        ...(text.length > 1 || isLast ? listReadings({ text, kind: 'fragment', isLast }) : []),
        ...(mayBeUnknown ? [createUnknownReading({ text, start: token.start + start, isLast })] : []),
      ];
      readings.push(
        ...positionReadings(
          fragmentReadings,
          token.start + start,
          token.start + end,
          getSplitCost(token.text, start),
        ),
      );
    }
  }
  return readings;
}

/** Reads `tokens` as one word with extra spaces ("SPAG HETTI") or as one abbreviation with a mark ("B/S"). */
function listJoinedReadings(tokens: readonly Token[]): SpanReading[] {
  const texts = tokens.map(({ text }) => text);
  const text = texts.join('');
  const start = tokens[0]?.start ?? 0;
  const isLast = tokens.some((token) => token.isLast);
  const mayBeMisspelled =
    tokens.length === 2 && text.length >= JOINED_LENGTHS.min && text.length <= JOINED_LENGTHS.max;
  const readings = mayBeMisspelled
    ? listReadings({ text, kind: 'fragment', isLast })
    : listKnownReadings(text);
  return [
    ...positionReadings(readings, start, start + text.length, COSTS.extraSpace * (tokens.length - 1)),
    ...positionReadings(listKnownReadings(texts.join('/')), start, start + text.length),
  ];
}

/** Returns every reading of every span of the line that consists of `texts`, ordered by start. */
export function listSpanReadings(texts: readonly string[]): SpanReading[] {
  const tokens = texts.map((text, index) => ({
    text,
    start: texts.slice(0, index).join('').length,
    isLast: index === texts.length - 1,
  }));
  return tokens
    .flatMap((token, index) => {
      const laterTokens = tokens.slice(index + 1, index + MAX_JOINED_TOKEN_COUNT);
      return [
        ...listTokenReadings(token),
        ...laterTokens.flatMap((_, count) => listJoinedReadings([token, ...laterTokens.slice(0, count + 1)])),
        ...listFragmentReadings(token),
      ];
    })
    .sort((first, second) => first.start - second.start);
}
