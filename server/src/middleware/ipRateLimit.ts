import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../domain/apiError.js';
import { MINUTE_MS } from '../domain/durations.js';

/** A loose ceiling, counted per process: a whole campus can share one IP address. */
export function createIpRateLimiter(limit: number): RequestHandler {
  return rateLimit({
    windowMs: 15 * MINUTE_MS,
    limit,
    standardHeaders: 'draft-8',
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', 'Request limit reached for this IP address')),
  });
}
