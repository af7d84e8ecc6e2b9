import { memoize } from './memoize';

test('computes a repeated key once', () => {
  const compute = jest.fn((key) => key.toUpperCase());
  ['a', 'a'].map(memoize(compute, 2));
  expect(compute).toHaveBeenCalledTimes(1);
});

test('evicts results once the cache reaches maxSize', () => {
  const compute = jest.fn((key) => key.toUpperCase());
  ['a', 'b', 'c', 'a'].map(memoize(compute, 2));
  expect(compute).toHaveBeenCalledTimes(4);
});
