import type { User } from '@roadtally/domain/records/account';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { sessions, users } from '../../db/schema/accounts';
import { consumeEmailCode } from './email-codes';
import { createSession, type SignInResult } from './sessions';

/** Creates the account when `email` has none. */
export async function signInWithCode(
  db: Database,
  email: string,
  code: string,
): Promise<SignInResult & { wasPasswordRevoked: boolean }> {
  await consumeEmailCode(db, email, code);
  return db.transaction(async (tx) => {
    // The no-op update locks and returns an existing row.
    const [user] = await tx
      .insert(users)
      .values({ email, isEmailConfirmed: true, createdAt: new Date().toISOString() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    if (user === undefined) throw new Error('Upsert into users returned no row');

    // Someone other than the owner may have registered an unconfirmed address.
    const wasPasswordRevoked = !user.isEmailConfirmed;
    if (wasPasswordRevoked) {
      await tx.update(users).set({ isEmailConfirmed: true, passwordHash: null }).where(eq(users.id, user.id));
      await tx.delete(sessions).where(eq(sessions.userId, user.id));
    }
    return { ...(await createSession(tx, user.id, 'code')), wasPasswordRevoked };
  });
}

/** A signed-in user who has the code holds both credentials, so the password stays valid. */
export async function confirmEmail(db: Database, user: User, code: string): Promise<User> {
  await consumeEmailCode(db, user.email, code);
  await db.update(users).set({ isEmailConfirmed: true }).where(eq(users.id, user.id));
  return { ...user, isEmailConfirmed: true };
}
