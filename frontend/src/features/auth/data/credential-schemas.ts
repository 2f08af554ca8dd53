import {
  EMAIL_CODE_LENGTH,
  emailCodeSchema,
  emailSchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@roadtally/domain/input/credentials';
import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

type TextSchema = z.ZodType<string, string>;

/** Applies the server's rule with a message in the user's words. */
function replaceMessage(schema: TextSchema, message: string): TextSchema {
  return z
    .string()
    .refine((text) => schema.safeParse(text).success, message)
    .pipe(schema);
}

export const emailFieldSchema = replaceMessage(emailSchema, i18n.t('auth.emailInvalid'));
export const codeFieldSchema = replaceMessage(
  emailCodeSchema,
  i18n.t('auth.code.invalid', { length: String(EMAIL_CODE_LENGTH) }),
);
export const currentPasswordFieldSchema = z
  .string()
  .min(1, i18n.t('auth.passwordRequired'))
  .max(MAX_PASSWORD_LENGTH, i18n.t('errors.api.invalid_credentials'));
export const newPasswordFieldSchema = replaceMessage(
  newPasswordSchema,
  i18n.t('auth.passwordLength', { min: String(MIN_PASSWORD_LENGTH), max: String(MAX_PASSWORD_LENGTH) }),
);
