import { z } from 'zod';
import { accountSchema, currencySchema } from './account.schemas.js';
import { instantSchema } from './field.schemas.js';

const houseMemberSchema = accountSchema
  .pick({ id: true, displayName: true, avatarUrl: true })
  .extend({ joinedAt: instantSchema })
  .meta({ id: 'HouseMember' });

export const houseSchema = z
  .strictObject({
    id: z.uuid(),
    name: z.string().min(1).max(60),
    joinCode: z.string().length(6),
    ownerId: z.uuid(),
    currency: currencySchema,
    members: z.array(houseMemberSchema).meta({ description: 'Longest-standing member first' }),
  })
  .meta({ id: 'House' });

export type House = z.infer<typeof houseSchema>;
export type HouseMember = z.infer<typeof houseMemberSchema>;
