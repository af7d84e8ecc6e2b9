import { v4 as createUuid } from 'uuid';
import type { Amount, CalendarDate, PantryOperation } from '../../domain';
import type { ReceiptLine } from '../../services/api/types';
import type { ReceiptCorrection } from '../../stores/receiptCorrectionStore';

export interface ReviewLine extends Amount {
  /** Also the id of the pantry item, which makes a repeated "Add selected" idempotent. */
  id: string;
  name: string;
  isSelected: boolean;
  /** The line as the API read it; null for a line that the user added. */
  parsed: ReceiptLine | null;
}

export function toReviewLine(parsed: ReceiptLine): ReviewLine {
  const { name, quantity, unit, selected } = parsed;
  return { id: createUuid(), name, quantity, unit, isSelected: selected, parsed };
}

export function createEmptyLine(): ReviewLine {
  return { id: createUuid(), name: '', quantity: 1, unit: 'pcs', isSelected: true, parsed: null };
}

/** Returns what the API derived from the line's name, or null once the user has changed that name. */
export function getClassification({
  name,
  parsed,
}: ReviewLine): Pick<ReceiptLine, 'category' | 'isFood'> | null {
  return parsed?.name === name ? parsed : null;
}

export function toPantryOperation(line: ReviewLine, purchasedOn: CalendarDate): PantryOperation {
  const { id, name, quantity, unit } = line;
  const category = getClassification(line)?.category;
  const fields = { name, quantity, unit, purchasedOn, ...(category && { category }) };
  return { type: 'create', id, fields: { ...fields, source: 'receipt' } };
}

export function listCorrections(lines: ReviewLine[]): ReceiptCorrection[] {
  return lines.flatMap(({ name, parsed }) =>
    parsed && parsed.name !== name ? [{ raw: parsed.raw, name }] : [],
  );
}
