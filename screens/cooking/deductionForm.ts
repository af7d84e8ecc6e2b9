import { validateQuantityText } from '../../components';
import {
  formatUnit,
  parseQuantityInput,
  proposeRemainingQuantity,
  roundQuantity,
  type Deduction,
  type PantryItem,
} from '../../domain';

/** One pantry item in the review. The user edits what is left of it. */
export interface DeductionDraft {
  /** As it was when the review opened. */
  item: PantryItem;
  isSelected: boolean;
  remainingText: string;
}

export interface ConfirmedDeduction {
  item: PantryItem;
  /** Above 0, in the item's unit. */
  quantity: number;
}

export function createDeductionDraft(deduction: Deduction<PantryItem>): DeductionDraft {
  const remainingQuantity = proposeRemainingQuantity(deduction);
  return {
    item: deduction.item,
    isSelected: remainingQuantity !== null,
    remainingText: String(remainingQuantity ?? ''),
  };
}

/** Returns the message to show beside the draft's field, or undefined if it is valid or not selected. */
export function validateDeductionDraft({
  item,
  isSelected,
  remainingText,
}: DeductionDraft): string | undefined {
  if (!isSelected) return undefined;
  if (remainingText.trim() === '') return "Enter what's left";
  const exceedsStock = (parseQuantityInput(remainingText) ?? 0) > item.quantity;
  return exceedsStock
    ? `You only had ${item.quantity} ${formatUnit(item.unit)}`
    : validateQuantityText(remainingText, { isZeroAllowed: true });
}

/** Returns the quantity that `draft` deducts; 0 if it is not selected or not valid. */
export function getUsedQuantity(draft: DeductionDraft): number {
  const remainingQuantity = parseQuantityInput(draft.remainingText);
  if (!draft.isSelected || remainingQuantity === null || validateDeductionDraft(draft)) return 0;
  return roundQuantity(draft.item.quantity - remainingQuantity);
}

export function listConfirmedDeductions(drafts: readonly DeductionDraft[]): ConfirmedDeduction[] {
  return drafts
    .map((draft) => ({ item: draft.item, quantity: getUsedQuantity(draft) }))
    .filter(({ quantity }) => quantity > 0);
}
