const WORDS_BELOW_TWENTY =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const MULTIPLES_OF_TEN = 'twenty thirty forty fifty sixty seventy eighty ninety';

const WORD_VALUES = new Map([
  ...WORDS_BELOW_TWENTY.split(' ').map((word, index) => [word, index + 1] as const),
  ...MULTIPLES_OF_TEN.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
]);

const BELOW_TWENTY = `(?:${WORDS_BELOW_TWENTY.replaceAll(' ', '|')})`;
const BELOW_HUNDRED = `(?:(?:${MULTIPLES_OF_TEN.replaceAll(' ', '|')})(?:[ -]${BELOW_TWENTY})?|${BELOW_TWENTY})`;
const CARDINAL = new RegExp(
  `^(?:(?:a|${BELOW_TWENTY}) hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})(?= )`,
  'i',
);

const FRACTION_PHRASES: [RegExp, string][] = [
  [/^(?:a |one[ -])?half(?: of)?(?: an?)?[ -](?!fat\b|and\b|&)/i, '1/2 '],
  [/^(?:a |one[ -])?quarter(?: of)?(?: an?)? (?!pounders?\b)/i, '1/4 '],
  [/^(?:a |one[ -])third(?: of)?(?: an?)? /i, '1/3 '],
  [/^three[ -]quarters(?: of)?(?: an?)? /i, '3/4 '],
  [/^(?:a )?(?:couple|pair)(?: of)? /i, '2 '],
];

function evaluateCardinal(phrase: string): number {
  return phrase
    .toLowerCase()
    .split(/[ -]/)
    .reduce(
      (total, word) => (word === 'hundred' ? (total || 1) * 100 : total + (WORD_VALUES.get(word) ?? 0)),
      0,
    );
}

/** Rewrites a number in words at the start of `text` as digits: "one and a half kilos" → "1 1/2 kilos". */
export function convertLeadingNumberWords(text: string): string {
  const fraction = FRACTION_PHRASES.find(([pattern]) => pattern.test(text));
  if (fraction) return text.replace(...fraction);
  return text
    .replace(CARDINAL, (phrase) => String(evaluateCardinal(phrase)))
    .replace(/^an? (?=\w+ and a half )/i, '1 ')
    .replace(/^(\d+) (?:and|&) (?:a half|1\/2) /i, '$1 1/2 ')
    .replace(/^(\d+) (\w+) and a half /i, '$1 1/2 $2 ')
    .replace(/^(\d+) and a quarter /i, '$1 1/4 ');
}
