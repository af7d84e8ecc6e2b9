import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the IV, the tag and the ciphertext. The result decrypts only with the same `linkId`. */
export function encryptToken(key: Buffer, linkId: string, token: string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(linkId));
  const ciphertext = Buffer.concat([cipher.update(token, 'utf8'), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

/** Returns null if authentication fails, as it does after `key` has been replaced. */
export function decryptToken(key: Buffer, linkId: string, encryptedToken: Buffer): string | null {
  const decipher = createDecipheriv(ALGORITHM, key, encryptedToken.subarray(0, IV_BYTES))
    .setAAD(Buffer.from(linkId))
    .setAuthTag(encryptedToken.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  try {
    return Buffer.concat([
      decipher.update(encryptedToken.subarray(IV_BYTES + TAG_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}
