import { z } from 'zod';

const MAX_AMOUNT_CENTS = 9_999_900;

/** A UUID, or a key derived from the record's natural key, such as `2027-03-10_dinner`. */
export const recordIdSchema = z.string().regex(/^[\w.:-]{1,128}$/);

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const localMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A wall-clock time without a zone: `2027-03-13T09:00`. */
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

/** The maximum length admits nanoseconds. The format alone would admit any number of digits. */
export const instantSchema = z.iso.datetime().max(30);

/** ISO 8601 numbering: 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(7);

export const percentageSchema = z.number().min(0).max(100);
export const amountCentsSchema = z.int().min(1).max(MAX_AMOUNT_CENTS);
export const durationMinutesSchema = z.int().min(1).max(1440);

/** Names an icon, color or category. The app owns the list and has a fallback for unknown keys. */
export const catalogKeySchema = z.string().min(1).max(40);
