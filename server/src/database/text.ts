/** NUL and unpaired surrogates, which PostgreSQL cannot store. With the `u` flag, \p{Cs} matches no pair. */
const INVALID_CHARACTERS = /[\0\p{Cs}]/gu;

export function isStorableText(text: string): boolean {
  return text.search(INVALID_CHARACTERS) === -1;
}

export function toStorableText(text: string): string {
  return text.replace(INVALID_CHARACTERS, '');
}
