import { compile } from 'html-to-text';
import { toStorableText } from '../../../database/text';

export type JsonObject = Record<string, unknown>;

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: 'a', format: 'inline' },
    ...['img', 'script', 'style', 'hr'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'tr', 'blockquote'].map((selector) => ({
      selector,
      format: 'block',
    })),
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' ' } },
  ],
});

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** In JSON-LD, any property can hold one value or a list. */
export function listValues(value: unknown): unknown[] {
  return [value].flat(2).filter((item) => item !== null && item !== undefined);
}

/** Returns the non-blank plain texts of a string, a number, an object that names one, or a list of these. */
export function readTexts(value: unknown): string[] {
  return (
    listValues(value)
      .map((item) => (isJsonObject(item) ? (item['@value'] ?? item.text ?? item.name) : item))
      .filter((item) => typeof item === 'string' || typeof item === 'number')
      // Many sites escape their HTML twice: "&amp;frac12;".
      .map((item) => convertHtml(convertHtml(toStorableText(String(item)))).trim())
      .filter(Boolean)
  );
}

export function readText(value: unknown): string {
  return readTexts(value)[0] ?? '';
}

/** Returns a copy that PostgreSQL can store. Shortening a text can split a surrogate pair. */
export function removeInvalidCharacters<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value), (_key, item: unknown) =>
    typeof item === 'string' ? toStorableText(item) : item,
  );
}

/** Returns the first web address in `value`, unconverted: in HTML, its "&copy=1" would be an entity. */
export function readUrl(value: unknown): string | null {
  const url = listValues(value)
    .map((item) => (isJsonObject(item) ? item['@id'] : item))
    .find((item) => typeof item === 'string' && /^https?:\/\/\S+$/i.test(item.trim()));
  return typeof url === 'string' ? url.trim() : null;
}
