import type { IncomingMessage, ServerResponse } from 'node:http';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Removes the query string and the ids: the id of an avatar grants access to it. */
function redactUrl(url = ''): string {
  return url.replace(/\?.*/, '').replaceAll(UUID_PATTERN, '{id}');
}

/** Logs method, path, status and duration. Headers, query strings and bodies are never logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, url }: IncomingMessage) => ({ method, path: redactUrl(url) }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      // The error handler logs the cause of a 5xx response.
      err: () => undefined,
    },
  });
}
