import { parseQuantityInput } from './numbers';

test.each([
  ['0,75', 0.75],
  ['0,750', 0.75],
  ['.5', 0.5],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['½', 0.5],
  ['2¼', 2.25],
  ['1,000', 1000],
  ['1,000.5', 1000.5],
  [' 3. ', 3],
])('parseQuantityInput reads "%s"', (text, expected) => {
  expect(parseQuantityInput(text)).toBe(expected);
});

test.each(['', 'abc', '-1', '1/0', '1e3', '1.2.3', '2 kg', '2-3'])(
  'parseQuantityInput rejects "%s"',
  (text) => {
    expect(parseQuantityInput(text)).toBeNull();
  },
);

test('a decimal comma survives saving and reopening', () => {
  expect(parseQuantityInput(String(parseQuantityInput('0,75')))).toBe(0.75);
});
