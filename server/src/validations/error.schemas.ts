import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'validation_error',
    'invalid_code',
    'invalid_image',
    'unauthorized',
    'account_deleted',
    'forbidden',
    'not_found',
    'already_in_house',
    'house_full',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'mail_unavailable',
    'service_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

const errorDetailSchema = z.strictObject({ path: z.string(), message: z.string() });

export const errorResponseSchema = z
  .strictObject({
    error: z.strictObject({
      code: errorCodeSchema,
      message: z.string(),
      details: z.array(errorDetailSchema).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorDetail = z.infer<typeof errorDetailSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
