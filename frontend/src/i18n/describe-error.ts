import { ApiError, ConnectionError } from '@/api/client';
import { RecordDeletedError } from '@/db/writer';

import { errors } from './en/errors';
import { i18n } from './i18n';

function isKnownApiCode(code: string): code is keyof typeof errors.api {
  return Object.hasOwn(errors.api, code);
}

/** Returns the cause and the next step, in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) return i18n.t('errors.connection');
  if (error instanceof ApiError)
    return isKnownApiCode(error.code) ? i18n.t(`errors.api.${error.code}`) : i18n.t('errors.server');
  return i18n.t(error instanceof RecordDeletedError ? 'errors.deleted' : 'errors.storage');
}
