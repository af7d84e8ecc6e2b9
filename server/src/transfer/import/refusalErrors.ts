import { LIMITS } from '../../../../domain';
import { ApiError } from '../../http/errors';
import type { RefusalCode } from './reading/refusals';

const RESPONSES: Record<RefusalCode, [statusCode: number, message: string]> = {
  import_too_large: [
    413,
    `The file exceeds ${LIMITS.importUnpackedBytes} bytes unpacked, or has too many entries or JSON values.`,
  ],
  import_too_many_recipes: [413, `The file has more than ${LIMITS.ownRecipes} recipes.`],
  import_unreadable: [400, 'The file is not a complete zip, gzip or UTF-8 JSON file.'],
  import_no_recipes: [400, 'The file has no Paprika or schema.org recipe.'],
};

export function createRefusalError(code: RefusalCode): ApiError {
  const [statusCode, message] = RESPONSES[code];
  return new ApiError(statusCode, code, message);
}
