import type { ZodError } from 'zod';
import type { ErrorCode, ErrorDetail } from '../validations/error.schemas.js';

const MAX_DETAIL_COUNT = 10;
const MAX_DETAIL_LENGTH = 200;

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  validation_error: 400,
  invalid_code: 400,
  invalid_image: 400,
  unauthorized: 401,
  account_deleted: 401,
  forbidden: 403,
  not_found: 404,
  already_in_house: 409,
  house_full: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
};

/** An error whose `code`, `message` and `details` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetail[],
  ) {
    super(message);
  }
}

/** Truncates the issues, because their paths and messages quote keys of the input. */
export function listErrorDetails(error: ZodError): ErrorDetail[] {
  return error.issues.slice(0, MAX_DETAIL_COUNT).map((issue) => ({
    path: issue.path.join('.').slice(0, MAX_DETAIL_LENGTH),
    message: issue.message.slice(0, MAX_DETAIL_LENGTH),
  }));
}
