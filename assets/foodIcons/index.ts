import type { ImageSourcePropType } from 'react-native';
import { findFood, type Category } from '../../domain';
import { DRAWING_IMAGES } from './drawingImages';
import { EMOJI_IMAGES } from './emojiImages';

export const ICON_IMAGES = { ...EMOJI_IMAGES, ...DRAWING_IMAGES };

const CATEGORY_ICONS: Record<Category, keyof typeof ICON_IMAGES> = {
  produce: '🥬',
  dairy: '🥛',
  meat: '🥩',
  seafood: '🐟',
  bakery: '🍞',
  dry_goods: 'flour',
  canned: '🥫',
  condiments: 'condimentJar',
  spices: 'spiceJar',
  snacks: '🍿',
  beverages: '🥤',
  frozen: '🧊',
  household: '🧽',
  other: '🛒',
};

const imagesByIcon = new Map<string, ImageSourcePropType>(Object.entries(ICON_IMAGES));

/** Returns the image of the food that `name` denotes, or that of `category` if the catalog has none. */
export function getFoodIcon(name: string, category: Category): ImageSourcePropType {
  const icon = findFood(name)?.icon;
  const foodImage = icon ? imagesByIcon.get(icon) : undefined;
  return foodImage ?? ICON_IMAGES[CATEGORY_ICONS[category]];
}
