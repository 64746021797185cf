import { z } from 'zod';
import {
  amountCentsSchema,
  catalogKeySchema,
  durationMinutesSchema,
  localDateSchema,
  localMonthSchema,
  localTimeSchema,
  weekdaySchema,
} from '../field.schemas.js';

const freeSlotSchema = z
  .strictObject({
    weekday: weekdaySchema,
    start: localTimeSchema,
    end: localTimeSchema,
  })
  .refine((slot) => slot.start <= slot.end, 'end must not be before start');

/** Zod would otherwise describe every invalid slot, of which one push can hold 35,000. */
function truncateAfterInvalidSlot(slots: unknown): unknown {
  if (!Array.isArray(slots)) return slots;
  const invalidIndex = slots.findIndex((slot) => !z.validate(freeSlotSchema, slot));
  return invalidIndex === -1 ? slots : slots.slice(0, invalidIndex + 1);
}

export const everydaySchemas = {
  meal: z.strictObject({
    date: localDateSchema,
    slot: z.enum(['breakfast', 'lunch', 'dinner']),
    text: z.string().min(1).max(120),
    ingredients: z.string().max(2000).nullish(),
  }),
  budget: z.strictObject({
    month: localMonthSchema,
    limitCents: amountCentsSchema,
  }),
  budgetEntry: z.strictObject({
    amountCents: amountCentsSchema,
    category: catalogKeySchema,
    date: localDateSchema,
    isIncome: z.boolean(),
    note: z.string().max(120),
  }),
  movement: z.strictObject({
    date: localDateSchema,
    kind: catalogKeySchema,
    minutes: durationMinutesSchema,
  }),
  room: z.strictObject({
    name: z.string().min(1).max(80),
    building: z.string().max(80),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    freeSlots: z.preprocess(truncateAfterInvalidSlot, z.array(freeSlotSchema).max(70)),
  }),
};
