import { getFoodIcon } from '.';
import { FOODS } from '../../domain';
import { EMOJI_IMAGES } from './emojiImages';

test('each catalog emoji has an image file', () => {
  const foodsWithoutImage = FOODS.filter((food) => food.icon !== null && !EMOJI_IMAGES[food.icon]);
  expect(foodsWithoutImage.map((food) => food.name)).toEqual([]);
});

test("returns the food's image", () => {
  expect(getFoodIcon('organic bananas', 'produce')).toBe(EMOJI_IMAGES['🍌']);
});

test("returns the category's image for an unknown food", () => {
  expect(getFoodIcon('zorblax', 'canned')).toBe(EMOJI_IMAGES['🥫']);
});
