import { createSecretKey } from 'node:crypto';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import type { RateLimits } from './middleware/rateLimit.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createRouter } from './routes/router.js';
import type { ServiceContext } from './services/context.js';

export interface AppConfig extends RateLimits {
  jwtSecret: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

export interface AppDependencies extends Omit<ServiceContext, 'secretKey'> {
  config: AppConfig;
}

export function createApp({ config, ...dependencies }: AppDependencies): Express {
  // Given a string, jsonwebtoken would derive this key again on every request.
  const context = { ...dependencies, secretKey: createSecretKey(config.jwtSecret, 'utf8') };

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('etag');
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(createRouter(context, config));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context));
  return app;
}
