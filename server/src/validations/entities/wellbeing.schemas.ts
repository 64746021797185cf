import { z } from 'zod';
import {
  catalogKeySchema,
  instantSchema,
  localDateSchema,
  recordIdSchema,
} from '../field.schemas.js';

export const wellbeingSchemas = {
  habit: z.strictObject({
    name: z.string().min(1).max(60),
    icon: catalogKeySchema,
    targetPerWeek: z.int().min(1).max(7),
  }),
  habitLog: z.strictObject({
    habitId: recordIdSchema,
    date: localDateSchema,
  }),
  mood: z.strictObject({
    date: localDateSchema,
    score: z.int().min(1).max(5),
    note: z.string().max(1000).nullish(),
  }),
  sleep: z.strictObject({
    date: localDateSchema,
    bedAt: instantSchema,
    wakeAt: instantSchema,
  }),
};
