import { z } from 'zod';
import { accountSchema } from './account.schemas.js';
import { entityTypeSchema } from './entity.schemas.js';
import { instantSchema, recordIdSchema } from './field.schemas.js';
import { houseSchema } from './house.schemas.js';

const MAX_CHANGE_COUNT = 500;

const timestampSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z_[0-9a-f]{4}_[\w-]{1,64}$/)
  .meta({ description: 'Hybrid logical clock, compared as text: <instant>_<counter>_<deviceId>' });

const cursorsSchema = z
  .record(recordIdSchema, z.int().min(0))
  .meta({ description: 'The last revision received, by scope id' });

const recordShape = {
  scopeId: recordIdSchema,
  entityType: entityTypeSchema,
  id: recordIdSchema,
  fields: z.record(z.string(), z.unknown()),
};

export const syncChangeSchema = z
  .strictObject({ ...recordShape, timestamp: timestampSchema })
  .meta({
    id: 'SyncChange',
    description: '`fields` holds the changed fields of the entity, and may hold `isDeleted`',
  });

const syncRecordSchema = z.strictObject(recordShape).meta({
  id: 'SyncRecord',
  description: '`fields` holds the whole merged record, with `isDeleted`',
});

/** The sync service parses each element with `syncChangeSchema`, so one cannot fail the request. */
const unparsedChangeSchema = z
  .unknown()
  .meta({ override: { $ref: '#/components/schemas/SyncChange' } });

export const syncRequestSchema = z
  .strictObject({
    cursors: cursorsSchema,
    changes: z.array(unparsedChangeSchema).max(MAX_CHANGE_COUNT),
  })
  .meta({ id: 'SyncRequest' });

const rejectedChangeSchema = z
  .strictObject({
    index: z.int().min(0).meta({ description: 'Index in the `changes` of the request' }),
    code: z
      .enum(['clock_skew', 'invalid_change', 'missing_fields', 'forbidden_scope'])
      .meta({ id: 'RejectionCode' }),
    message: z.string(),
  })
  .meta({ id: 'RejectedChange' });

export const syncResponseSchema = z
  .strictObject({
    records: z.array(syncRecordSchema),
    cursors: cursorsSchema.meta({ description: 'One cursor for each current scope of the caller' }),
    rejectedChanges: z.array(rejectedChangeSchema),
    hasMore: z.boolean(),
    serverTime: instantSchema,
    maxTimestamp: timestampSchema
      .nullable()
      .meta({ description: 'The greatest field timestamp in `records`' }),
    account: accountSchema,
    house: houseSchema.optional(),
  })
  .meta({ id: 'SyncResponse' });

export type SyncChange = z.infer<typeof syncChangeSchema>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type RejectedChange = z.infer<typeof rejectedChangeSchema>;
