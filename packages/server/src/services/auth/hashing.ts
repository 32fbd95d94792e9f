import { hash as computeDigest } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** From the OWASP Password Storage Cheat Sheet. `memoryCost` is in KiB. The library's default variant is Argon2id. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Hashes a guessable secret: a password or a one-time code. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret, ARGON2_OPTIONS);
}

/** Does the same work when `secretHash` is absent, so its duration does not reveal whether an account exists. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string
): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret);
  await hashSecret(secret);
  return false;
}

/** Returns a deterministic digest by which a row is found without storing `value`. */
export function hashLookupKey(value: string): string {
  return computeDigest('sha256', value);
}
