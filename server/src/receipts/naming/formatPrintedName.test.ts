import { expect, test } from 'vitest';
import { formatPrintedName } from './formatPrintedName';

test.each([
  ['a digit in place of a letter', 'ZRBL0 ST0NE', 'Zrblo stone'],
  ['an item code', 'ZRBLO 40221 XQ', 'Zrblo xq'],
  ['a price', 'ZRBLO 12.50', 'Zrblo'],
  ['the remains of a size', 'ZRBLO XQ- 1', 'Zrblo xq'],
  ['stray punctuation', '*ZRBLO? - XQ', 'Zrblo xq'],
  ['a bracket that is not closed', 'ZRBLO(XQ', 'Zrblo xq'],
])('removes %s', (_, description, name) => {
  expect(formatPrintedName(description)).toBe(name);
});

test.each(['Zrblo 2%', 'Zrblo-xq', 'Zrblo (xq)', "Zrblo's 7 xq", '12345'])('keeps "%s"', (name) => {
  expect(formatPrintedName(name.toUpperCase())).toBe(name);
});
