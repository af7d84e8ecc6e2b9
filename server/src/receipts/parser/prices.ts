/** An amount of money with either decimal mark. Some shops print no leading zero. */
export const MONEY = String.raw`\d{0,4}[.,]\d{2}`;

// The engine's alphabet has no £ or €; it drops them or returns a similar character.
export const CURRENCY = String.raw`(?:[$£€∈] ?|(?<![A-Za-z])[fELCtS])`;
// The flag O is often read as 0. L is no flag: "1.25L" is a size.
const TAX_FLAGS = String.raw`(?:0| \d| ?[A-KM-Za-fxt*€$]{1,3}){0,2}`;
const TRAILING_PRICE = new RegExp(
  String.raw`(?<minus>(?<!\w)-)?${CURRENCY}?(?<![\d.,/])(?<amount>${MONEY})(?<trailingMinus> ?-)?(?<flags>${TAX_FLAGS})(?<lastMinus>-)?$`,
);

/** Replaces the letters that the engine reads for 0 and 1 before a decimal mark: "l.45", "O.99". */
export function repairDigits(line: string): string {
  return line.replace(/(?<![A-Za-eg-z])[\dlIO]{1,3}(?=[.,]\d{2})/g, (digits) =>
    digits.replace(/[lI]/g, '1').replaceAll('O', '0'),
  );
}

export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

export interface PricedText {
  text: string;
  price: number | null;
  taxFlags: string;
}

/** Splits the price and the tax flags from the end of `line`. A refund has a negative price. */
export function splitPrice(line: string): PricedText {
  const match = TRAILING_PRICE.exec(line);
  if (!match?.groups) return { text: line, price: null, taxFlags: '' };
  const { minus, amount = '', trailingMinus, flags = '', lastMinus } = match.groups;
  return {
    text: line.slice(0, match.index).trim(),
    price: parseDecimal(amount) * ((minus ?? trailingMinus ?? lastMinus) ? -1 : 1),
    taxFlags: flags.trim(),
  };
}
