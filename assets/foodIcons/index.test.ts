import { getFoodIcon, ICON_IMAGES } from '.';
import { FOODS } from '../../domain';

test('each catalog icon has an image file', () => {
  const foodsWithoutImage = FOODS.filter((food) => food.icon !== null && !ICON_IMAGES[food.icon]);
  expect(foodsWithoutImage.map((food) => food.name)).toEqual([]);
});

test("returns the food's image", () => {
  expect(getFoodIcon('organic bananas', 'produce')).toBe(ICON_IMAGES['🍌']);
});

test("returns the category's image for an unknown food", () => {
  expect(getFoodIcon('zorblax', 'canned')).toBe(ICON_IMAGES['🥫']);
});
