import { findExactFood, tokenize } from '../../../../domain';
import { listCertainWord, type Token } from './tokens';
import { ANIMALS } from './vocabulary/wordClasses';

/** Returns the animal in `name` or in the name of a more general food. */
function findAnimal(name: string): string | undefined {
  const food = findExactFood(name);
  if (food?.category !== 'meat') return undefined;
  const animal = tokenize(food.name).find((word) => ANIMALS.has(word));
  return animal ?? (food.parent === null ? undefined : findAnimal(food.parent));
}

/** Returns the printed animal if `name` is a cut of another one, else `name`: "LAMB SHOULDER ROAST" is no beef. */
export function correctAnimal(name: string, tokens: readonly Token[]): string {
  const animal = findAnimal(name);
  const printedAnimals = tokens.flatMap(listCertainWord).filter((word) => ANIMALS.has(word));
  return animal === undefined || printedAnimals.includes(animal) ? name : (printedAnimals[0] ?? name);
}
