import { z } from 'zod';

import { normalizeNumberText } from './decimal';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const emailCodeSchema = z
  .string()
  .overwrite((code) => normalizeNumberText(code).replace(/[ -]/g, ''))
  .regex(/^\d+$/)
  .length(EMAIL_CODE_LENGTH);
