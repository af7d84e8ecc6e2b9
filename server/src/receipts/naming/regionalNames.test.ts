import { expect, test } from 'vitest';
import { matchFood } from './matchFood';

test.each([
  ['ARHAR DAL', 'toor dal'],
  ['THUVARAM PARUPPU', 'toor dal'],
  ['DHANIA POWDER', 'ground coriander'],
  ['DANMUJI', 'pickled radish'],
  ['BAWANG PUTIH', 'garlic'],
  ['SUKUMA WIKI', 'collard greens'],
])('the local name %s is %s', (description, food) => {
  expect(matchFood(description)).toBe(food);
});

test.each(['TUR DAL', 'TURDAL'])('%s matches with or without its space', (description) => {
  expect(matchFood(description)).toBe('toor dal');
});

test('a regional brand names its food', () => {
  expect(matchFood('WAGH BAKRI PREMIUM')).toBe('black tea');
});

test('a regional word may be cut off', () => {
  expect(matchFood('KOTHIMB')).toBe('cilantro');
});

test('the start of an English food is no regional word', () => {
  expect(matchFood('LASA')).toBe('lasagna');
});

test('an unknown word is no loose abbreviation of a regional word', () => {
  expect(matchFood('RIGATONI GRANDI')).toBe('rigatoni');
});

test('a few letters do not complete a regional name', () => {
  expect(matchFood('RED GRA')).toBe('red grapes');
});

test('the curd of cottage cheese is not yogurt', () => {
  expect(matchFood('SMALL CURD COTTA')).toBe('cottage cheese');
});
