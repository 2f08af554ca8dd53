import { hash, verify } from 'argon2';
import { Semaphore } from 'async-mutex';

// OWASP's Argon2id configuration: 46 MiB, 1 iteration, 1 lane. Its equivalent with 19 MiB would keep
// that much per thread, because glibc returns only blocks above 32 MiB to the system at once.
const ARGON2_OPTIONS = { memoryCost: 47_104, timeCost: 1, parallelism: 1 };
// Bounds the memory of a burst of sign-ins.
const hashingSlots = new Semaphore(2);

export function hashSecret(secret: string): Promise<string> {
  return hashingSlots.runExclusive(() => hash(secret.normalize('NFKC'), ARGON2_OPTIONS));
}

/** Takes the same time when `secretHash` is missing, so timing does not reveal whether an account exists. */
export async function verifySecret(secretHash: string | null | undefined, secret: string): Promise<boolean> {
  if (secretHash) return hashingSlots.runExclusive(() => verify(secretHash, secret.normalize('NFKC')));
  await hashSecret(secret);
  return false;
}
