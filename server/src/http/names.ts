import { cleanName } from '../../../domain';
import { ApiError } from './errors';

/** Returns `text` with its white space cleaned, or refuses the request if nothing remains of `fieldName`. */
export function parseName(text: string, fieldName: string): string {
  const name = cleanName(text);
  if (name === '') throw new ApiError(400, 'invalid_request', `${fieldName} must not be blank.`);
  return name;
}
