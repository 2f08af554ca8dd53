import type { AppContext } from '@roadtally/backend/context';
import { ApiError } from '@roadtally/backend/errors';
import { signUpWithPassword } from '@roadtally/backend/services/auth/passwords';
import { pushChanges } from '@roadtally/backend/services/sync/push';
import { users } from '@roadtally/backend/db/schema/accounts';
import { eq } from 'drizzle-orm';

import { buildDemoChanges } from './demo-changes';

export const DEMO_CREDENTIALS = { email: 'demo@roadtally.test', password: 'demo-driver' };

/** Does nothing when the demo account exists. */
export async function seedDemoAccount(context: AppContext): Promise<void> {
  try {
    const { user } = await signUpWithPassword(context, DEMO_CREDENTIALS);
    await context.db.update(users).set({ isEmailConfirmed: true }).where(eq(users.id, user.id));
    await pushChanges(context, user, buildDemoChanges(user.id, new Date()));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'email_taken')) throw error;
  }
}
