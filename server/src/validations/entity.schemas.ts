import { z } from 'zod';
import { everydaySchemas } from './entities/everyday.schemas.js';
import { houseContentSchemas } from './entities/houseContent.schemas.js';
import { plannerSchemas } from './entities/planner.schemas.js';
import { studySchemas } from './entities/study.schemas.js';
import { wellbeingSchemas } from './entities/wellbeing.schemas.js';

/** No field may have a `.default()`: on a partial edit it would overwrite another device's value. */
export const entitySchemas = {
  ...plannerSchemas,
  ...studySchemas,
  ...wellbeingSchemas,
  ...everydaySchemas,
  ...houseContentSchemas,
};

export type EntityType = keyof typeof entitySchemas;
export type EntityFields<Type extends EntityType> = z.infer<(typeof entitySchemas)[Type]>;

export const entityTypes = Object.keys(entitySchemas) as EntityType[];
export const entityTypeSchema = z.enum(entityTypes).meta({ id: 'EntityType' });

type FieldName<Type extends EntityType> = keyof EntityFields<Type>;

/** Fields that are valid only together. An edit to one of a group sends the whole group. */
export const fieldGroups: { [Type in EntityType]?: FieldName<Type>[][] } = {
  semester: [['start', 'end']],
  holiday: [['startDate', 'endDate']],
  class: [
    ['startTime', 'endTime'],
    ['startDate', 'endDate'],
  ],
  classException: [['kind', 'newDate', 'newStart', 'newEndTime']],
  calendarEvent: [['startAt', 'endAt', 'isAllDay', 'recurrenceEndDate']],
  deadline: [['dueAt', 'hasDueTime']],
  studyBlock: [['start', 'minutes', 'isPinned']],
  card: [['intervalDays', 'ease', 'dueOn', 'firstReviewedOn']],
  sleep: [['bedAt', 'wakeAt']],
  budgetEntry: [['category', 'isIncome']],
  room: [['lat', 'lng']],
  expense: [['payerId', 'amountCents', 'splitIds']],
  repayment: [['payerId', 'recipientId', 'amountCents']],
};

/** Start and end pairs. Each lies within one field group, so a merge cannot reverse it. */
export const fieldRanges: { [Type in EntityType]?: [FieldName<Type>, FieldName<Type>][] } = {
  semester: [['start', 'end']],
  holiday: [['startDate', 'endDate']],
  class: [
    ['startTime', 'endTime'],
    ['startDate', 'endDate'],
  ],
  classException: [['newStart', 'newEndTime']],
  calendarEvent: [['startAt', 'endAt']],
  sleep: [['bedAt', 'wakeAt']],
};
