import { findFoodByTokens, listLineage } from './foodIndex';
import { memoize } from './memoize';
import { findFood, parseName, type ParsedName } from './parseName';
import { createKey } from './tokenize';
import type { Food } from './types';

const INGREDIENT_CACHE_SIZE = 10_000;
const STAPLE_NAMES = new Set(['salt', 'black pepper', 'water', 'oil']);
const CONJUNCTIONS = /\s(?:and|or|&)\s/i;

/** Returns whether `name` is salt, pepper, water or cooking oil, or a list of those. */
export function isStaple(name: string): boolean {
  return name.split(CONJUNCTIONS).every((part) => {
    const food = findFood(part);
    return food !== null && STAPLE_NAMES.has(getRootFood(food).name);
  });
}

/** Returns whether a pantry item named `pantryName` supplies the ingredient `ingredientName`. */
export function isIngredientMatch(pantryName: string, ingredientName: string): boolean {
  const stocked = parseName(pantryName);
  const required = parseName(ingredientName);
  if (stocked.food && required.food) {
    return areFoodsCompatible(stocked.food, required.food) && !haveDifferentFlavors(stocked, required);
  }
  if (stocked.keywords.length === 0 || required.keywords.length === 0) {
    return pantryName.trim() !== '' && createKey(pantryName) === createKey(ingredientName);
  }
  return isUnknownNameContained(stocked, required) || isUnknownNameContained(required, stocked);
}

export interface PantryIndex<Item> {
  /** Returns the items in stock that match `ingredientName`, in their original order. The array is shared. */
  findMatches(ingredientName: string): Item[];
}

/** Indexes the `items` with a positive quantity, for many `isIngredientMatch` queries. */
export function createPantryIndex<Item extends { name: string; quantity: number }>(
  items: readonly Item[],
): PantryIndex<Item> {
  const entriesByKey = new Map<string, { item: Item; index: number }[]>();
  items.forEach((item, index) => {
    if (item.quantity <= 0) return;
    const entry = { item, index };
    for (const key of listIndexKeys(item.name)) {
      const entries = entriesByKey.get(key);
      if (entries) entries.push(entry);
      else entriesByKey.set(key, [entry]);
    }
  });

  function findMatches(ingredientName: string): Item[] {
    const candidates = new Set(listIndexKeys(ingredientName).flatMap((key) => entriesByKey.get(key) ?? []));
    return [...candidates]
      .filter(({ item }) => isIngredientMatch(item.name, ingredientName))
      .sort((first, second) => first.index - second.index)
      .map(({ item }) => item);
  }

  return { findMatches: memoize(findMatches, INGREDIENT_CACHE_SIZE) };
}

/** Returns keys such that any two matching names share at least one. */
function listIndexKeys(name: string): readonly string[] {
  const { food, keywords } = parseName(name);
  const keys = keywords.length > 0 ? keywords : [createKey(name)];
  return food ? [getRootFood(food).name, ...keys] : keys;
}

function getRootFood(food: Food): Food {
  return listLineage(food).pop() ?? food;
}

/** Returns whether one food is a kind of the other, or both are kinds of a food with interchangeable children. */
function areFoodsCompatible(first: Food, second: Food): boolean {
  if (first === second) return true;
  const secondLineage = listLineage(second);
  const ancestor = listLineage(first).find((food) => secondLineage.includes(food));
  if (!ancestor) return false;
  return ancestor === first || ancestor === second || ancestor.hasInterchangeableChildren;
}

/** Returns whether both names are modified by foods and share none: "peach jam" and "fig jam". */
function haveDifferentFlavors(first: ParsedName, second: ParsedName): boolean {
  const firstFlavors = listFlavors(first);
  const secondFlavors = listFlavors(second);
  return (
    firstFlavors.length > 0 &&
    secondFlavors.length > 0 &&
    !firstFlavors.some((flavor) => secondFlavors.includes(flavor))
  );
}

function listFlavors({ modifiers }: ParsedName): Food[] {
  return modifiers.flatMap((modifier) => findFoodByTokens([modifier]) ?? []);
}

/** Returns whether `inner` is not in the catalog and its keywords appear consecutively in `outer`. */
function isUnknownNameContained(inner: ParsedName, outer: ParsedName): boolean {
  return inner.food === null && ` ${outer.keywords.join(' ')} `.includes(` ${inner.keywords.join(' ')} `);
}
