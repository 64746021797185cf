import { fromZonedTime } from 'date-fns-tz';

export const TEST_TIME_ZONE = 'Europe/Berlin';

/** A Wednesday. */
export const TEST_DATE = '2027-03-10';
export const TEST_NOW = `${TEST_DATE}T10:20`;
export const TEST_INSTANT = fromZonedTime(TEST_NOW, TEST_TIME_ZONE);
