import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns "<key version>:<base64 of IV, tag and ciphertext>" under the first key, or null for no text. */
export function encryptField(config, text) {
  if (!text) {
    return null;
  }
  const [{ version, key }] = config.encryptionKeys;
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return `${version}:${Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64')}`;
}

export function decryptField(config, encryptedText) {
  if (!encryptedText) {
    return null;
  }
  const [version, base64] = encryptedText.split(':');
  const encryptionKey = config.encryptionKeys.find(candidate => candidate.version === version);
  if (!encryptionKey) {
    throw new Error(`DATA_ENCRYPTION_KEYS has no key with version ${version}`);
  }
  const bytes = Buffer.from(base64, 'base64');
  const decipher = createDecipheriv(ALGORITHM, encryptionKey.key, bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
  return Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH + TAG_LENGTH)), decipher.final()]).toString(
    'utf8',
  );
}

/** Returns a keyed hash for look-up by equality, or null for no text. */
export function hashField(config, text) {
  return text ? createHmac('sha256', config.hmacKey).update(text).digest('base64url') : null;
}
