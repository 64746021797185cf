import { json, Router, type RequestHandler } from 'express';
import { createAuthenticator } from '../middleware/authenticate.js';
import { createIpRateLimiter } from '../middleware/ipRateLimit.js';
import type { ServiceContext } from '../services/context.js';
import { routes } from './index.js';

const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

export function createRouter(context: ServiceContext, ipRateLimit: number): Router {
  const router = Router();
  const authenticator = createAuthenticator(context);
  const ipRateLimiter = createIpRateLimiter(ipRateLimit);

  for (const route of routes) {
    const middleware: RequestHandler[] = [];
    if (route.hasIpLimit) middleware.push(ipRateLimiter);
    if (!route.isPublic) middleware.push(authenticator);
    if (route.body) middleware.push(json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }));

    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, ...middleware, async (request, response) => {
      const result = await route.handleRequest(context, request, response.locals.caller);
      response.setHeader('Cache-Control', 'no-store');
      if (route.response) response.json(result);
      else response.status(204).end();
    });
  }
  return router;
}
