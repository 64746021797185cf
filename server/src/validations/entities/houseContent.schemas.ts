import { z } from 'zod';
import {
  amountCentsSchema,
  catalogKeySchema,
  localDateSchema,
  recordIdSchema,
} from '../field.schemas.js';

/** The only entities that may enter a house scope. */
export const houseContentSchemas = {
  shoppingItem: z.strictObject({
    houseId: recordIdSchema.nullish(),
    text: z.string().min(1).max(120),
    checked: z.boolean(),
  }),
  chore: z.strictObject({
    houseId: recordIdSchema,
    title: z.string().min(1).max(80),
    assigneeId: recordIdSchema.nullish(),
    dueOn: localDateSchema,
    done: z.boolean(),
    repeatIntervalDays: z.int().min(1).max(365).nullish(),
    rotatesAssignee: z.boolean().nullish(),
  }),
  expense: z.strictObject({
    houseId: recordIdSchema,
    title: z.string().min(1).max(80),
    payerId: recordIdSchema,
    amountCents: amountCentsSchema,
    splitIds: z.array(recordIdSchema).min(1).max(32),
    date: localDateSchema,
    category: catalogKeySchema.nullish(),
  }),
  repayment: z.strictObject({
    houseId: recordIdSchema,
    payerId: recordIdSchema,
    recipientId: recordIdSchema,
    amountCents: amountCentsSchema,
    date: localDateSchema,
  }),
};
