import { z } from 'zod';
import {
  catalogKeySchema,
  durationMinutesSchema,
  instantSchema,
  localDateSchema,
  localDateTimeSchema,
  percentageSchema,
  recordIdSchema,
  weekdaySchema,
} from '../field.schemas.js';

const cardSideSchema = z.string().min(1).max(5000);

export const studySchemas = {
  focusSession: z.strictObject({
    subjectId: recordIdSchema.nullish(),
    startedAt: instantSchema,
    minutes: z.int().min(1).max(90),
    completed: z.boolean(),
  }),
  studyBlock: z.strictObject({
    deadlineId: recordIdSchema,
    start: localDateTimeSchema,
    minutes: durationMinutesSchema,
    done: z.boolean(),
    isPinned: z.boolean(),
  }),
  revisionSettings: z.strictObject({
    dailyMinutes: z.int().min(25).max(720),
    restWeekdays: z.array(weekdaySchema).max(7),
    includesAssignments: z.boolean(),
  }),
  grade: z.strictObject({
    subjectId: recordIdSchema,
    title: z.string().max(200),
    score: percentageSchema,
    weight: percentageSchema,
    date: localDateSchema,
    deadlineId: recordIdSchema.nullish(),
  }),
  deck: z.strictObject({
    name: z.string().min(1).max(80),
    subjectId: recordIdSchema.nullish(),
    newCardsPerDay: z.int().min(0).max(500).nullish(),
  }),
  card: z.strictObject({
    deckId: recordIdSchema,
    front: cardSideSchema,
    back: cardSideSchema,
    intervalDays: z.int().min(0).max(36_500),
    ease: z.number().min(1.3).max(100),
    dueOn: localDateSchema,
    firstReviewedOn: localDateSchema.nullish(),
  }),
  gameResult: z.strictObject({
    gameId: catalogKeySchema,
    score: z.int().min(0).max(1_000_000),
    playedAt: instantSchema,
  }),
};
