import { z } from 'zod';
import {
  catalogKeySchema,
  durationMinutesSchema,
  localDateSchema,
  localDateTimeSchema,
  localTimeSchema,
  percentageSchema,
  recordIdSchema,
  weekdaySchema,
} from '../field.schemas.js';

const titleSchema = z.string().min(1).max(200);
const roomNameSchema = z.string().max(200);
const importSourceSchema = z.string().max(500);

export const plannerSchemas = {
  semester: z.strictObject({
    name: z.string().max(60),
    start: localDateSchema,
    end: localDateSchema,
    rotationAnchorDate: localDateSchema,
  }),
  holiday: z.strictObject({
    name: z.string().min(1).max(60),
    startDate: localDateSchema,
    endDate: localDateSchema,
    pausesRotation: z.boolean(),
  }),
  subject: z.strictObject({
    name: z.string().min(1).max(80),
    color: catalogKeySchema,
    icon: catalogKeySchema,
    targetGrade: percentageSchema.nullish(),
  }),
  class: z.strictObject({
    subjectId: recordIdSchema,
    semesterId: recordIdSchema,
    weekdays: z.array(weekdaySchema).min(1).max(7),
    startTime: localTimeSchema,
    endTime: localTimeSchema,
    room: roomNameSchema,
    rotation: z.enum(['all', 'A', 'B']),
    startDate: localDateSchema.nullish(),
    endDate: localDateSchema.nullish(),
    seriesId: recordIdSchema.nullish(),
    createdOn: localDateSchema.nullish(),
  }),
  classException: z.strictObject({
    classId: recordIdSchema,
    date: localDateSchema,
    kind: z.enum(['cancelled', 'moved']),
    newDate: localDateSchema.nullish(),
    newStart: localTimeSchema.nullish(),
    newEndTime: localTimeSchema.nullish(),
    newRoom: roomNameSchema.nullish(),
  }),
  calendarEvent: z.strictObject({
    title: titleSchema,
    startAt: localDateTimeSchema,
    endAt: localDateTimeSchema,
    isAllDay: z.boolean(),
    location: roomNameSchema,
    subjectId: recordIdSchema.nullish(),
    recurrenceEndDate: localDateSchema.nullish(),
    seriesId: recordIdSchema.nullish(),
    importSource: importSourceSchema.nullish(),
  }),
  deadline: z.strictObject({
    subjectId: recordIdSchema.nullish(),
    kind: z.enum(['exam', 'assignment']),
    title: titleSchema,
    dueAt: localDateTimeSchema,
    hasDueTime: z.boolean(),
    weight: percentageSchema,
    status: z.enum(['open', 'done']),
    note: z.string().max(2000),
    durationMinutes: durationMinutesSchema.nullish(),
    room: roomNameSchema.nullish(),
    importSource: importSourceSchema.nullish(),
  }),
  importExclusion: z.strictObject({ importSource: importSourceSchema }),
  dailyFocus: z.strictObject({
    date: localDateSchema,
    text: z.string().max(120),
    done: z.boolean(),
  }),
};
