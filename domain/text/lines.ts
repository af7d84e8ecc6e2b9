import { cleanName } from '../names';

const BULLET = /^(?:[-–—*+>•·◦▪▫■□▢●○‣⁃☐☑☒✓✔✅⬜]\ufe0f? ?){1,3}/u;
const CHECKBOX = /^[[(][ x✓]?[\])] ?/i;
const NUMBERING = /^(?:\(?\d{1,3}\) ?|\d{1,3}\.(?: |(?=\p{L})))/u;

/** Splits `text` into cleaned lines, including the blank ones. */
export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/).map(cleanName);
}

/** Removes a leading bullet, checkbox or list number from a cleaned line. */
export function removeListMarker(line: string): string {
  return line.replace(BULLET, '').replace(NUMBERING, '').replace(CHECKBOX, '');
}
