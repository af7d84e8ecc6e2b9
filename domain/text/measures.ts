import { unitsOfMeasure, type UnitOfMeasureDefinitions } from 'parse-ingredient';

/**
 * - `package`: what a shop sells, of no fixed size (a can, a bunch).
 * - `piece`: one whole item (a head of lettuce).
 * - `portion`: a part of an item (a clove, a slice).
 * - `approximate`: an amount judged by eye (a pinch, a handful).
 */
export type MeasureKind = 'mass' | 'volume' | 'package' | 'piece' | 'portion' | 'approximate';

export interface Measure {
  /** The singular US name, as stored in `RecipeIngredient.unit`. */
  name: string;
  kind: MeasureKind;
  /** Grams per unit of mass, milliliters per unit of volume; 1 for the other kinds. */
  factor: number;
  /** The label shown after a quantity; null if the name is written out. */
  abbreviation: string | null;
  plural: string;
  /** Spellings in addition to those that parse-ingredient knows. */
  aliases: string[];
}

function defineMeasure(
  name: string,
  kind: MeasureKind,
  details: Partial<Omit<Measure, 'name' | 'kind'>> = {},
): Measure {
  return { name, kind, factor: 1, abbreviation: null, plural: `${name}s`, aliases: [], ...details };
}

/** Spoons and the cup have their US labelling sizes, which keeps 3 tsp = 1 tbsp and 16 tbsp = 1 cup exact. */
export const MEASURES = {
  milligram: defineMeasure('milligram', 'mass', { factor: 0.001, abbreviation: 'mg' }),
  gram: defineMeasure('gram', 'mass', {
    abbreviation: 'g',
    aliases: ['gr', 'gm', 'gms', 'gramme', 'grammes'],
  }),
  kilogram: defineMeasure('kilogram', 'mass', {
    factor: 1000,
    abbreviation: 'kg',
    aliases: ['kgs', 'kilo', 'kilos'],
  }),
  ounce: defineMeasure('ounce', 'mass', { factor: 28.3495, abbreviation: 'oz', aliases: ['ozs'] }),
  pound: defineMeasure('pound', 'mass', { factor: 453.592, abbreviation: 'lb' }),

  milliliter: defineMeasure('milliliter', 'volume', {
    abbreviation: 'ml',
    aliases: ['mls', 'millilitre', 'millilitres'],
  }),
  centiliter: defineMeasure('centiliter', 'volume', { factor: 10, abbreviation: 'cl' }),
  deciliter: defineMeasure('deciliter', 'volume', { factor: 100, abbreviation: 'dl' }),
  liter: defineMeasure('liter', 'volume', {
    factor: 1000,
    abbreviation: 'L',
    aliases: ['l', 'litre', 'litres', 'ltr', 'ltrs'],
  }),
  teaspoon: defineMeasure('teaspoon', 'volume', { factor: 5, abbreviation: 'tsp', aliases: ['tsps'] }),
  dessertspoon: defineMeasure('dessertspoon', 'volume', { factor: 10, aliases: ['dsp', 'dstspn'] }),
  tablespoon: defineMeasure('tablespoon', 'volume', {
    factor: 15,
    abbreviation: 'tbsp',
    aliases: ['tbsps', 'tbs', 'tbl', 'tblsp'],
  }),
  fluidOunce: defineMeasure('fluid ounce', 'volume', { factor: 29.5735, abbreviation: 'fl oz' }),
  cup: defineMeasure('cup', 'volume', { factor: 240 }),
  pint: defineMeasure('pint', 'volume', { factor: 473.176, aliases: ['pts'] }),
  quart: defineMeasure('quart', 'volume', { factor: 946.353 }),
  gallon: defineMeasure('gallon', 'volume', { factor: 3785.41 }),

  package: defineMeasure('package', 'package', {
    aliases: ['pack', 'packs', 'packet', 'packets', 'pk', 'pkt', 'pkts'],
  }),
  can: defineMeasure('can', 'package', { aliases: ['tin', 'tins'] }),
  bag: defineMeasure('bag', 'package'),
  bar: defineMeasure('bar', 'package'),
  block: defineMeasure('block', 'package'),
  bottle: defineMeasure('bottle', 'package'),
  box: defineMeasure('box', 'package', { plural: 'boxes' }),
  bunch: defineMeasure('bunch', 'package', { plural: 'bunches' }),
  carton: defineMeasure('carton', 'package'),
  container: defineMeasure('container', 'package'),
  envelope: defineMeasure('envelope', 'package'),
  jar: defineMeasure('jar', 'package'),
  punnet: defineMeasure('punnet', 'package'),
  sachet: defineMeasure('sachet', 'package'),
  tub: defineMeasure('tub', 'package'),
  tube: defineMeasure('tube', 'package'),

  piece: defineMeasure('piece', 'piece'),
  bulb: defineMeasure('bulb', 'piece'),
  ear: defineMeasure('ear', 'piece'),
  head: defineMeasure('head', 'piece'),
  loaf: defineMeasure('loaf', 'piece', { plural: 'loaves' }),

  clove: defineMeasure('clove', 'portion'),
  cube: defineMeasure('cube', 'portion'),
  leaf: defineMeasure('leaf', 'portion', { plural: 'leaves' }),
  rasher: defineMeasure('rasher', 'portion'),
  rib: defineMeasure('rib', 'portion'),
  scoop: defineMeasure('scoop', 'portion'),
  sheet: defineMeasure('sheet', 'portion'),
  slice: defineMeasure('slice', 'portion'),
  sprig: defineMeasure('sprig', 'portion'),
  stalk: defineMeasure('stalk', 'portion'),
  stick: defineMeasure('stick', 'portion'),
  strip: defineMeasure('strip', 'portion'),
  wedge: defineMeasure('wedge', 'portion'),

  dash: defineMeasure('dash', 'approximate', { plural: 'dashes' }),
  drizzle: defineMeasure('drizzle', 'approximate'),
  drop: defineMeasure('drop', 'approximate'),
  handful: defineMeasure('handful', 'approximate'),
  knob: defineMeasure('knob', 'approximate'),
  pinch: defineMeasure('pinch', 'approximate', { plural: 'pinches' }),
  splash: defineMeasure('splash', 'approximate', { plural: 'splashes' }),
};

function listSpellings({ name, abbreviation, plural, aliases }: Measure): string[] {
  const known = (unitsOfMeasure as UnitOfMeasureDefinitions)[name];
  const knownSpellings = known ? [known.short, ...(known.alternates ?? [])] : [];
  return [name, abbreviation ?? name, plural, ...aliases, ...knownSpellings];
}

const MEASURES_BY_SPELLING = new Map(
  Object.values(MEASURES).flatMap((measure) =>
    listSpellings(measure).map((spelling) => [spelling, measure] as const),
  ),
);

/** Returns the measure with the name or abbreviation `spelling`. "T" is a tablespoon and "t" a teaspoon. */
export function findMeasure(spelling: string | null): Measure | null {
  if (spelling === null) return null;
  return MEASURES_BY_SPELLING.get(spelling) ?? MEASURES_BY_SPELLING.get(spelling.toLowerCase()) ?? null;
}

export function hasFixedSize(measure: Measure | null): boolean {
  return measure?.kind === 'mass' || measure?.kind === 'volume';
}

const MEASURE_WORD = /^[ -]?(fl(?:uid)?\.? ?(?:oz|ounces?)|[a-z]+)(?:\(s\))?\.?(?![\p{L}\d'’&-])/iu;

/** Reads a measure at the start of `text`. */
export function readMeasure(text: string): { measure: Measure; rest: string } | null {
  const match = MEASURE_WORD.exec(text);
  const measure = findMeasure(match?.[1]?.replace('.', '') ?? null);
  return match && measure && { measure, rest: text.slice(match[0].length).trim() };
}
