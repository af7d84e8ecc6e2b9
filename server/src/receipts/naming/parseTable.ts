const splitEntries = (entries: string): string[][] =>
  entries
    .trim()
    .split(/\s*[;\n]\s*/)
    .map((entry) => entry.split(': '));

/** Parses entries of the form `key key: meaning, meaning`, separated by semicolons or line breaks. */
export function parseTable(entries: string): ReadonlyMap<string, string[]> {
  return new Map(
    splitEntries(entries).flatMap(([keys = '', meanings = '']) =>
      keys.split(' ').map((key) => [key, meanings.split(', ')] as const),
    ),
  );
}

/** Parses entries of the form `food: phrase, phrase` into the food of each phrase. */
export function parseFoodTable(entries: string): ReadonlyMap<string, string> {
  return new Map(
    splitEntries(entries).flatMap(([food = '', phrases = '']) =>
      phrases.split(', ').map((phrase) => [phrase, food] as const),
    ),
  );
}
