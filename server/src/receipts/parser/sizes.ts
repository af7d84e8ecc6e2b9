import { cleanName, MEASURES, type Amount } from '../../../../domain';
import { parseDecimal } from './prices';

const IMPERIAL_PINT_MILLILITERS = 568.261;

export interface SizeContext {
  /** "OZ" on a liquid means fluid ounces. */
  isLiquid: boolean;
  isBritish: boolean;
}

const toGrams = (quantity: number): Amount => ({ quantity, unit: 'g' });
const toMilliliters = (quantity: number): Amount => ({ quantity, unit: 'ml' });
const toPieces = (quantity: number): Amount => ({ quantity, unit: 'pcs' });

/** Each unit's spellings, with the usual misreadings (1B, 0Z), and its conversion to g, ml or pcs. */
const SIZE_UNITS: [string, (quantity: number, context: SizeContext) => Amount][] = [
  ['KG', (quantity) => toGrams(quantity * MEASURES.kilogram.factor)],
  ['GALLONS?|GAL', (quantity) => toMilliliters(quantity * MEASURES.gallon.factor)],
  ['[GC]RAMS?|GM|GR|G', toGrams],
  ['[L1]BS?', (quantity) => toGrams(quantity * MEASURES.pound.factor)],
  ['FL ?[O0]Z|FZ', (quantity) => toMilliliters(quantity * MEASURES.fluidOunce.factor)],
  [
    String.raw`OZ|(?<=\d\d|\.\d)0Z|Z`,
    (quantity, { isLiquid }) =>
      isLiquid
        ? toMilliliters(quantity * MEASURES.fluidOunce.factor)
        : toGrams(quantity * MEASURES.ounce.factor),
  ],
  ['ML', toMilliliters],
  ['CL', (quantity) => toMilliliters(quantity * MEASURES.centiliter.factor)],
  ['LITRES?|LITERS?|LTR|LT|L', (quantity) => toMilliliters(quantity * MEASURES.liter.factor)],
  ['QT', (quantity) => toMilliliters(quantity * MEASURES.quart.factor)],
  [
    'PINTS?|PT',
    // US shops call two pints a quart, so a size of several pints is British.
    (quantity, { isBritish }) =>
      toMilliliters(
        quantity * (isBritish || quantity > 1 ? IMPERIAL_PINT_MILLILITERS : MEASURES.pint.factor),
      ),
  ],
  ['DOZEN|DOZ|DZ', (quantity) => toPieces(quantity * 12)],
  ['COUNT|CT|PACK|PK|PCS', toPieces],
];

const SIZE = new RegExp(
  String.raw`(?<![\d.,/])(?:(?<packCount>\d{1,2}) ?X ?)?(?<quantity>1/2|\d{0,4}?[.,]?\d{1,3}?) ?` +
    String.raw`(?<unit>${SIZE_UNITS.map(([spellings]) => spellings).join('|')})(?![A-Z\d])`,
  'gi',
);
const WORDED_SIZES: [RegExp, string][] = [
  [/(?<=\b[1-9]\d?)O(?=[O0]?(?:G|GRAMS?|ML)\b)|(?<=\b[1-9][O0])O(?=(?:G|GRAMS?|ML)\b)/g, '0'],
  [/(?<=\dM)1\b/i, 'l'],
  [/\bI(?=LITRE|LITER|KG)/i, '1'],
  [/\b(?:HALF|HLF) ?GAL(?:LON)?\b/i, '1/2GAL'],
  [/(?<![\d/] ?)\bGAL(?:LON)?\b/i, '1GAL'],
  [/\bHALF DOZ(?:EN)?\b/i, '6CT'],
  [/(?<!\d ?)\b(?:DOZEN|DOZ|DZ)\b/i, '12CT'],
  [/(?<!\d ?)\bX ?(\d{1,2})\b/i, '$1CT'],
  [
    /(?<![\d.,/])\b(6|10|12|15|18|24|30)\b(?! ?(?:CT|PK|PACK|COUNT|OZ))(?=.*\bEGGS\b)|(?<=\bEGGS )(\d\d?)$/i,
    '$1$2CT',
  ],
];

const spellOutSizes = (description: string): string =>
  WORDED_SIZES.reduce((text, [pattern, size]) => text.replace(pattern, size), description);

export function removeSizes(description: string): string {
  return cleanName(spellOutSizes(description).replace(SIZE, ' ')).replace(/[ ,-]+$/, '');
}

/** Returns the package size in `description` in g, ml or pcs, or null if it states none. */
export function parseSize(description: string, context: SizeContext): Amount | null {
  const sizes = [...spellOutSizes(description).matchAll(SIZE)].flatMap(({ groups = {} }) => {
    const { packCount = '1', quantity = '', unit = '' } = groups;
    const [, convert] =
      SIZE_UNITS.find(([spellings]) => new RegExp(`^(?:${spellings})$`, 'i').test(unit.replace(/^0/, 'O'))) ??
      [];
    const total = Number(packCount) * (quantity === '1/2' ? 0.5 : parseDecimal(quantity));
    return convert && total > 0 ? [convert(total, context)] : [];
  });
  // Beside a count, a weight may be that of one piece or of all, so the count is the safer size.
  return sizes.find(({ unit }) => unit === 'pcs') ?? sizes[0] ?? null;
}
