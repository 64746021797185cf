import { z } from 'zod';
import { JOIN_CODE_LENGTH } from '../domain/joinCode.js';
import { sanitizeText } from '../domain/text.js';
import { accountSchema, currencySchema } from './account.schemas.js';
import { instantSchema } from './field.schemas.js';

export const MAX_MEMBER_COUNT = 8;

const houseMemberSchema = accountSchema
  .pick({ id: true, displayName: true, avatarUrl: true })
  .extend({ joinedAt: instantSchema })
  .meta({ id: 'HouseMember' });

export const houseSchema = z
  .strictObject({
    id: z.uuid(),
    name: z.string().trim().min(1).max(60).overwrite(sanitizeText),
    joinCode: z.string().length(JOIN_CODE_LENGTH),
    ownerId: z.uuid(),
    currency: currencySchema,
    members: z
      .array(houseMemberSchema)
      .max(MAX_MEMBER_COUNT)
      .meta({ description: 'Longest-standing member first' }),
  })
  .meta({ id: 'House' });

export const houseCreationSchema = houseSchema
  .pick({ name: true, currency: true })
  .meta({ id: 'HouseCreation' });

export const houseUpdateSchema = houseCreationSchema.partial().meta({ id: 'HouseUpdate' });

export const joinRequestSchema = z
  .strictObject({
    joinCode: z.string().max(32).meta({ description: 'Letter case and separators are ignored' }),
  })
  .meta({ id: 'JoinRequest' });

export const houseParamsSchema = z.strictObject({ houseId: z.uuid() });
export const memberParamsSchema = houseParamsSchema.extend({ memberId: z.uuid() });

export const memberRemovalQuerySchema = z.object({
  utcOffsetMinutes: z.coerce
    .number()
    .int()
    .min(-12 * 60)
    .max(14 * 60)
    .default(0)
    .meta({
      description:
        'Minutes by which the time of the caller is ahead of UTC. Sets the date from which chores are unassigned.',
    }),
});

export type HouseCreation = z.infer<typeof houseCreationSchema>;
export type House = z.infer<typeof houseSchema>;
export type HouseMember = z.infer<typeof houseMemberSchema>;
