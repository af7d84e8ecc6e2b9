import { listLineage, type Food } from '../../../../domain';
import { Counter } from './counter';
import type { Candidate } from './model/rankTypes';

/** The share of a food's probability from which one of its kinds names the product instead. */
const MIN_KIND_SHARE = 0.5;

export interface Selection {
  food: Food;
  /** The probability of the most general food that `food` is a kind of. */
  probability: number;
  /** The likeliest candidate that is `food` or a kind of it. */
  candidate: Candidate;
}

const listFoods = ({ type }: Candidate): readonly Food[] => (type.food ? listLineage(type.food) : []);

/**
 * Returns the likeliest food, as specific as `candidates` agree on: cheese, if cheddar and brie are equally likely.
 * @param candidates The likeliest first.
 */
export function selectFood(candidates: readonly Candidate[]): Selection | null {
  const probabilities = new Counter<Food>();
  for (const candidate of candidates)
    for (const food of listFoods(candidate)) probabilities.add(food, candidate.probability);
  const foods = probabilities.listTopValues(Infinity);

  function findLikelyKind(food: Food): Food {
    const kind = foods.find(({ parent }) => parent === food.name);
    const isLikely = kind && probabilities.getCount(kind) >= MIN_KIND_SHARE * probabilities.getCount(food);
    return isLikely ? findLikelyKind(kind) : food;
  }

  const generalFood = foods.find(({ parent }) => parent === null);
  if (!generalFood) return null;
  const food = findLikelyKind(generalFood);
  const candidate = candidates.find((other) => listFoods(other).includes(food));
  return candidate ? { food, probability: probabilities.getCount(generalFood), candidate } : null;
}
