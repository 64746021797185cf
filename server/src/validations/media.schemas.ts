import { z } from 'zod';

export const binarySchema = z
  .custom<Buffer>(Buffer.isBuffer, 'expected a file')
  .meta({ override: { type: 'string', format: 'binary' } });

export const mediaParamsSchema = z.strictObject({ id: z.uuid() });

export const mediaUploadSchema = z.strictObject({ file: binarySchema }).meta({ id: 'MediaUpload' });

export const mediaResponseSchema = z
  .strictObject({ url: z.string().meta({ description: 'Relative to the origin of the API' }) })
  .meta({ id: 'MediaResponse' });

export type MediaResponse = z.infer<typeof mediaResponseSchema>;
