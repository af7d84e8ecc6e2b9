import { parse, pattern, toSeconds } from 'iso8601-duration';
import { parseMinutes } from '../../../../../domain';
import { readText } from './jsonValues';

const ISO_DURATION = new RegExp(`^(?=.*\\d)${pattern.source}$`);

/** Returns 0 for an absent duration, and null for one that cannot be read. */
function readMinutes(value: unknown): number | null {
  const text = readText(value).toUpperCase();
  return ISO_DURATION.test(text) ? Math.round(toSeconds(parse(text)) / 60) : parseMinutes(text);
}

/** Returns null rather than a sum that lacks an unreadable part. */
export function readTotalMinutes(total: unknown, preparation: unknown, cooking: unknown): number | null {
  const preparationMinutes = readMinutes(preparation);
  const cookingMinutes = readMinutes(cooking);
  const sum =
    preparationMinutes === null || cookingMinutes === null ? null : preparationMinutes + cookingMinutes;
  return readMinutes(total) || sum;
}
