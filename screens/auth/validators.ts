import { isValidEmail, LIMITS, VERIFICATION_CODE_LENGTH } from '../../domain';
import { getMessageForCode } from '../../services/api/errorMessages';

export function validateEmail(text: string): string | undefined {
  if (!text.trim()) return 'Enter your email';
  return isValidEmail(text) ? undefined : getMessageForCode('invalid_email');
}

export function validatePassword(text: string): string | undefined {
  return text ? undefined : 'Enter your password';
}

export function validateNewPassword(text: string): string | undefined {
  if (text.length > LIMITS.passwordMaxLength) return `Use at most ${LIMITS.passwordMaxLength} characters`;
  return text.length < LIMITS.passwordMinLength
    ? `Use at least ${LIMITS.passwordMinLength} characters`
    : undefined;
}

export function validatePhone(text: string): string | undefined {
  return text.trim() ? undefined : 'Enter your phone number';
}

export function validateCode(text: string): string | undefined {
  return text.length === VERIFICATION_CODE_LENGTH
    ? undefined
    : `Enter the ${VERIFICATION_CODE_LENGTH}-digit code`;
}
