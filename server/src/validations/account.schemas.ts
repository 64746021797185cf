import { z } from 'zod';
import { sanitizeText } from '../domain/text.js';
import { instantSchema } from './field.schemas.js';

export const localeSchema = z
  .enum(['en', 'de', 'es', 'fr', 'it', 'pl', 'pt'])
  .meta({ id: 'Locale' });
export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .meta({ description: 'ISO 4217 code' });

export const accountSchema = z
  .strictObject({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().max(60).overwrite(sanitizeText),
    createdAt: instantSchema,
    trialEndsAt: instantSchema,
    locale: localeSchema,
    theme: z.enum(['paper', 'mist', 'blush', 'lavender']),
    darkMode: z.enum(['light', 'dark', 'system']),
    currency: currencySchema.nullable(),
    avatarUrl: z.string().nullable(),
    hasCompletedSetup: z.boolean(),
  })
  .meta({ id: 'Account' });

export const accountUpdateSchema = accountSchema
  .pick({
    displayName: true,
    locale: true,
    theme: true,
    darkMode: true,
    currency: true,
    hasCompletedSetup: true,
  })
  .partial()
  .meta({ id: 'AccountUpdate' });

export type Locale = z.infer<typeof localeSchema>;
export type Account = z.infer<typeof accountSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
