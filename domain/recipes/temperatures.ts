import type { UnitSystem } from './types';

type Scale = 'C' | 'F';

interface Reading {
  /** One value, or the two ends of a range. */
  values: number[];
  scale: Scale;
  isFan: boolean;
  isGasMark: boolean;
  start: number;
  end: number;
}

/** One temperature, with all the alternatives given for it: "180C/160C fan/gas 4". */
export interface TemperatureMention {
  tempC: number;
  isFan: boolean;
  isFahrenheit: boolean;
  start: number;
  end: number;
}

/** From here on, temperatures are rounded to the marks on an oven's dial. */
const MIN_OVEN_CELSIUS = 120;
const MAX_OVEN_CELSIUS = 260;
/** Below this, "12 c" without a degree sign is a number of cups. */
const MIN_UNSIGNED_DEGREES = 50;
const GAS_MARK_CELSIUS = [140, 150, 170, 180, 190, 200, 220, 230, 240];

const READING =
  /\bgas(?: mark)? ?([1-9])\b|(\bfan(?: oven)? ?|[-−]|\b)(\d{2,3})(?:(?: ?[-–] ?| to )(\d{2,3}))?(?!\d)( ?(?:[°º˚]|deg(?:rees?)?\b\.?))?(?: ?(c|f|celsius|centigrade|fahrenheit)\b)?( ?\(fan\)| ?(?:fan(?:[ -](?:oven|forced|assisted))?|convection)\b(?! ?\d))?/gi;
const ALTERNATIVE_SEPARATOR = /^\)?,? ?(?:[/(|]|or )? ?$/;
const OVEN_CONTEXT = /\b(?:oven|preheat|bake|roast)\b/i;
/** A few degrees decide the stage of boiled sugar, so such a temperature is not rounded to a dial. */
const SUGAR_CONTEXT = /\b(?:thermometer|syrup|caramel|toffee|(?:ball|crack) stage)\b/i;
const ANGLE_CONTEXT =
  /\b(?:rotat\w+|turn(?:ing)?)(?: (?:it|them|the (?:pan|tin|tray|sheet|dish|dough)s?))? $/i;

function toCelsius(value: number, scale: Scale, isExact = false): number {
  if (scale === 'C') return value;
  const celsius = ((value - 32) * 5) / 9;
  return celsius >= MIN_OVEN_CELSIUS && !isExact ? Math.round(celsius / 10) * 10 : Math.round(celsius);
}

function toFahrenheit(value: number, scale: Scale, isExact = false): number {
  if (scale === 'F') return value;
  const dialStep = value >= MIN_OVEN_CELSIUS ? 25 : 5;
  const step = isExact ? 1 : dialStep;
  return Math.round(((value * 9) / 5 + 32) / step) * step;
}

export function formatTemperature(tempC: number, unitSystem: UnitSystem): string {
  return unitSystem === 'us' ? `${toFahrenheit(tempC, 'C')} °F` : `${Math.round(tempC)} °C`;
}

/** Unlike `formatTemperature`, does not round to the marks on an oven's dial. */
export function formatExactTemperature(tempC: number, unitSystem: UnitSystem): string {
  return unitSystem === 'us' ? `${Math.round((tempC * 9) / 5 + 32)} °F` : `${Math.round(tempC)} °C`;
}

function toReading(match: RegExpMatchArray, text: string, hasOvenContext: boolean): Reading | null {
  const [matchedText, gasMark, prefix = '', lower, upper, degreeSign, scaleName, fanSuffix] = match;
  const start = match.index ?? 0;
  const span = { start, end: start + matchedText.length };
  const gasCelsius = GAS_MARK_CELSIUS[Number(gasMark) - 1];
  if (gasCelsius) return { ...span, values: [gasCelsius], scale: 'C', isFan: false, isGasMark: true };

  const hasFanPrefix = /^fan/i.test(prefix);
  const isFan = hasFanPrefix || fanSuffix !== undefined;
  const value = prefix === '' || hasFanPrefix ? Number(lower) : -Number(lower);
  const isUnambiguous = scaleName !== undefined && degreeSign !== undefined;
  const isOvenDegrees =
    degreeSign !== undefined &&
    hasOvenContext &&
    !ANGLE_CONTEXT.test(text.slice(Math.max(0, start - 30), start));
  const isLikely = value >= MIN_UNSIGNED_DEGREES && (scaleName !== undefined || isFan || isOvenDegrees);
  if (!isUnambiguous && !isLikely) return null;

  const isFahrenheit = scaleName === undefined ? value > MAX_OVEN_CELSIUS : /^f/i.test(scaleName);
  const values = upper === undefined ? [value] : [value, Number(upper)];
  return { ...span, values, scale: isFahrenheit ? 'F' : 'C', isFan, isGasMark: false };
}

type ReadingGroup = [Reading, ...Reading[]];

function isAlternative(group: ReadingGroup, reading: Reading, text: string): boolean {
  const isSameKind = (other: Reading) =>
    other.scale === reading.scale && other.isFan === reading.isFan && other.isGasMark === reading.isGasMark;
  return !group.some(isSameKind) && ALTERNATIVE_SEPARATOR.test(text.slice(group.at(-1)?.end, reading.start));
}

function findReadingGroups(text: string): ReadingGroup[] {
  const hasOvenContext = OVEN_CONTEXT.test(text);
  const groups: ReadingGroup[] = [];
  for (const match of text.matchAll(READING)) {
    const reading = toReading(match, text, hasOvenContext);
    if (!reading) continue;
    const group = groups.at(-1);
    if (group && isAlternative(group, reading, text)) group.push(reading);
    else groups.push([reading]);
  }
  return groups;
}

/** Returns the end of the group, including the parenthesis that closes one opened inside it. */
function getGroupEnd(group: ReadingGroup, text: string): number {
  const end = group.at(-1)?.end ?? group[0].end;
  const groupText = text.slice(group[0].start, end);
  return text[end] === ')' && groupText.lastIndexOf('(') > groupText.lastIndexOf(')') ? end + 1 : end;
}

/** Prefers a conventional reading in `scale`, then any conventional one in degrees, then the first. */
function selectReading(group: ReadingGroup, scale: Scale): Reading {
  const conventional = group.filter((reading) => !reading.isFan && !reading.isGasMark);
  return conventional.find((reading) => reading.scale === scale) ?? conventional[0] ?? group[0];
}

export function findTemperatures(text: string): TemperatureMention[] {
  return findReadingGroups(text).map((group) => {
    const { values, scale, isFan } = selectReading(group, 'C');
    return {
      tempC: toCelsius(Math.min(...values), scale),
      isFan,
      isFahrenheit: group[0].scale === 'F',
      start: group[0].start,
      end: getGroupEnd(group, text),
    };
  });
}

function formatReading({ values, scale, isFan }: Reading, targetScale: Scale, isExact: boolean): string {
  const convert = targetScale === 'C' ? toCelsius : toFahrenheit;
  const convertedValues = new Set(values.map((value) => convert(value, scale, isExact)));
  return `${[...convertedValues].join('–')} °${targetScale}${isFan ? ' fan' : ''}`;
}

/** Rewrites each temperature in `text` in the scale of `unitSystem`, keeping a fan alternative. */
export function convertStepTemperatures(text: string, unitSystem: UnitSystem): string {
  const scale = unitSystem === 'us' ? 'F' : 'C';
  const isExact = SUGAR_CONTEXT.test(text) && !OVEN_CONTEXT.test(text);
  let converted = '';
  let offset = 0;
  for (const group of findReadingGroups(text)) {
    const reading = selectReading(group, scale);
    const fanReading = reading.isFan ? undefined : group.find(({ isFan }) => isFan);
    converted += text.slice(offset, group[0].start) + formatReading(reading, scale, isExact);
    if (fanReading) converted += ` (${formatReading(fanReading, scale, isExact)})`;
    offset = getGroupEnd(group, text);
  }
  return converted + text.slice(offset);
}
