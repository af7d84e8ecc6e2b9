import { expect, test } from 'vitest';
import { findExactFood, isIngredientMatch, normalizeBarcode } from '../../../domain';
import { parsePackageSize } from '../../src/products/packageSize';
import { BUNDLED_PRODUCTS } from '.';

test('has at least 500 products', () => {
  expect(BUNDLED_PRODUCTS.length).toBeGreaterThanOrEqual(500);
});

test('lists each barcode once', () => {
  expect(new Set(BUNDLED_PRODUCTS.map(([barcode]) => barcode)).size).toBe(BUNDLED_PRODUCTS.length);
});

test('stores each barcode normalized', () => {
  expect(BUNDLED_PRODUCTS.filter(([barcode]) => normalizeBarcode(barcode) !== barcode)).toEqual([]);
});

test('refers only to catalog foods', () => {
  expect(BUNDLED_PRODUCTS.filter(([, , food]) => findExactFood(food)?.name !== food)).toEqual([]);
});

test('gives each product a name that satisfies a recipe calling for its food', () => {
  expect(BUNDLED_PRODUCTS.filter(([, name, food]) => !isIngredientMatch(name, food))).toEqual([]);
});

test('states only sizes that can be parsed', () => {
  expect(BUNDLED_PRODUCTS.filter(([, , , size]) => size && !parsePackageSize(size))).toEqual([]);
});
