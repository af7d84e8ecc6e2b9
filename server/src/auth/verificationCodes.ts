import { randomInt } from 'node:crypto';
import type { DataSource, EntityManager } from 'typeorm';
import { VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_LIFETIME_MINUTES } from '../../../domain';
import type { AppContext } from '../context';
import { ApiError } from '../http/errors';
import { createTooManyRequestsError } from '../http/rateLimits';
import { hashPassword, verifyPassword } from './passwords';

export const RESEND_DELAY_SECONDS = 30;
const MAX_ATTEMPTS = 5;

export interface StoredCode {
  /** An E.164 number for phone sign-in, or an email address for a password reset. */
  recipient: string;
  codeHash: string;
}

export function createInvalidCodeError(): ApiError {
  return new ApiError(400, 'invalid_code', 'code is incorrect, expired, used or out of attempts.');
}

/** Replaces the recipient's code with a new one. It is hashed like a password, since it has little entropy. */
export async function issueCode(
  { config, dataSource }: AppContext,
  recipient: string,
): Promise<StoredCode & { code: string }> {
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
  const codeHash = await hashPassword(code, config.PASSWORD_HASH_COST);
  const writtenRows = await dataSource.query<unknown[]>(
    `INSERT INTO verification_codes (recipient, "codeHash") VALUES ($1, $2)
     ON CONFLICT (recipient) DO UPDATE SET "codeHash" = $2, "attemptCount" = 0, "createdAt" = now()
       WHERE verification_codes."createdAt" <= now() - make_interval(secs => $3)
     RETURNING 1`,
    [recipient, codeHash, RESEND_DELAY_SECONDS],
  );
  if (writtenRows.length === 0) throw createTooManyRequestsError('resend_too_soon', RESEND_DELAY_SECONDS);
  return { recipient, codeHash, code };
}

/** Refuses the request unless `code` is the recipient's current code. The code stays valid until consumed. */
export async function verifyCode(
  { config, dataSource }: AppContext,
  recipient: string,
  code: string,
): Promise<StoredCode> {
  // The attempt is counted before the comparison, so parallel guesses cannot exceed MAX_ATTEMPTS.
  const [[storedCode]] = await dataSource.query<[StoredCode[], number]>(
    `UPDATE verification_codes SET "attemptCount" = "attemptCount" + 1
     WHERE recipient = $1 AND "attemptCount" < $2 AND "createdAt" > now() - make_interval(mins => $3)
     RETURNING recipient, "codeHash"`,
    [recipient, MAX_ATTEMPTS, VERIFICATION_CODE_LIFETIME_MINUTES],
  );
  const digits = code.replace(/\s/g, '');
  if (!storedCode || !(await verifyPassword(digits, storedCode.codeHash, config.PASSWORD_HASH_COST))) {
    throw createInvalidCodeError();
  }

  await dataSource.query(
    `UPDATE verification_codes SET "attemptCount" = "attemptCount" - 1 WHERE recipient = $1 AND "codeHash" = $2`,
    [recipient, storedCode.codeHash],
  );
  return storedCode;
}

/** Deletes the code and returns whether it still existed. */
export async function deleteCode(
  manager: EntityManager,
  { recipient, codeHash }: StoredCode,
): Promise<boolean> {
  const [, rowCount] = await manager.query<[unknown, number]>(
    'DELETE FROM verification_codes WHERE recipient = $1 AND "codeHash" = $2',
    [recipient, codeHash],
  );
  return rowCount === 1;
}

/** Deletes a verified code, or refuses the request if a concurrent one has used or replaced it. */
export async function consumeCode(manager: EntityManager, storedCode: StoredCode): Promise<void> {
  if (!(await deleteCode(manager, storedCode))) throw createInvalidCodeError();
}

export async function pruneCodes(dataSource: DataSource): Promise<void> {
  await dataSource.query(
    `DELETE FROM verification_codes WHERE "createdAt" <= now() - make_interval(mins => $1)`,
    [VERIFICATION_CODE_LIFETIME_MINUTES],
  );
}
