import type { ErrorRequestHandler, Request } from 'express';
import { ApiError, STATUS_BY_ERROR_CODE } from '../domain/apiError.js';
import type { ServiceContext } from '../services/context.js';
import type { ErrorResponse } from '../validations/error.schemas.js';

function convertToApiError(error: unknown, { repositories, logger }: ServiceContext): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser mark the errors that a request causes with a 4xx status.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return 'limit' in error
      ? new ApiError('payload_too_large', `Request body exceeds ${error.limit} bytes`)
      : new ApiError('validation_error', 'Request URL or JSON is malformed');
  }

  logger.error({ error }, 'Unhandled request error');
  return repositories.isUnavailableError(error)
    ? new ApiError('service_unavailable', 'The database is unreachable or busy')
    : new ApiError('internal_error', 'Internal server error');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
}

export function createErrorHandler(context: ServiceContext): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, details } = convertToApiError(error, context);
    const body: ErrorResponse = { error: { code, message, details } };
    response.locals.errorCode = code;
    response.status(STATUS_BY_ERROR_CODE[code]).json(body);
  };
}
