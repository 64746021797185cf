import type { RequestHandler } from 'express';
import type { ServiceContext } from '../services/context.js';
import { authenticateToken } from '../services/session.service.js';

/** Sets `response.locals.caller` from the bearer token. */
export function createAuthenticator(context: ServiceContext): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    response.locals.caller = await authenticateToken(context, token);
    next();
  };
}
