import type { Request, RequestHandler, Response } from 'express';

import type { AppContext } from '../context';
import { createUnauthorizedError, findSession, type Session } from '../services/auth/sessions';

export function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (token === undefined) throw createUnauthorizedError();
  return token;
}

/** Rejects requests without a valid session, before their body is read. */
export function requireSession({ db, rateLimiter }: AppContext): RequestHandler {
  return async (request, response, next) => {
    const session = await findSession(db, getBearerToken(request));
    if (session === null) throw createUnauthorizedError();
    await rateLimiter.consume('requestsPerAccount', session.user.id);
    response.locals.session = session;
    next();
  };
}

/** For every route that hashes a password or code, which costs far more CPU than other requests. */
export function createIpAddressLimit({ rateLimiter }: AppContext): RequestHandler {
  return async (request, _response, next) => {
    await rateLimiter.consume('signInsPerIpAddress', request.ip ?? 'unknown');
    next();
  };
}

/** Returns the session that `requireSession` stored. */
export function getSession(response: Response): Session {
  return response.locals.session as Session;
}
