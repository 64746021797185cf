import type { IncomingMessage } from 'node:http';
import type { RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Removes the query string and the ids: the id of an avatar grants access to it. */
function redactUrl(url = ''): string {
  return url.replace(/\?.*/, '').replaceAll(UUID_PATTERN, '{id}');
}

/** Logs method, path, status, error code and duration, and no header, query string or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, url }: IncomingMessage) => ({ method, path: redactUrl(url) }),
      res: ({ statusCode, locals }: Response) => ({ statusCode, errorCode: locals.errorCode }),
      // The error handler logs the cause of a 5xx response.
      err: () => undefined,
    },
  });
}
