import { cleanName, LIMITS } from '../domain';

/** Returns the message to show beside an item's name field that holds `text`, or undefined if it is valid. */
export function validateNameText(text: string): string | undefined {
  const name = cleanName(text);
  if (name === '') return 'Enter a name';
  if (name.length > LIMITS.nameLength) return `Use at most ${LIMITS.nameLength} characters`;
  return undefined;
}
