const KEY_LENGTH = 13;
const SEPARATORS = /[\s-]/g;
/** EAN-8 or UPC-E, UPC-A, EAN-13, or a GTIN-14 that is not a case code. */
const BARCODE_DIGITS = /^(?:\d{8}|\d{12}|0?\d{13})$/;

export type BarcodeProblem = 'wrong_format' | 'wrong_check_digit';

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Returns the UPC-A code that the 8 digits of `upcE` abbreviate. Its seventh digit selects the pattern. */
function expandUpcE(upcE: string): string {
  const pattern = upcE.charAt(6);
  const checkDigit = upcE.charAt(7);
  if (pattern <= '2') return `${upcE.slice(0, 3)}${pattern}0000${upcE.slice(3, 6)}${checkDigit}`;
  if (pattern === '3') return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${checkDigit}`;
  if (pattern === '4') return `${upcE.slice(0, 5)}00000${upcE.charAt(5)}${checkDigit}`;
  return `${upcE.slice(0, 6)}0000${pattern}${checkDigit}`;
}

/**
 * Returns the codes that `digits` can stand for, the most likely first. Eight digits can pass both checks:
 * public EAN-8 codes never start with 0, and UPC-E codes that start with 1 are rare.
 */
function listInterpretations(digits: string): string[] {
  if (digits.length !== 8) return [digits];
  if (digits.startsWith('0')) return [expandUpcE(digits), digits];
  return digits.startsWith('1') ? [digits, expandUpcE(digits)] : [digits];
}

/** Returns the GTIN-13 key of an EAN-13, EAN-8, UPC-A or UPC-E code, or null if `text` is not a valid one. */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(SEPARATORS, '');
  if (!BARCODE_DIGITS.test(digits)) return null;
  const code = listInterpretations(digits).find(hasValidCheckDigit);
  return code?.padStart(KEY_LENGTH, '0').slice(-KEY_LENGTH) ?? null;
}

/** Returns the reason why `normalizeBarcode` rejects `text`, or null if it accepts it. */
export function findBarcodeProblem(text: string): BarcodeProblem | null {
  if (normalizeBarcode(text) !== null) return null;
  return BARCODE_DIGITS.test(text.replace(SEPARATORS, '')) ? 'wrong_check_digit' : 'wrong_format';
}
