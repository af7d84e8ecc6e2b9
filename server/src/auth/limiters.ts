import type { AppContext } from '../context';
import { createRateLimiter } from '../http/rateLimits';

const MINUTE = 60;
const HOUR = 3600;

/** The limits by address allow each member of a full household at least five tries. */
export function createAuthLimiters(context: AppContext) {
  const createLimiter = (name: string, points: number, durationSeconds: number) =>
    createRateLimiter(context, { name, points, durationSeconds });

  return {
    signUpByAddress: createLimiter('signup-address', 60, HOUR),
    logInByAddress: createLimiter('login-address', 120, 15 * MINUTE),
    // The strict limit includes the address, so that one stranger cannot lock an account.
    logInByEmailAndAddress: createLimiter('login-email-address', 10, 15 * MINUTE),
    logInByEmail: createLimiter('login-email', 100, HOUR),
    codeRequestByAddress: createLimiter('code-request-address', 60, HOUR),
    codeRequestByRecipient: createLimiter('code-request-recipient', 10, 6 * HOUR),
    codeAttemptByAddress: createLimiter('code-attempt-address', 120, 15 * MINUTE),
  };
}
