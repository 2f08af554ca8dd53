import { describeIssue } from '@roadtally/domain/records/describe-issue';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import { ApiError } from '../errors';

function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError(400, 'invalid_request', describeIssue(error));

  // Express and its body parser attach an HTTP status to client errors.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError(413, 'too_large', 'The request body exceeds the size limit.');
  if (status >= 400 && status < 500)
    return new ApiError(status, 'invalid_request', 'The request URL or JSON body is malformed.');
  return null;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    let apiError = convertToApiError(error);
    if (apiError === null) {
      // The route pattern is logged instead of the URL, which can contain a verification code.
      const route = request.route as { path: string } | undefined;
      logger.error({ error, method: request.method, route: route?.path }, 'Request failed');
      apiError = new ApiError(500, 'server_error', 'The server could not complete the request. Retry later.');
    }
    if (apiError.retryAfterSeconds !== undefined) response.set('Retry-After', String(apiError.retryAfterSeconds));
    response.status(apiError.status).json({ error: { code: apiError.code, message: apiError.message } });
  };
}
