import { expect, test } from 'vitest';
import { decodeLine } from './decodeLine';

const BLANK = '';
const ALPHABET = [BLANK, ...'AILOT., '];

/** Decodes frames that are each one certain character, or the probabilities of several. */
function decodeFrames(frames: (string | Record<string, number>)[]) {
  const probabilities = frames.map((frame) => (typeof frame === 'string' ? { [frame]: 1 } : frame));
  return decodeLine(
    probabilities.map((frame) => Float32Array.from(ALPHABET, (character) => frame[character] ?? 0)),
    ALPHABET,
  );
}

test('merges consecutive frames of one character', () => {
  expect(decodeFrames(['A', 'A', 'T']).text).toBe('AT');
});

test('keeps a double letter that a blank frame separates', () => {
  expect(decodeFrames(['A', 'L', BLANK, 'L']).text).toBe('ALL');
});

test('restores a space that is slightly less probable than the blank', () => {
  expect(decodeFrames(['A', { [BLANK]: 0.7, ' ': 0.3 }, 'T']).text).toBe('A T');
});

test('inserts no improbable space', () => {
  expect(decodeFrames(['A', { [BLANK]: 0.9, ' ': 0.1 }, 'T']).text).toBe('AT');
});

test('selects the spelling of each word between punctuation', () => {
  expect(decodeFrames([...'A.TO', { I: 0.6, T: 0.4 }, ...'AL,']).text).toBe('A.TOTAL,');
});

test('measures the confidence at the most probable frame of each character', () => {
  const frames = [{ A: 0.6, [BLANK]: 0.4 }, 'A', ' ', { T: 0.8, I: 0.2 }];

  expect(decodeFrames(frames).confidence).toBeCloseTo(0.9);
});

test('reads blank frames as no text with no confidence', () => {
  expect(decodeFrames([BLANK, BLANK])).toEqual({ text: '', confidence: 0 });
});
