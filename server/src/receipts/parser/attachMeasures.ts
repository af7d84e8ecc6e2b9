import type { ReceiptLine } from './classifyLine';
import { PRICE_TOLERANCE, type Measure } from './measures';
import type { Purchase } from './purchases';

const explainsPrice = (measure: Measure, { price }: Purchase): boolean =>
  price !== null && measure.totals.some((total) => Math.abs(total - price) < PRICE_TOLERANCE);

function listMeasures(line: ReceiptLine): Measure[] {
  if (line.type === 'measure') return [line.measure];
  return line.type === 'number' ? line.garbledMeasures : [];
}

/**
 * Gives each quantity or weight line to its product. Shops print it above or below the product:
 * the arithmetic decides, and where it cannot, the side that the rest of the receipt uses.
 */
export function attachMeasures(lines: readonly ReceiptLine[], purchases: readonly Purchase[]): Purchase[] {
  const purchaseByLineIndex = new Map(purchases.map((purchase) => [purchase.lineIndex, purchase]));
  const measureLines = lines.flatMap((line, lineIndex) =>
    listMeasures(line).map((measure) => {
      const neighbors = [lineIndex - 1, lineIndex + 1].flatMap(
        (index) => purchaseByLineIndex.get(index) ?? [],
      );
      const confirmed = neighbors.filter((purchase) => explainsPrice(measure, purchase));
      return { measure, lineIndex, neighbors, confirmed, isGarbled: line.type === 'number' };
    }),
  );

  const vote = measureLines
    .flatMap(({ confirmed, lineIndex }) => confirmed.map((purchase) => purchase.lineIndex - lineIndex))
    .reduce((sum, offset) => sum + offset, 0);
  const usualOffset = vote > 0 ? 1 : -1;

  const measureByPurchase = new Map<Purchase, Measure>();
  for (const { measure, lineIndex, neighbors, confirmed, isGarbled } of measureLines) {
    const usualPurchase = neighbors.find((purchase) => purchase.lineIndex === lineIndex + usualOffset);
    const confirmedPurchase = confirmed.length > 1 ? usualPurchase : confirmed[0];
    if (confirmedPurchase) measureByPurchase.set(confirmedPurchase, measure);
    else if (usualPurchase && !isGarbled && !measureByPurchase.has(usualPurchase)) {
      measureByPurchase.set(usualPurchase, measure);
    }
  }
  return purchases.map((purchase) => ({
    ...purchase,
    measure: purchase.measure ?? measureByPurchase.get(purchase) ?? null,
  }));
}
