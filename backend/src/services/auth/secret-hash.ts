import { hash, verify } from 'argon2';

// OWASP's Argon2id configuration: 19 MiB, 2 iterations, 1 lane.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes the same time when `secretHash` is missing, so timing does not reveal whether an account exists. */
export async function verifySecret(secretHash: string | null | undefined, secret: string): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
