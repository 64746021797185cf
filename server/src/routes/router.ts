import { Router, type RequestHandler, type Response } from 'express';
import { createAuthenticator } from '../middleware/authenticate.js';
import { createJsonParser } from '../middleware/json.js';
import { createMultipartParser } from '../middleware/multipart.js';
import {
  createAccountRateLimiter,
  createIpRateLimiter,
  type RateLimits,
} from '../middleware/rateLimit.js';
import type { ServiceContext } from '../services/context.js';
import { SerializedJson, type Route } from './defineRoute.js';
import { routes } from './index.js';

const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

function createBodyParser({
  bodyMediaType,
  maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
}: Route): RequestHandler {
  return bodyMediaType === 'multipart/form-data'
    ? createMultipartParser(maxBodyBytes)
    : createJsonParser(maxBodyBytes);
}

function sendResult(route: Route, response: Response, result: unknown): void {
  response.set({ 'Cache-Control': 'no-store', ...route.responseHeaders });
  if (!route.response) response.status(204).end();
  else if (route.responseMediaType) response.type(route.responseMediaType).send(result);
  else if (result instanceof SerializedJson) response.type('json').send(result.text);
  else response.json(result);
}

export function createRouter(context: ServiceContext, rateLimits: RateLimits): Router {
  const router = Router();
  const authenticator = createAuthenticator(context);
  const ipRateLimiter = createIpRateLimiter(rateLimits.ipRateLimit);
  const accountRateLimiter = createAccountRateLimiter(rateLimits.accountRateLimit);

  for (const route of routes) {
    const middleware: RequestHandler[] = [];
    if (route.hasIpLimit) middleware.push(ipRateLimiter);
    if (!route.isPublic) middleware.push(authenticator, accountRateLimiter);
    if (route.body) middleware.push(createBodyParser(route));

    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, ...middleware, async (request, response) => {
      const result = await route.handleRequest(context, request, response.locals.caller);
      sendResult(route, response, result);
    });
  }
  return router;
}
