import argon2 from 'argon2';

/** OWASP's minimum parameters for Argon2id: 19 MiB, 2 iterations, 1 lane. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** NFKC makes a password match across keyboards that compose accents differently. */
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes the same time when `passwordHash` is missing, so that timing does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash)
    return argon2.verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
