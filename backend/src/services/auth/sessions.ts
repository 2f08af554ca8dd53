import { createHash, randomBytes } from 'node:crypto';

import type { User } from '@roadtally/domain/records/account';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { definePreparedQuery } from '../../db/prepared-queries';
import { sessions, users } from '../../db/schema/accounts';
import { profiles } from '../../db/schema/ledger';
import { ApiError } from '../../errors';
import { applyProExpiry, getUser, USER_COLUMNS } from './users';

const SESSION_LIFETIME_DAYS = 90;
const TOKEN_BYTES = 32;

export interface Session {
  tokenHash: string;
  method: 'password' | 'code';
  createdAt: string;
  user: User;
  isOnboarded: boolean;
  syncVersion: number;
}

export interface SignInResult {
  token: string;
  user: User;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The bearer token is missing, expired or revoked.');
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function getExpiryTime(): string {
  return addDays(new Date(), SESSION_LIFETIME_DAYS).toISOString();
}

export async function createSession(db: Database, userId: string, method: Session['method']): Promise<SignInResult> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    method,
    createdAt: new Date().toISOString(),
    expiresAt: getExpiryTime(),
  });
  return { token, user: await getUser(db, userId) };
}

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      method: sessions.method,
      createdAt: sessions.createdAt,
      user: USER_COLUMNS,
      isOnboarded: sql<boolean>`${profiles.id} is not null`,
      syncVersion: users.syncVersion,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)))
    .prepare('find_session'),
);

export async function findSession(db: Database, token: string): Promise<Session | null> {
  const [session] = await getSessionQuery(db).execute({ tokenHash: hashToken(token) });
  return session === undefined ? null : { ...session, user: applyProExpiry(session.user) };
}

/** Extends the session without rotating its token, so a lost response cannot sign the user out. */
export async function renewSession(db: Database, session: Session): Promise<void> {
  await db.update(sessions).set({ expiresAt: getExpiryTime() }).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function endSession(db: Database, session: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}
