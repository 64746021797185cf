import { z } from 'zod';
import { accountSchema, localeSchema } from './account.schemas.js';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const loginCodeRequestSchema = z
  .strictObject({ email: emailSchema, locale: localeSchema })
  .meta({ id: 'LoginCodeRequest' });

export const verifyRequestSchema = z
  .strictObject({ email: emailSchema, code: z.string().regex(/^\d{6}$/) })
  .meta({ id: 'VerifyRequest' });

export const verifyResponseSchema = z
  .strictObject({ token: z.string(), account: accountSchema })
  .meta({ id: 'VerifyResponse' });

export const refreshResponseSchema = z
  .strictObject({ token: z.string() })
  .meta({ id: 'RefreshResponse' });

export type LoginCodeRequest = z.infer<typeof loginCodeRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type RefreshResponse = z.infer<typeof refreshResponseSchema>;
