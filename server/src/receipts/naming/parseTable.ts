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

/** Parses entries of the form `food: phrase, phrase`. A food may have several entries. */
export function parseFoodTable(entries: string): { food: string; phrases: string[] }[] {
  return splitEntries(entries).map(([food = '', phrases = '']) => ({ food, phrases: phrases.split(', ') }));
}
