import { users } from '@roadtally/backend/db/schema/accounts';
import { createSession } from '@roadtally/backend/services/auth/sessions';

import { createCredentials } from '../../support/api';
import type { TestServer } from '../../support/test-server';

/** Creates an account and its session in the database, which skips the cost of hashing a password. */
export async function insertAccount({ url, context: { db } }: TestServer) {
  const { email } = createCredentials();
  const [user] = await db.insert(users).values({ email, createdAt: new Date().toISOString() }).returning();
  return { serverUrl: url, ...(await createSession(db, user!.id, 'code')) };
}
