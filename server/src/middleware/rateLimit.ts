import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { ApiError } from '../domain/apiError.js';
import { MINUTE_MS } from '../domain/durations.js';

const WINDOW_MINUTES = 15;

/** Requests in 15 minutes, counted per process. */
export interface RateLimits {
  /** Sign-in requests per IP address, which a whole campus can share. */
  ipRateLimit: number;
  /** Authenticated requests per account. */
  accountRateLimit: number;
}

function createOptions(limit: number, keyName: string): Partial<Options> {
  const message = `This ${keyName} exceeds ${limit} requests in ${WINDOW_MINUTES} minutes`;
  return {
    windowMs: WINDOW_MINUTES * MINUTE_MS,
    limit,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError('rate_limited', message)),
  };
}

export function createIpRateLimiter(limit: number): RequestHandler {
  return rateLimit({ ...createOptions(limit, 'IP address'), standardHeaders: 'draft-8' });
}

/** Runs after authentication. */
export function createAccountRateLimiter(limit: number): RequestHandler {
  return rateLimit({
    ...createOptions(limit, 'account'),
    keyGenerator: (_request, response) => response.locals.caller.account.id,
  });
}
