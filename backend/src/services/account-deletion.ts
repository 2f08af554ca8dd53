import type { User } from '@roadtally/domain/records/account';
import { eq, like, or } from 'drizzle-orm';

import type { AppContext } from '../context';
import { emailCodes, rateLimits, users } from '../db/schema/accounts';
import { fileRemovals } from '../db/schema/media';
import { processFileRemovals } from './media/file-removals';
import { hashSubject } from './rate-limiter';

/** Records and sessions cascade from the user row. File removal is queued, so a failure is retried. */
export async function deleteAccount(context: AppContext, user: User): Promise<void> {
  await context.db.transaction(async (tx) => {
    await tx.delete(users).where(eq(users.id, user.id));
    await tx.delete(emailCodes).where(eq(emailCodes.email, user.email));
    await tx
      .delete(rateLimits)
      .where(or(...[user.id, user.email].map((subject) => like(rateLimits.key, `%:${hashSubject(subject)}`))));
    await tx.insert(fileRemovals).values({ userId: user.id, fileId: null });
  });
  await processFileRemovals(context, user.id);
}
