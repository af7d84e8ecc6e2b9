import { capitalizeName } from '../../../../domain';
import { repairCharacters } from './normalizeDescription';

/** An item code, a price, or the remains of a size. */
const STRAY_NUMBER = /\(\d+\)|(?<!\S)(?:\w*\d{4,}\w*|\d+[.,]\d\d)(?!\S)|(?<=-) ?\d\w*(?: \d)?$/g;
/** Punctuation that joins no words, and a bracket that the till cut off. */
const STRAY_PUNCTUATION = /(?<![a-z\d])[-.,:/]+|[-,:/]+(?![a-z\d])|[*?_~|\\]|\((?!.*\))|(?<!\(.*)\)/gi;

/** Returns `description` as a name, without misread digits, codes and stray punctuation. */
export function formatPrintedName(description: string): string {
  const words = description.replace(STRAY_NUMBER, ' ').replace(STRAY_PUNCTUATION, ' ').match(/\S+/g);
  return capitalizeName(repairCharacters(words?.join(' ') ?? description).toLowerCase());
}
