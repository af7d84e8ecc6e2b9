import type { ImageSourcePropType } from 'react-native';
import { findFood, type Category } from '../../domain';
import { EMOJI_IMAGES } from './emojiImages';

const CATEGORY_EMOJIS: Record<Category, keyof typeof EMOJI_IMAGES> = {
  produce: '🥬',
  dairy: '🥛',
  meat: '🥩',
  seafood: '🐟',
  bakery: '🍞',
  dry_goods: '🌾',
  canned: '🥫',
  condiments: '🫙',
  spices: '🧂',
  snacks: '🍿',
  beverages: '🥤',
  frozen: '🧊',
  household: '🧽',
  other: '🛒',
};

const imagesByEmoji = new Map<string, ImageSourcePropType>(Object.entries(EMOJI_IMAGES));

/** Returns the image of the food that `name` denotes, or that of `category` if the catalog has none. */
export function getFoodIcon(name: string, category: Category): ImageSourcePropType {
  const emoji = findFood(name)?.icon;
  const foodImage = emoji ? imagesByEmoji.get(emoji) : undefined;
  return foodImage ?? EMOJI_IMAGES[CATEGORY_EMOJIS[category]];
}
