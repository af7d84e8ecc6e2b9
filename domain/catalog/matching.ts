import { findFoodByTokens, getRootFood, listLineage } from './foodIndex';
import { memoize } from './memoize';
import { parseAlternatives, parseName, type ParsedName } from './parseName';
import type { Food } from './types';
import { GENERIC_HEADS } from './vocabulary';

const INGREDIENT_CACHE_SIZE = 10_000;
const STAPLE_NAMES = new Set(['salt', 'black pepper', 'water', 'oil']);
const CONJUNCTION = /\s(?:and|&)\s/i;

/** Returns whether `name` is salt, pepper, water or cooking oil, or a list of those. */
export const isStaple = memoize(
  (name) => name.split(CONJUNCTION).every((part) => parseAlternatives(part).some(isStapleName)),
  INGREDIENT_CACHE_SIZE,
);

function isStapleName({ food, modifiers }: ParsedName): boolean {
  if (food === null) return false;
  // An unknown word before the bare noun names a specialty ("argan oil"); before a variety it is a brand.
  if (food.parent === null && modifiers.length > 0) return false;
  return STAPLE_NAMES.has(getRootFood(food).name);
}

/** Returns whether a pantry item named `pantryName` supplies the ingredient `ingredientName`. */
export function isIngredientMatch(pantryName: string, ingredientName: string): boolean {
  const stocked = parseName(pantryName);
  return parseAlternatives(ingredientName).some((required) => areNamesMatching(stocked, required));
}

function areNamesMatching(stocked: ParsedName, required: ParsedName): boolean {
  if (stocked.food === null || required.food === null) {
    return isUnknownNameContained(stocked, required) || isUnknownNameContained(required, stocked);
  }
  if (stocked.food === required.food) return !haveDifferentFlavors(stocked, required);

  const ancestor = findCommonAncestor(stocked.food, required.food);
  if (ancestor === null) return false;
  // A general food with a modifier is one particular kind: "peach jam" is not strawberry jam, and
  // "taleggio cheese" is not cheddar. On a pantry item, a modifier that is not a food is a brand.
  if (ancestor === stocked.food) return listFlavors(stocked).length === 0;
  if (ancestor === required.food)
    return required.modifiers.length === 0 || ancestor.hasInterchangeableChildren;
  return ancestor.hasInterchangeableChildren;
}

export interface PantryIndex<Item> {
  /** Returns the items in stock that match `ingredientName`, in their original order. The array is shared. */
  findMatches(ingredientName: string): Item[];
  /** Returns whether `findMatches` would find an item, stopping at the first. */
  hasMatch(ingredientName: string): boolean;
}

/** Indexes the `items` with a positive quantity, for many `isIngredientMatch` queries. */
export function createPantryIndex<Item extends { name: string; quantity: number }>(
  items: readonly Item[],
): PantryIndex<Item> {
  const entriesByKey = new Map<string, { item: Item; index: number; stocked: ParsedName }[]>();
  items.forEach((item, index) => {
    if (item.quantity <= 0) return;
    const entry = { item, index, stocked: parseName(item.name) };
    for (const key of listIndexKeys(entry.stocked)) {
      const entries = entriesByKey.get(key);
      if (entries) entries.push(entry);
      else entriesByKey.set(key, [entry]);
    }
  });

  function findMatches(ingredientName: string): Item[] {
    const keys = parseAlternatives(ingredientName).flatMap(listIndexKeys);
    const candidates = new Set(keys.flatMap((key) => entriesByKey.get(key) ?? []));
    return [...candidates]
      .filter(({ item }) => isIngredientMatch(item.name, ingredientName))
      .sort((first, second) => first.index - second.index)
      .map(({ item }) => item);
  }

  function hasMatch(ingredientName: string): boolean {
    for (const required of parseAlternatives(ingredientName)) {
      for (const key of listIndexKeys(required)) {
        for (const { stocked } of entriesByKey.get(key) ?? []) {
          if (areNamesMatching(stocked, required)) return true;
        }
      }
    }
    return false;
  }

  return { findMatches: memoize(findMatches, INGREDIENT_CACHE_SIZE), hasMatch };
}

/** Returns keys such that any two matching names share at least one. */
function listIndexKeys({ food, keywords }: ParsedName): readonly string[] {
  return food ? [getRootFood(food).name, ...keywords] : keywords;
}

function findCommonAncestor(first: Food, second: Food): Food | null {
  const secondLineage = listLineage(second);
  return listLineage(first).find((food) => secondLineage.includes(food)) ?? null;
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
  if (inner.food !== null || inner.keywords.length === 0) return false;
  const innerText = inner.keywords.join(' ');
  const outerText = outer.keywords.join(' ');
  return GENERIC_HEADS.has(innerText) ? innerText === outerText : ` ${outerText} `.includes(` ${innerText} `);
}
