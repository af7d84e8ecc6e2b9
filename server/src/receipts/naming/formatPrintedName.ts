import { capitalizeName } from '../../../../domain';

/** An item code, a price, or the remains of a size. */
const STRAY_NUMBER = /\(\d+\)|(?<!\S)(?:\w*\d{4,}\w*|\d+[.,]\d\d)(?!\S)|(?<=-) ?\d\w*(?: \d)?$/g;
/** Punctuation that joins no words, and a bracket that the till cut off. */
const STRAY_PUNCTUATION = /(?<![a-z\d])[-.,:/]+|[-,:/]+(?![a-z\d])|[*?_~|\\]|\((?!.*\))|(?<!\(.*)\)/gi;

/** Characters that recognition returns in place of a capital letter, by where they stand in a word. */
const MISREAD_CHARACTERS: [RegExp, string][] = [
  [/(?<=[A-Z])l(?=[A-Z]{2})|(?<=[A-Z]{2})l(?=[A-Z])/g, 'I'],
  [/(?<=[a-z])00(?![\d.]|g\b|ml\b)/gi, 'OO'],
  [/(?<=[a-z])0(?!\d)|(?<!\d)0(?=[a-z]{2})/gi, 'O'],
  [/(?<=[a-z])1(?=[a-z])/gi, 'I'],
  [/(?<=[a-z]{3})5(?![\d%.])|(?<=[a-z]{2})5(?=[a-z]{2})|(?<![\d.])5(?=[a-z]{4})/gi, 'S'],
  [/(?<![\d.])8(?=[a-z]{4})/gi, 'B'],
];

/** Returns `description` as a name, without misread digits, codes and stray punctuation. */
export function formatPrintedName(description: string): string {
  const words = description.replace(STRAY_NUMBER, ' ').replace(STRAY_PUNCTUATION, ' ').match(/\S+/g);
  const name = MISREAD_CHARACTERS.reduce(
    (text, [pattern, letter]) => text.replace(pattern, letter),
    words?.join(' ') ?? description,
  );
  return capitalizeName(name.toLowerCase());
}
