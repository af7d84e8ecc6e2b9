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

interface IndexEntry<Item> {
  item: Item;
  index: number;
  stocked: ParsedName;
}

/** Indexes the `items` with a positive quantity, for many `isIngredientMatch` queries. */
export function createPantryIndex<Item extends { name: string; quantity: number }>(
  items: readonly Item[],
): PantryIndex<Item> {
  // Two catalog foods match only under one root. Any other match shares a keyword.
  const knownEntriesByRoot = new Map<Food, IndexEntry<Item>[]>();
  const unknownEntriesByKeyword = new Map<string, IndexEntry<Item>[]>();
  const entriesByKeyword = new Map<string, IndexEntry<Item>[]>();
  items.forEach((item, index) => {
    if (item.quantity <= 0) return;
    const entry = { item, index, stocked: parseName(item.name) };
    const { food, keywords } = entry.stocked;
    if (food) appendToGroup(knownEntriesByRoot, getRootFood(food), entry);
    for (const keyword of keywords) {
      appendToGroup(entriesByKeyword, keyword, entry);
      if (!food) appendToGroup(unknownEntriesByKeyword, keyword, entry);
    }
  });

  /** Returns every entry that can match the name, some of them more than once. */
  function listCandidates({ food, keywords }: ParsedName): readonly IndexEntry<Item>[] {
    const keywordIndex = food ? unknownEntriesByKeyword : entriesByKeyword;
    let candidates = (food && knownEntriesByRoot.get(getRootFood(food))) ?? [];
    for (const keyword of keywords) {
      const entries = keywordIndex.get(keyword);
      if (entries) candidates = candidates.concat(entries);
    }
    return candidates;
  }

  function findMatches(ingredientName: string): Item[] {
    const candidates = new Set(parseAlternatives(ingredientName).flatMap(listCandidates));
    return [...candidates]
      .filter(({ item }) => isIngredientMatch(item.name, ingredientName))
      .sort((first, second) => first.index - second.index)
      .map(({ item }) => item);
  }

  function hasMatch(ingredientName: string): boolean {
    return parseAlternatives(ingredientName).some((required) =>
      listCandidates(required).some(({ stocked }) => areNamesMatching(stocked, required)),
    );
  }

  return { findMatches: memoize(findMatches, INGREDIENT_CACHE_SIZE), hasMatch };
}

function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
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
