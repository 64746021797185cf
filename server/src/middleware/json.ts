import { json, type RequestHandler } from 'express';
import { ApiError } from '../domain/apiError.js';
import { findJsonLimitError } from '../domain/jsonLimits.js';

function verifyBody(body: Buffer, charset: string): void {
  if (charset !== 'utf-8') {
    throw new ApiError('validation_error', `charset must be utf-8, received ${charset}`);
  }
  const limitError = findJsonLimitError(body);
  if (limitError) throw new ApiError('validation_error', limitError);
}

export function createJsonParser(maxBodyBytes: number): RequestHandler {
  return json({
    limit: maxBodyBytes,
    verify: (_request, _response, body, charset) => verifyBody(body, charset),
  });
}
