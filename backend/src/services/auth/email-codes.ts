import { randomInt } from 'node:crypto';

import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@roadtally/domain/input/credentials';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { AppContext } from '../../context';
import type { Database } from '../../db/client';
import { emailCodes } from '../../db/schema/accounts';
import { ApiError } from '../../errors';
import { hashSecret, verifySecret } from './secret-hash';

const MAX_CODE_ATTEMPTS = 5;

/** Never reads the users table, so the response is the same whether or not `email` has an account. */
export async function sendEmailCode({ db, mailer, rateLimiter, logger }: AppContext, email: string): Promise<void> {
  await rateLimiter.consume('codesPerEmailHourly', email);
  await rateLimiter.consume('codesPerEmailDaily', email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const values = {
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: addMinutes(new Date(), EMAIL_CODE_LIFETIME_MINUTES).toISOString(),
  };
  await db
    .insert(emailCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: emailCodes.email, set: values });

  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Roadtally code`,
      text: `Your Roadtally code is ${code}.\n\nIt works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it. If you didn't ask for it, you can ignore this email.\n`,
    });
  } catch (error) {
    logger.error({ error }, 'Sending mail failed');
    await revokeUnsentCode({ db, rateLimiter }, email, values.codeHash);
    throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the message. Retry later.');
  }
}

/** Refunds the request, so that retries during a mail outage do not lock the address out afterwards. */
async function revokeUnsentCode(
  { db, rateLimiter }: Pick<AppContext, 'db' | 'rateLimiter'>,
  email: string,
  codeHash: string,
): Promise<void> {
  const [revoked] = await deleteCode(db, email, codeHash);
  if (revoked?.attemptCount !== 0) return;
  await rateLimiter.refund('codesPerEmailHourly', email);
  await rateLimiter.refund('codesPerEmailDaily', email);
}

function deleteCode(db: Database, email: string, codeHash: string): Promise<(typeof emailCodes.$inferSelect)[]> {
  return db
    .delete(emailCodes)
    .where(and(eq(emailCodes.email, email), eq(emailCodes.codeHash, codeHash)))
    .returning();
}

/** Throws unless `code` is the current code for `email`. Attempts are counted before verification. */
export async function consumeEmailCode(db: Database, email: string, code: string): Promise<void> {
  const [stored] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.email, email),
        lt(emailCodes.attemptCount, MAX_CODE_ATTEMPTS),
        gt(emailCodes.expiresAt, sql`now()`),
      ),
    )
    .returning();
  const isValid = await verifySecret(stored?.codeHash, code);
  // Of several concurrent requests with the right code, only one deletes the row.
  const deletedRows = stored !== undefined && isValid ? await deleteCode(db, email, stored.codeHash) : [];
  if (deletedRows.length === 0) throw new ApiError(400, 'invalid_code', 'The code is incorrect, used or expired.');
}
