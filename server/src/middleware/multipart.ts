import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../domain/apiError.js';

function convertParserError(error: unknown, maxFileBytes: number): ApiError {
  return error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError('payload_too_large', `file exceeds ${maxFileBytes} bytes`)
    : new ApiError('validation_error', 'Multipart body must hold one part, named file');
}

/** Sets `request.body` to `{ file }`, the content of the only part of a multipart body. */
export function createMultipartParser(maxFileBytes: number): RequestHandler {
  const parseFile = multer({ limits: { fileSize: maxFileBytes, fields: 0 } }).single('file');
  return (request, response, next) =>
    parseFile(request, response, (error: unknown) => {
      if (error) return next(convertParserError(error, maxFileBytes));
      request.body = { file: request.file?.buffer };
      next();
    });
}
