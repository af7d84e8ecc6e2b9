import type { EntityManager } from 'typeorm';
import {
  cleanName,
  findItemProblem,
  getCategoryOrder,
  groupListItems,
  parseSpokenItems,
  toNewListFields,
  type ItemProblem,
  type ListOperation,
} from '../../../domain';
import type { Member } from '../households/access';
import { lockHousehold } from '../households/revisions';
import { ApiError } from '../http/errors';
import { createId } from '../ids';
import { commitMutation } from '../kitchen/commitMutation';
import { readKitchen } from '../kitchen/rowQueries';
import { planRemoval } from './planRemoval';
import { describeItem, joinWithAnd } from './speech';

const MAX_SPOKEN_ITEMS = 25;
/** What a speaker appends to the items: "milk to my shopping list, please". */
const TRAILING_WORDS =
  /(?: (?:to|on|onto|from|off|off of) (?:the|my|our) (?:shopping |grocery )?list)?(?:,? please)?[.!?]?$/i;

const PROBLEM_TEXTS: Record<ItemProblem, string> = {
  name_missing: "I didn't catch which item you meant, so I didn't change your list.",
  name_too_long: "That name is too long, so I didn't change your list.",
  quantity_too_small: "That amount is too small, so I didn't change your list.",
  quantity_too_large: "That amount is too large, so I didn't change your list.",
};

const REFUSAL_TEXTS = new Map([
  ['item_limit_reached', 'Your list is full. Remove some items first.'],
  ['invalid_quantity', PROBLEM_TEXTS.quantity_too_large],
]);

function extractItemText(text: string): string {
  return cleanName(text).replace(TRAILING_WORDS, '');
}

/** Returns `answer` after committing `operations`, or else the reason why the list's rules refuse them. */
async function commitOperations(
  manager: EntityManager,
  member: Member,
  operations: ListOperation[],
  answer: string,
): Promise<string> {
  try {
    await commitMutation(manager, member, createId(), { collection: 'list', operations });
    return answer;
  } catch (error) {
    const refusalText = error instanceof ApiError ? REFUSAL_TEXTS.get(error.code) : undefined;
    if (refusalText === undefined) throw error;
    return refusalText;
  }
}

export async function addItems(manager: EntityManager, member: Member, text: string): Promise<string> {
  const items = parseSpokenItems(extractItemText(text));
  const problem = items.length === 0 ? 'name_missing' : items.map(findItemProblem).find(Boolean);
  if (problem) return PROBLEM_TEXTS[problem];

  const operations = items.map((item): ListOperation => ({
    type: 'create',
    id: createId(),
    fields: { ...toNewListFields(item), source: 'voice' },
  }));
  const answer = `I added ${joinWithAnd(items.map(describeItem))} to your list.`;
  return commitOperations(manager, member, operations, answer);
}

/** `manager` must be in a transaction. */
export async function removeItems(manager: EntityManager, member: Member, text: string): Promise<string> {
  const itemText = extractItemText(text);
  if (itemText === '') return PROBLEM_TEXTS.name_missing;

  // The plan depends on the rows, so they must not change before it is committed.
  await lockHousehold(manager, member.householdId);
  const { list } = await readKitchen(manager, member.householdId, { list: 'all' });
  const { operations, answer } = planRemoval([...list.values()], itemText);
  return operations.length === 0 ? answer : commitOperations(manager, member, operations, answer);
}

/** Names the unchecked items in the order of the app's list. */
export async function describeList(manager: EntityManager, member: Member): Promise<string> {
  const { list, settings } = await readKitchen(manager, member.householdId, { list: 'all', settings: 'all' });
  const uncheckedItems = [...list.values()].filter((item) => !item.checked);
  const items = groupListItems(uncheckedItems, getCategoryOrder(settings)).flatMap(
    (section) => section.items,
  );
  if (items.length === 0) return "There's nothing to buy.";

  const phrases = items.slice(0, MAX_SPOKEN_ITEMS).map(describeItem);
  if (items.length > phrases.length) phrases.push(`${items.length - phrases.length} more`);
  return `You have ${items.length} ${items.length === 1 ? 'item' : 'items'} to buy: ${joinWithAnd(phrases)}.`;
}
