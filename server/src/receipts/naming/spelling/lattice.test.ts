import { expect, test } from 'vitest';
import { createLattice } from './lattice';

const listBestWords = (description) =>
  createLattice(description)
    .arcs.filter(({ excessCost }) => excessCost < 0.001)
    .flatMap(({ words }) => words.map(({ text }) => text));

test('restores a lost space', () => {
  expect(listBestWords('CHICKENWINGS')).toEqual(['chicken', 'wings']);
});

test('removes an extra space', () => {
  expect(listBestWords('SPAG HETTI')).toEqual(['spaghetti']);
});

test('reads one abbreviation as several words', () => {
  expect(listBestWords('B/S')).toEqual(['boneless', 'skinless']);
});

test('reads a code as unknown text', () => {
  expect(listBestWords('MILK 4471')).toEqual(['milk', '?']);
});

test('reads only the start of a very long line', () => {
  expect(createLattice('x'.repeat(5000)).length).toBe(64);
});
