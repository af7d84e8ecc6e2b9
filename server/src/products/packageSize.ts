import { LIMITS, MEASURES, parseQuantityInput, roundToWholeAmount, type Amount } from '../../../domain';

type Measure = (typeof MEASURES)[keyof typeof MEASURES];

/** Each measure's spellings, including the UN/ECE codes (GRM, ONZ) of the USDA data. */
const METRIC_SPELLINGS: [string, Measure][] = [
  ['kg|kgm', MEASURES.kilogram],
  ['g|gr|grm|grams?', MEASURES.gram],
  ['ml|mlt', MEASURES.milliliter],
  ['cl', MEASURES.centiliter],
  ['l|ltr|liters?|litres?', MEASURES.liter],
];
const US_SPELLINGS: [string, Measure][] = [
  [String.raw`fl\.? ?oz|oza`, MEASURES.fluidOunce],
  ['oz|onz|ounces?', MEASURES.ounce],
  ['lbs?|lbr|pounds?', MEASURES.pound],
  ['pt|pints?', MEASURES.pint],
  ['qt|quarts?', MEASURES.quart],
  ['gal|gll|gallons?', MEASURES.gallon],
];

const MAX_TEXT_LENGTH = 100;
const PACK_COUNT = String.raw`(?:(\d+) ?[x×] ?)?`;
const QUANTITY = String.raw`((?:\d+ )?\d/\d(?!\d)|\d*[.,]?\d+|\d*[¼½¾])`;

function compileSpellings(spellings: [string, Measure][]) {
  return spellings.map(([spelling, measure]) => ({
    pattern: new RegExp(String.raw`(?<![\d.,]|\d/)${PACK_COUNT}${QUANTITY} ?(?:${spelling})(?!\p{L})`, 'giu'),
    measure,
  }));
}

const METRIC_PATTERNS = compileSpellings(METRIC_SPELLINGS);
const US_PATTERNS = compileSpellings(US_SPELLINGS);

function listSizes(text: string, patterns: typeof METRIC_PATTERNS) {
  return patterns.flatMap(({ pattern, measure }) =>
    [...text.matchAll(pattern)].map(([, packCount, quantityText = '']) => ({
      isMultipack: packCount !== undefined,
      quantity: Number(packCount ?? 1) * (parseQuantityInput(quantityText) ?? 0) * measure.factor,
      unit: measure.kind === 'mass' ? ('g' as const) : ('ml' as const),
    })),
  );
}

/** Returns the net content that a label states ("16 oz/1 lb/454 g", "4 x 125 g"), or null if it is unclear. */
export function parsePackageSize(text: string): Amount | null {
  if (text === '' || text.length > MAX_TEXT_LENGTH) return null;
  const metricSizes = listSizes(text, METRIC_PATTERNS);
  const usSizes = listSizes(text, US_PATTERNS);
  // Two US measures are either alternatives ("16 oz/1 lb") or a sum ("1 lb/6 oz").
  const size =
    [...metricSizes, ...usSizes].find(({ isMultipack }) => isMultipack) ??
    metricSizes[0] ??
    (usSizes.length === 1 ? usSizes[0] : undefined);
  if (!size || size.quantity < 1 || size.quantity > LIMITS.quantity) return null;
  return roundToWholeAmount(size);
}
