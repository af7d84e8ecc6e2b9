import type { DietAttribute, Food } from '../../../../domain';

/** The phrases and brands that mark a product as free from what its food usually contains. The strictest first. */
const QUALIFIERS: { name: string; pattern: RegExp; excludes: DietAttribute[] }[] = [
  {
    name: 'vegan',
    pattern: /\b(?:vegan|plant[ -]?based|daiya|gardein|just egg|tofurky|violife)\b/i,
    excludes: ['meat', 'fish', 'animal', 'dairy', 'egg'],
  },
  {
    name: 'vegetarian',
    pattern: /\b(?:vegetarian|meat[ -]?(?:free|less)|no (?:beef|chicken)|quorn)\b/i,
    excludes: ['meat', 'fish'],
  },
  {
    name: 'dairy-free',
    pattern: /\b(?:dairy[ -]?free|non[ -]?dairy|df|alpro|oatly|so delicious)\b/i,
    excludes: ['dairy'],
  },
  { name: 'egg-free', pattern: /\begg[ -]?(?:free(?! ?r)|less)\b/i, excludes: ['egg'] },
  { name: 'gluten-free', pattern: /\b(?:(?:gluten|wheat)[ -]?free|gf|schar)\b/i, excludes: ['gluten'] },
];

/** Words that say what a product is not. Eggs that are free range are still eggs. */
const NEGATED_WORDS =
  /\b(?:(?:cheese|egg|nut|wheat)[ -]?(?:free(?! ?r)|less)|(?:never|not|prev(?:iously)?) (?:frozen|frzn?))\b/gi;

/** Returns `description` without the words that would name what it lacks: "EGG FREE NOODLES". */
export const removeNegatedWords = (description: string): string => description.replace(NEGATED_WORDS, ' ');

/** Returns the qualifier that sets the product in `description` apart from the usual `food`, if any. */
export function findDietQualifier(description: string, food: Food): string | undefined {
  return QUALIFIERS.find(
    ({ pattern, excludes }) =>
      excludes.some((attribute) => food.contains.includes(attribute)) && pattern.test(description),
  )?.name;
}
