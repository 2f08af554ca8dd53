import { z } from 'zod';

import { baseRecordSchema, distanceUnitSchema } from './fields';

/** Account settings. `id` equals the user's id, and the record exists once onboarding is done. */
export const profileSchema = baseRecordSchema.extend({
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  distanceUnit: distanceUnitSchema,
});

export type Profile = z.infer<typeof profileSchema>;
export type DisplaySettings = Pick<Profile, 'currency' | 'distanceUnit'>;

/** Applies until onboarding writes a profile. */
export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = { currency: 'USD', distanceUnit: 'mi' };

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  currency: z.string(),
  distanceUnit: distanceUnitSchema,
  isPro: z.boolean(),
  proExpiresAt: z.string().nullable(),
  isEmailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});

export type User = z.infer<typeof userSchema>;
export type ProStatus = Pick<User, 'isPro' | 'proExpiresAt'>;

export function isProActive(status: ProStatus, now: Date): boolean {
  return status.isPro && (status.proExpiresAt === null || Date.parse(status.proExpiresAt) > now.getTime());
}
