import { capitalizeName, cleanName, LIMITS, normalizeBarcode } from '../../../../domain';
import { toStorableText } from '../../database/text';

/** Normalizes a barcode that may have been stored as a number (42100005264.0), or returns null. */
export function parseDumpBarcode(text: string): string | null {
  const significantDigits = /^0*([1-9]\d{4,12})(?:\.0)?$/.exec(text)?.[1];
  if (significantDigits === undefined) return null;
  return normalizeBarcode(significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0'));
}

/** Returns a label's text as an item name: "ONION DIP, ONION" becomes "Onion dip". */
export function parseDumpName(text: string): string {
  const label = cleanName(text);
  const [title = '', ...clauses] = label.split(', ');
  const newClauses = clauses.filter((clause) => !title.toLowerCase().includes(clause.toLowerCase()));
  const name = [title, ...newClauses].join(', ');
  const casedName = capitalizeName(name === name.toUpperCase() ? name.toLowerCase() : name);
  if (casedName.length <= LIMITS.nameLength) return casedName;
  const lastSpaceIndex = casedName.lastIndexOf(' ', LIMITS.nameLength);
  // The cut can split a surrogate pair.
  return toStorableText(casedName.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : LIMITS.nameLength));
}
