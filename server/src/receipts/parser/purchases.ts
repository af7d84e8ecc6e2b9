import type { Category } from '../../../../domain';
import { matchFood } from '../naming/matchFood';
import type { ReceiptLine, TextLine } from './classifyLine';
import type { Measure } from './measures';

export interface Purchase extends Omit<TextLine, 'type'> {
  /** The index of the purchase's last line among the receipt's lines. */
  lineIndex: number;
  department: Category | null;
}

/** A description of this many characters may have been wrapped onto the next line. */
const MIN_WRAPPED_LENGTH = 24;

/** Returns the key under which two printings of one description are equal, despite misread spaces and Os. */
export function createDescriptionKey(description: string): string {
  return description
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replaceAll('0', 'O');
}

/** Removes the latest purchase that has `description` or, if none is printed, `price`. */
function removeVoided(purchases: Purchase[], description: string, price: number | null): boolean {
  const key = createDescriptionKey(description);
  const index = purchases.findLastIndex((purchase) =>
    key === ''
      ? price !== null && purchase.price === Math.abs(price)
      : createDescriptionKey(purchase.description) === key,
  );
  if (index >= 0) purchases.splice(index, 1);
  return index >= 0;
}

/** A negative line that repeats a product at its full price is a void; any other is a discount. */
function isRefund(line: TextLine, purchases: readonly Purchase[]): boolean {
  return purchases.some(({ price }) => price !== null && -price === line.price);
}

/** Returns the price of a product that is printed on the line after its name. */
function getDeferredPrice(nextLine: ReceiptLine | undefined): number | null {
  const price = nextLine?.type === 'measure' || nextLine?.type === 'number' ? nextLine.price : null;
  return price !== null && price > 0 ? price : null;
}

function isContinuation(line: TextLine, lineIndex: number, previous: Purchase): boolean {
  return (
    previous.lineIndex === lineIndex - 1 &&
    previous.description.length >= MIN_WRAPPED_LENGTH &&
    /[a-z]{3}/.test(previous.description) &&
    !line.hasItemCode
  );
}

/** Returns the products among `lines`, without the voided ones. Nothing after the total is read. */
export function collectPurchases(lines: readonly ReceiptLine[]): Purchase[] {
  const purchases: Purchase[] = [];
  let department: Category | null = null;
  let isAfterSubtotal = false;
  let isVoidPending = false;

  for (const [lineIndex, line] of lines.entries()) {
    if (line.type === 'total' && purchases.length > 0) break;
    if (line.type === 'subtotal') isAfterSubtotal = true;
    if (line.type === 'department') department = line.category;
    if (line.type === 'void') isVoidPending = !removeVoided(purchases, line.description, line.price);
    if (line.type !== 'text') continue;

    const isNegative = line.price !== null && line.price < 0;
    const isVoid = isVoidPending || (isNegative && isRefund(line, purchases));
    isVoidPending = false;
    if ((isVoid && removeVoided(purchases, line.description, line.price)) || isNegative) continue;

    const previous = purchases.at(-1);
    const price = line.price ?? getDeferredPrice(lines[lineIndex + 1]);
    if (price === null && previous && isContinuation(line, lineIndex, previous)) {
      previous.description += ` ${line.description}`;
      previous.lineIndex = lineIndex;
      continue;
    }

    // A line whose price is unreadable is still a product if it names a food among the products.
    const isAmongProducts = previous !== undefined && !isAfterSubtotal;
    const isFood = () => matchFood(line.description) !== null;
    const isProduct =
      price === null
        ? (line.hasItemCode && !isAfterSubtotal) || (isAmongProducts && isFood())
        : !isAfterSubtotal || line.hasItemCode || isFood();
    if (isProduct) purchases.push({ ...line, price, lineIndex, department });
  }
  return purchases;
}

export const getCount = (purchase: { measure: Measure | null }): number => purchase.measure?.count ?? 1;
