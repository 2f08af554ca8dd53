import { MAX_NAME_LENGTH } from '@roadtally/domain/records/fields';
import { findByName, normalizeName } from '@roadtally/domain/records/names';
import type { z } from 'zod';

import { createRequiredTextSchema } from '@/forms/field-schemas';
import { i18n } from '@/i18n/i18n';

/**
 * Refuses a name that is equivalent to one in `items`. `currentName` is always accepted, so that
 * duplicates created on two offline phones stay editable.
 */
export function createUniqueNameSchema(items: readonly { name: string }[], currentName = ''): z.ZodString {
  return createRequiredTextSchema(MAX_NAME_LENGTH).superRefine((name, context) => {
    const duplicate = findByName(items, name);
    if (duplicate === undefined || normalizeName(name) === normalizeName(currentName)) return;
    context.addIssue({ code: 'custom', message: i18n.t('settings.duplicateName', { name: duplicate.name }) });
  });
}
