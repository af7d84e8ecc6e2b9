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

/**
 * If `name` is a cut of another animal than the printed one, returns that cut of the printed animal, else the
 * animal alone: "LAMB SHOULDER ROAST" is no beef.
 */
export function correctAnimal(name: string, tokens: readonly Token[]): string {
  const animal = findAnimal(name);
  const printedAnimals = tokens.flatMap(listCertainWord).filter((word) => ANIMALS.has(word));
  const [printedAnimal] = printedAnimals;
  if (animal === undefined || printedAnimal === undefined || printedAnimals.includes(animal)) return name;
  const cutName = findExactFood(name)?.name.replace(animal, printedAnimal) ?? name;
  return findAnimal(cutName) === printedAnimal ? cutName : printedAnimal;
}
