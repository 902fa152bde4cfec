import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the IV, the ciphertext and the authentication tag, concatenated. */
export const encryptJson = (key: Buffer, value: unknown): Buffer => {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const ciphertext = [cipher.update(JSON.stringify(value)), cipher.final()];
  return Buffer.concat([iv, ...ciphertext, cipher.getAuthTag()]);
};

export const decryptJson = (key: Buffer, encrypted: Buffer): unknown => {
  const iv = encrypted.subarray(0, IV_BYTES);
  const ciphertext = encrypted.subarray(IV_BYTES, -TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, iv);
  decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
  const json = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  return JSON.parse(json.toString());
};
