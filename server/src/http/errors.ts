import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { getDatabaseError } from '../database/errors';

/** A refusal. The app maps `code` to the user's words; `message` is technical. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

const CODES_BY_STATUS = new Map([
  [404, 'not_found'],
  [413, 'payload_too_large'],
  [415, 'unsupported_media_type'],
]);

// character_not_in_repertoire and untranslatable_character: text from a source that the request
// validation does not see, such as an uploaded file, contains a NUL.
const INVALID_TEXT_SQL_STATES = new Set(['22021', '22P05']);

export function createInvalidTextError(): ApiError {
  return new ApiError(400, 'invalid_request', 'Text must not contain a NUL or an unpaired surrogate.');
}

export function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (INVALID_TEXT_SQL_STATES.has(getDatabaseError(error)?.code ?? '')) return createInvalidTextError();

  const { statusCode = 500 } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, CODES_BY_STATUS.get(statusCode) ?? 'invalid_request', error.message);
  }
  return new ApiError(500, 'internal_error', 'Internal server error.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, headers } = convertToApiError(error);
  if (statusCode >= 500)
    request.log.error({ err: error instanceof ApiError ? (error.cause ?? error) : error }, 'Request failed');
  reply.code(statusCode).headers(headers).send({ code, message });
}

export function handleNotFound(): never {
  throw new ApiError(404, 'not_found', 'No route matches the method and path.');
}
