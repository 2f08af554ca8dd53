import type { User } from '@roadtally/domain/records/account';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, eq, ne } from 'drizzle-orm';

import type { AppContext } from '../../context';
import { sessions, users } from '../../db/schema/accounts';
import { ApiError } from '../../errors';
import { hashSecret, verifySecret } from './secret-hash';
import { createSession, createUnauthorizedError, type Session, type SignInResult } from './sessions';
import { getUser } from './users';

const PASSWORD_RESET_WINDOW_MINUTES = 30;

interface Credentials {
  email: string;
  password: string;
}

function createCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'The email or password is incorrect.');
}

async function verifyCredentials(
  { db, rateLimiter }: AppContext,
  { email, password }: Credentials,
): Promise<typeof users.$inferSelect> {
  await rateLimiter.consume('passwordAttemptsPerEmail', email);
  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isValid = await verifySecret(user?.passwordHash, password);
  if (user === undefined || !isValid) throw createCredentialsError();
  await rateLimiter.reset('passwordAttemptsPerEmail', email);
  return user;
}

export async function signUpWithPassword({ db }: AppContext, { email, password }: Credentials): Promise<SignInResult> {
  const passwordHash = await hashSecret(password);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email, passwordHash, createdAt: new Date().toISOString() })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (user === undefined) throw new ApiError(409, 'email_taken', 'An account with this email already exists.');
    return createSession(tx, user.id, 'password');
  });
}

export async function signInWithPassword(context: AppContext, credentials: Credentials): Promise<SignInResult> {
  const verifiedUser = await verifyCredentials(context, credentials);
  return context.db.transaction(async (tx) => {
    // The password may have been revoked while its hash was being verified.
    const [lockedUser] = await tx.select().from(users).where(eq(users.id, verifiedUser.id)).for('share');
    if (lockedUser?.passwordHash !== verifiedUser.passwordHash) throw createCredentialsError();
    return createSession(tx, verifiedUser.id, 'password');
  });
}

/** Replacing a password requires `currentPassword` or a recent code sign-in, and ends the other sessions. */
export async function setPassword(
  context: AppContext,
  session: Session,
  { password, currentPassword = '' }: { password: string; currentPassword?: string },
): Promise<User> {
  const { user, tokenHash } = session;
  const isRecentCodeSignIn =
    session.method === 'code' && differenceInMinutes(new Date(), session.createdAt) < PASSWORD_RESET_WINDOW_MINUTES;
  if (user.hasPassword && !isRecentCodeSignIn)
    await verifyCredentials(context, { email: user.email, password: currentPassword });

  const passwordHash = await hashSecret(password);
  await context.db.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    // Checked under the user's row lock, because the session may have been revoked during hashing.
    if ((await tx.$count(sessions, eq(sessions.tokenHash, tokenHash))) === 0) throw createUnauthorizedError();
    if (user.hasPassword)
      await tx.delete(sessions).where(and(eq(sessions.userId, user.id), ne(sessions.tokenHash, tokenHash)));
  });
  await context.rateLimiter.reset('passwordAttemptsPerEmail', user.email);
  return getUser(context.db, user.id);
}
