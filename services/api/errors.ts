/** The code of a request that got no answer from the API: a network failure, a timeout or a proxy's page. */
export const UNREACHABLE_CODE = 'unreachable';

/** The code under which a queued mutation is reported that could not be read back from the device's storage. */
export const STORAGE_CORRUPT_CODE = 'storage_corrupt';

export class ApiError extends Error {
  /** The HTTP status; 0 if there was no response. */
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** Returns the `code` of an `ApiError` or a `MutationRefusedError`, otherwise null. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : null;
}

/** True if the same request may succeed later. Only an explicit refusal by the API is final. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return true;
  return (
    error.code === UNREACHABLE_CODE || error.status === 408 || error.status === 429 || error.status >= 500
  );
}
