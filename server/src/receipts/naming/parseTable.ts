/** Parses entries of the form `key key: meaning, meaning`, separated by semicolons or line breaks. */
export function parseTable(entries: string): ReadonlyMap<string, string[]> {
  return new Map(
    entries
      .trim()
      .split(/\s*[;\n]\s*/)
      .flatMap((entry) => {
        const [keys = '', meanings = ''] = entry.split(': ');
        return keys.split(' ').map((key) => [key, meanings.split(', ')] as const);
      }),
  );
}
