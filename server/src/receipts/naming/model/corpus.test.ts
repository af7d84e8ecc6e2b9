import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { PRODUCT_TYPES } from './corpus';

const TITLE_DIRECTORY = new URL('./titles/', import.meta.url);

test.each(readdirSync(TITLE_DIRECTORY))(
  'each line of %s is a food and plain lowercase titles',
  (fileName) => {
    const lines = readFileSync(new URL(fileName, TITLE_DIRECTORY), 'utf8').trim().split('\n');
    expect(
      lines.filter((line) => !/^[^:;]+: [a-z\d%][a-z\d% ]*(?:, [a-z\d%][a-z\d% ]*)*$/.test(line)),
    ).toEqual([]);
  },
);

test('each name has a word that a line must print', () => {
  expect(PRODUCT_TYPES.flatMap(({ names }) => names).filter(({ stems }) => stems.length === 0)).toEqual([]);
});
