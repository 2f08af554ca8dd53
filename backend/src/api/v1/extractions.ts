import { calendarDateSchema, odometerSchema } from '@roadtally/domain/records/fields';
import { SCAN_KINDS } from '@roadtally/domain/scan/extraction';
import { Router } from 'express';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import { validateImage } from '../../services/media/file-validation';
import { getSession } from '../authentication';
import { getUploadedFile, parseFileBody } from '../body-parsers';

const localeSchema = z
  .string()
  .trim()
  .transform((tag, context) => {
    try {
      return new Intl.Locale(tag.replaceAll('_', '-')).baseName;
    } catch {
      context.addIssue('Expected a BCP 47 language tag');
      return z.NEVER;
    }
  });

/** A multipart body has no null, so a blank field counts as absent. */
const optionalTextSchema = z
  .string()
  .trim()
  .optional()
  .transform((text) => text || undefined);

const bodySchema = z.object({
  kind: z.enum(SCAN_KINDS),
  locale: localeSchema,
  today: calendarDateSchema,
  currency: optionalTextSchema.pipe(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code')
      .optional(),
  ),
  lastOdometer: optionalTextSchema.pipe(z.string().transform(Number).pipe(odometerSchema).optional()),
});

export function createExtractionsRouter({ photoReader, rateLimiter }: AppContext): Router {
  return Router().post('/extractions', parseFileBody('image'), async (request, response) => {
    const image = getUploadedFile(request);
    const body = bodySchema.parse(request.body);
    await rateLimiter.consume('extractionsPerAccount', getSession(response).user.id);
    await validateImage(image);
    const fields = await photoReader.readPhoto({ ...body, image });
    if (Object.values(fields).every((field) => field === undefined)) {
      throw new ApiError(422, 'unreadable', `The image has no plausible fields for kind "${body.kind}".`);
    }
    response.json({ fields });
  });
}
