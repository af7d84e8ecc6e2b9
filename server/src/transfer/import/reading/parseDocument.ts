import { FileRefusedError } from './refusals';

/** A thousand per recipe at the recipe limit. A parsed value takes far more memory than its text. */
const MAX_JSON_VALUES = 5_000_000;
const CHARACTERS_BEFORE_VALUE = ['{', '[', ','];

/** Overestimates, because it also counts the characters inside strings. */
function hasTooManyValues(text: string): boolean {
  let valueCount = 0;
  for (const character of CHARACTERS_BEFORE_VALUE) {
    for (let index = text.indexOf(character); index >= 0; index = text.indexOf(character, index + 1)) {
      if (++valueCount > MAX_JSON_VALUES) return true;
    }
  }
  return false;
}

export function parseDocument(bytes: Buffer): unknown {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  if (hasTooManyValues(text)) throw new FileRefusedError('import_too_large');
  return JSON.parse(text);
}
