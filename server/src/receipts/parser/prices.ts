/** An amount of money with either decimal mark. Some shops print no leading zero. */
export const MONEY = String.raw`\d{0,4}[.,]\d{2}`;

// The engine's alphabet has no £ or €; it drops them or returns a similar character.
export const CURRENCY = String.raw`(?:[$£€∈] ?|EUR ?|(?<![A-Za-z])(?:RM ?|Rs\.? ?|[fELCtSRP]))`;
/** What follows a size or a rate, and so never a price: "1.25L", "7.000%". */
const SIZE_ENDING = String.raw`\d? ?(?:%|(?:[kK][gG]|[lL][bB]?[sS]?|L[TI]R?|LITRES?|[oO][zZ]|Z|ML)(?![A-Za-z]))`;
// Each shop has its own tax flags, and the engine misreads them, so any few characters may follow a price.
const TRAILING_PRICE = new RegExp(
  String.raw`(?<minus>(?<!\w)[-~](?!\S? ))?${CURRENCY}?(?<![\d.,/])(?<amount>${MONEY})(?!${SIZE_ENDING})` +
    String.raw`(?<trailingMinus> ?-)?(?<flags>[^\s.,/-]{0,4}(?: [^\s.,/-]{1,4}){0,2})(?<lastMinus>-)?[.,]?$`,
);
/** A price that lost its decimal mark or its last digits: "98F", "3. F", "87-52", "2 49". */
export const GARBLED_PRICE =
  / [$£]?(?:[$S]\d{3,4}|\d{1,2}[.,]\d?|\d{1,2}[-: ]\d\d|\d{2,3}(?= ?[ABFNT]))(?: ?[ABFNT][A-Z]?)?$/;

/** An accountant's negative amount: "($0.50)". */
const BRACKETED_PRICE = new RegExp(String.raw`(?<= )\((\$?${MONEY})\)$`);

/** The comma in "1,250.00". */
const THOUSANDS_SEPARATOR = /(?<=(?<![\d.,])\d),(?=\d{3}\.\d\d)/g;
/** A saving or a tax rate that is printed after the price: "MILK 3.89F SAVED .50", "SOAP 2.00 20%". */
const PRICE_NOTE = /(?<=[a-z]{3}.*\.\d\d ?[A-Z]?)(?: ?SAVED \$?[\d.]+| \d\d?(?:\.\d\d?)?%)$/i;
const SPACED_DECIMAL_MARK = /(?<=\d)(?:\. | \. )(?=\d\d(?!\d|[.,]\d)|\d{3} ?[kK]g)/g;
/** A colon that cannot be part of a time of day: "$1:30", "4:76". */
const COLON_AS_DECIMAL_MARK = /(?<=\$\d{1,3}):(?=\d\d)|(?<= \d{1,3}):(?=[6-9]\d(?![\d:]))/g;

/** Repairs what the engine misreads in or as digits: "l.45", "O.99", "3. 99", "NU66ETS". */
export function repairDigits(line: string): string {
  return line
    .replace(SPACED_DECIMAL_MARK, '.')
    .replace(COLON_AS_DECIMAL_MARK, '.')
    .replace(/(?<=\.\d{3} ?)k\S(?= ?(?:NET ?)?@)/i, 'kg')
    .replace(/(?<=\.\d{2,3} ?\/?)k9\b/gi, 'kg')
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(PRICE_NOTE, '')
    .replace(/(?<=[A-Z])66(?=[A-Z])/g, 'GG')
    .replace(/(?<![A-Za-eg-z])[\dlIOo]{1,3}(?=[.,]\d{2})/g, (digits) =>
      digits.replace(/[lI]/g, '1').replace(/o/gi, '0'),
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
  const match = TRAILING_PRICE.exec(line.replace(BRACKETED_PRICE, '-$1'));
  if (!match?.groups) return { text: line, price: null, taxFlags: '' };
  const { minus, amount = '', trailingMinus, flags = '', lastMinus } = match.groups;
  return {
    text: line.slice(0, match.index).trim(),
    price: parseDecimal(amount) * ((minus ?? trailingMinus ?? lastMinus) ? -1 : 1),
    taxFlags: flags.trim(),
  };
}
