import { createKey, findFood } from '../../../../domain';
import { createDescriptionKey } from '../parser/purchases';
import type { ReceiptItem } from '../schemas';

/** One printed product line. `food` is null for non-food, and `quantity` is 0 for a voided line. */
export interface Label {
  printed: string;
  food: string | null;
  quantity: number;
}

export interface ReceiptScore {
  productLineCount: number;
  foundLineCount: number;
  returnedLineCount: number;
  returnedProductCount: number;
  foodCount: number;
  namedFoodCount: number;
}

/** The share of its letter pairs that a returned line must have in common with a label. */
const MIN_SIMILARITY = 0.6;

function listLetterPairs(text: string): Set<string> {
  const key = createDescriptionKey(text);
  return new Set(Array.from({ length: key.length - 1 }, (_, index) => key.slice(index, index + 2)));
}

/** Returns the Sørensen–Dice coefficient of the two texts' letter pairs. */
function getSimilarity(first: string, second: string): number {
  const firstPairs = listLetterPairs(first);
  const secondPairs = listLetterPairs(second);
  const sharedCount = [...firstPairs].filter((pair) => secondPairs.has(pair)).length;
  return (2 * sharedCount) / (firstPairs.size + secondPairs.size);
}

/**
 * A name is correct if the catalog resolves it to the labelled food, its parent or its child
 * ("milk" for "whole milk"), or, where the catalog lacks one of the two, if it ends with the label's words.
 */
export function isCorrectName(name: string, labelledFood: string): boolean {
  const food = findFood(name);
  const expected = findFood(labelledFood);
  if (!food || !expected) return ` ${createKey(name)}`.endsWith(` ${createKey(labelledFood)}`);
  return food === expected || food.parent === expected.name || expected.parent === food.name;
}

/**
 * Pairs each distinct printed text with at most one item, the most similar pairs first. The parser
 * merges repeats, so labels with the same text share their item.
 */
function pairItems(labels: readonly Label[], items: readonly ReceiptItem[]): Map<string, ReceiptItem> {
  const candidates = labels
    .flatMap(({ printed }) =>
      items.map((item) => ({ printed, item, similarity: getSimilarity(item.raw, printed) })),
    )
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);

  const itemByPrinted = new Map<string, ReceiptItem>();
  const unpairedItems = new Set(items);
  for (const { printed, item } of candidates) {
    if (!itemByPrinted.has(printed) && unpairedItems.delete(item)) itemByPrinted.set(printed, item);
  }
  return itemByPrinted;
}

export function scoreReceipt(labels: readonly Label[], items: readonly ReceiptItem[]): ReceiptScore {
  const products = labels.filter(({ quantity }) => quantity > 0);
  const itemByPrinted = pairItems(products, items);
  const isProduct = (item: ReceiptItem) =>
    products.some(({ printed }) => getSimilarity(item.raw, printed) >= MIN_SIMILARITY);
  const isNamed = (label: Label) => {
    const item = itemByPrinted.get(label.printed);
    return item !== undefined && label.food !== null && isCorrectName(item.name, label.food);
  };
  return {
    productLineCount: products.length,
    foundLineCount: products.filter(({ printed }) => itemByPrinted.has(printed)).length,
    returnedLineCount: items.length,
    returnedProductCount: items.filter(isProduct).length,
    foodCount: products.filter(({ food }) => food !== null).length,
    namedFoodCount: products.filter(isNamed).length,
  };
}
