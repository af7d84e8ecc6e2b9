import { isVolumeUnit, LIMITS, roundToWholeAmount, type Amount, type Food } from '../../../../domain';
import { identifyProduct } from '../naming/identifyProduct';
import type { ReceiptItem } from '../schemas';
import { attachMeasures } from './attachMeasures';
import { classifyLine } from './classifyLine';
import { extractCounts, mergeRepeats } from './counts';
import { collectPurchases, createDescriptionKey, getCount, getKilograms, type Purchase } from './purchases';
import { parseSize, removeSizes } from './sizes';

const BRITISH_RECEIPT = /£|\bVAT\b|\bGBP\b|\.co\.uk/i;

function getAmount(purchase: Purchase, food: Food | null, isBritish: boolean): Amount {
  const kilograms = getKilograms(purchase);
  if (kilograms !== null) return { quantity: kilograms * 1000, unit: 'g' };

  const count = getCount(purchase);
  const isLiquid = isVolumeUnit(food?.unit);
  const size = parseSize(purchase.description, { isLiquid, isBritish });
  if (size) return { quantity: size.quantity * count, unit: size.unit };

  // "EGGS" is one box and not one egg: only loose produce is sold by the piece.
  const isSoldByPiece = food === null || (food.category === 'produce' && food.unit === 'pcs');
  return { quantity: count, unit: isSoldByPiece ? 'pcs' : 'pack' };
}

/**
 * Returns the products on a receipt.
 * @param recognizedLines The receipt's text, one printed row per element, from top to bottom.
 * @param correctedNames The household's own names, keyed by `createDescriptionKey`.
 */
export function parseReceipt(
  recognizedLines: readonly string[],
  correctedNames: ReadonlyMap<string, string> = new Map(),
): ReceiptItem[] {
  const lines = recognizedLines.map(classifyLine);
  const purchases = mergeRepeats(extractCounts(attachMeasures(lines, collectPurchases(lines))));
  const isBritish = recognizedLines.some((line) => BRITISH_RECEIPT.test(line));

  return purchases.map((purchase) => {
    const raw = purchase.description.slice(0, LIMITS.nameLength);
    const { name, food, category, isFood } = identifyProduct({
      ...purchase,
      description: removeSizes(raw) || raw,
      isWeighed: getKilograms(purchase) !== null,
      isCounted: parseSize(raw, { isLiquid: false, isBritish })?.unit === 'pcs',
      correctedName: correctedNames.get(createDescriptionKey(raw)),
    });
    const amount = roundToWholeAmount(getAmount(purchase, food, isBritish));
    return { raw, name, ...amount, selected: isFood, category, isFood };
  });
}
