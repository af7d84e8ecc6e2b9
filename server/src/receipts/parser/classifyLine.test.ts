import { expect, test } from 'vitest';
import { classifyLine } from './classifyLine';

test('reads a food whose name has a single letter', () => {
  expect(classifyLine('V8 4.19')).toMatchObject({ type: 'text', description: 'V8' });
});

test.each([
  ['XQZL $1:30', 1.3],
  ['XQZL 4:76 F', 4.76],
  ['XQZL $o.89', 0.89],
])('repairs the price in "%s"', (line, price) => {
  expect(classifyLine(line)).toMatchObject({ type: 'text', price });
});

test('does not take a colon in the code of a priced food for a time', () => {
  expect(classifyLine('LEMONS 40:53 1.20 F').type).toBe('text');
});

test('takes a food with a time and no price for a store detail', () => {
  expect(classifyLine('OLIVE 10:15 LANE 4').type).toBe('storeDetails');
});

test.each(['0.412 kg NLI @ $2.50/kg 1.03', 'aty 2@ $1.10 each 2.20'])('reads "%s" as a measure', (line) => {
  expect(classifyLine(line).type).toBe('measure');
});

test('keeps only the price of a line whose weight is unreadable', () => {
  expect(classifyLine('0.41/ kg NEI @ $2.50/kg 1.03')).toMatchObject({ type: 'number', price: 1.03 });
});

test('ignores an unknown line with a price of zero', () => {
  expect(classifyLine('XQZL 0.00').type).toBe('ignored');
});

test('keeps a free food', () => {
  expect(classifyLine('MILK 0.00').type).toBe('text');
});

test('does not take a food for a misread tax', () => {
  expect(classifyLine('TEA 2.00').type).toBe('text');
});
