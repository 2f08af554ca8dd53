import { DEFAULT_DISPLAY_SETTINGS, isProActive, type User } from '@roadtally/domain/records/account';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { users } from '../../db/schema/accounts';
import { profiles } from '../../db/schema/ledger';

/** Requires a left join of `users` with `profiles`. */
export const USER_COLUMNS = {
  id: users.id,
  email: users.email,
  currency: sql<string>`coalesce(${profiles.currency}, ${DEFAULT_DISPLAY_SETTINGS.currency})`,
  distanceUnit: sql<User['distanceUnit']>`coalesce(${profiles.distanceUnit}, ${DEFAULT_DISPLAY_SETTINGS.distanceUnit})`,
  isPro: users.isPro,
  proExpiresAt: users.proExpiresAt,
  isEmailConfirmed: users.isEmailConfirmed,
  hasPassword: sql<boolean>`${users.passwordHash} is not null`,
  createdAt: users.createdAt,
};

export function applyProExpiry(user: User): User {
  return { ...user, isPro: isProActive(user, new Date()) };
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const [user] = await db
    .select(USER_COLUMNS)
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, userId));
  if (user === undefined) throw new Error(`No user with id ${userId}`);
  return applyProExpiry(user);
}
