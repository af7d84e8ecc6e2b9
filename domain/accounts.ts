export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_HOURS = 48;
export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_LIFETIME_MINUTES = 10;

const EMAIL_PATTERN = /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/;
const INVITE_CODE_PATTERN = new RegExp(`\\b[A-Z0-9]{${INVITE_CODE_LENGTH}}\\b`, 'g');

export function isValidEmail(text: string): boolean {
  return EMAIL_PATTERN.test(text.trim());
}

export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Returns the code that `text` consists of, else the last code in a pasted invitation, else null. */
export function findInviteCode(text: string): string | null {
  const code = normalizeInviteCode(text);
  if (code.length === INVITE_CODE_LENGTH) return code;
  return text.match(INVITE_CODE_PATTERN)?.pop() ?? null;
}
