import {
  convertAmount,
  normalizeName,
  parseSpokenItems,
  roundQuantity,
  type ListItem,
  type ListOperation,
  type ParsedItem,
} from '../../../domain';
import { findListItems } from './findListItems';
import { describeItemAmount, joinWithAnd, joinWithOr } from './speech';

const ABSENT_ITEM_TEXT = "That isn't on your list";
const MAX_SPOKEN_CHOICES = 4;

type SpokenItem = Pick<ParsedItem, 'name' | 'quantity' | 'unit'>;

/** An item whose own name contains "and" or a number, such as "wipes and nappies", is not parsed. */
function parseRemovedItems(items: ListItem[], text: string): SpokenItem[] {
  const normalizedText = normalizeName(text.replace(/^the /i, ''));
  const namedItem = items.find((item) => item.normalizedName === normalizedText);
  if (namedItem) return [{ name: namedItem.name, quantity: null, unit: null }];
  return parseSpokenItems(text).filter(({ name }) => name !== '');
}

/** Returns the quantity of `item` that remains without the spoken amount, or null if none remains. */
function getRemainingQuantity(item: ListItem, { quantity, unit }: SpokenItem): number | null {
  if (item.quantity === null || item.unit === null || quantity === null || unit === null) return null;
  const removedQuantity = convertAmount({ quantity, unit }, item.unit);
  if (removedQuantity === null || removedQuantity >= item.quantity) return null;
  return roundQuantity(item.quantity - removedQuantity);
}

/** Of several rows with one name, a spoken amount refers to those with a compatible unit. */
function selectByUnit(matches: ListItem[], { quantity, unit }: SpokenItem): ListItem[] {
  if (quantity === null || unit === null) return matches;
  const compatibleItem = matches.find(
    (item) => item.unit && convertAmount({ quantity, unit }, item.unit) !== null,
  );
  return compatibleItem ? [compatibleItem] : matches;
}

/** Returns the operations that remove the items named in `text`, and the answer that describes them. */
export function planRemoval(
  items: ListItem[],
  text: string,
): { operations: ListOperation[]; answer: string } {
  const operations: ListOperation[] = [];
  const removedNames = new Set<string>();
  const absentNames: string[] = [];
  const remarks: string[] = [];

  for (const spokenItem of parseRemovedItems(items, text)) {
    const matches = findListItems(items, spokenItem.name);
    const distinctNames = [...new Map(matches.map((item) => [item.normalizedName, item.name])).values()];
    if (distinctNames.length === 0) {
      absentNames.push(spokenItem.name);
      continue;
    }
    if (distinctNames.length > 1) {
      const choices = joinWithOr(distinctNames.sort().slice(0, MAX_SPOKEN_CHOICES));
      remarks.push(`Did you mean ${choices}? Ask me again with the full name.`);
      continue;
    }

    for (const item of selectByUnit(matches, spokenItem)) {
      const { id, name, version } = item;
      if (operations.some((operation) => operation.id === id)) continue;
      const quantity = getRemainingQuantity(item, spokenItem);
      if (quantity === null) {
        operations.push({ type: 'delete', id });
        removedNames.add(name);
      } else {
        operations.push({ type: 'update', id, baseVersion: version, fields: { quantity } });
        remarks.push(`That leaves ${describeItemAmount({ ...item, quantity })} on your list.`);
      }
    }
  }

  const sentences = [...remarks];
  if (removedNames.size > 0) sentences.unshift(`I removed ${joinWithAnd([...removedNames])} from your list.`);
  if (sentences.length === 0) return { operations, answer: ABSENT_ITEM_TEXT };
  if (absentNames.length > 0) sentences.push(`I couldn't find ${joinWithOr(absentNames)} on your list.`);
  return { operations, answer: sentences.join(' ') };
}
