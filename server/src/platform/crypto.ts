import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

/** Omits I, O, 0 and 1, which are easy to confuse. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns 128 random bits that are safe in a URL and as a directory name. */
export function generateKey(): string {
  return randomBytes(16).toString('hex');
}

/** Returns 80 random bits in a form that can be typed, such as K7QM-2XPD-9RTA-4WEH. */
export function generateCode(): string {
  return [...randomBytes(16)]
    .map(byte => CODE_ALPHABET[byte % CODE_ALPHABET.length])
    .join('')
    .replace(/.{4}(?!$)/g, '$&-');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Hashes `code`, ignoring case, separators and a pasted "Code:" prefix. */
export function hashCode(code: string): Buffer {
  return hashToken(code.toUpperCase().replace(/^CODE:|[^A-Z0-9]/g, ''));
}

/** Every chat message verifies a signature, so each key is derived only once. */
const derivedKeys = new Map<string, Buffer>();

function deriveKey(secret: string, purpose: 'encrypt' | 'sign'): Buffer {
  const key =
    derivedKeys.get(purpose + secret) ??
    createHmac('sha256', secret).update(purpose).digest();
  derivedKeys.set(purpose + secret, key);
  return key;
}

export function encryptText(secret: string, plaintext: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(
    'aes-256-gcm',
    deriveKey(secret, 'encrypt'),
    iv,
  );
  const body = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, body, cipher.getAuthTag()]).toString('base64url');
}

/** Throws if `ciphertext` was encrypted with a different `secret`. */
export function decryptText(secret: string, ciphertext: string): string {
  const bytes = Buffer.from(ciphertext, 'base64url');
  const decipher = createDecipheriv(
    'aes-256-gcm',
    deriveKey(secret, 'encrypt'),
    bytes.subarray(0, IV_BYTES),
  );
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES)),
    decipher.final(),
  ]).toString();
}

export function signText(secret: string, text: string): string {
  return createHmac('sha256', deriveKey(secret, 'sign'))
    .update(text)
    .digest('base64url');
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hashToken(actual), hashToken(expected));
}
