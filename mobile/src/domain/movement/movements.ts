import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { FIELD_LIMITS } from '../records/fieldRules.generated';
import type { Movement } from '../records/records';
import { getWeekRange, isDateInRange, type DateRange, type Weekday } from '../time/localDate';

export const MOVEMENT_KINDS = [
  'walk',
  'run',
  'cycle',
  'gym',
  'swim',
  'yoga',
  'sport',
  'dance',
  'hike',
  'other',
] as const;
export const MINUTE_LIMITS = FIELD_LIMITS.movement.minutes;
export const DEFAULT_MOVEMENT_MINUTES = 30;

export type MovementKind = (typeof MOVEMENT_KINDS)[number];
export type KindTotal = { kind: MovementKind; minutes: number };
export type MovementWeek = { week: DateRange; movements: Movement[] };

/** Maps an unknown key, such as one synced from a newer version of the app, to `other`. */
export function resolveKind(kind: string): MovementKind {
  return MOVEMENT_KINDS.find((knownKind) => knownKind === kind) ?? 'other';
}

export function isValidMinutesText(text: string): boolean {
  const minutes = Number(text);
  return /^\d+$/.test(text) && minutes >= MINUTE_LIMITS.minimum && minutes <= MINUTE_LIMITS.maximum;
}

/** Sorted by descending minutes, without the kinds that have none. */
export function sumMinutesByKind(movements: Movement[]): KindTotal[] {
  const totals = MOVEMENT_KINDS.map((kind) => ({
    kind,
    minutes: sumBy(
      movements.filter((movement) => resolveKind(movement.kind) === kind),
      'minutes',
    ),
  }));
  return orderBy(
    totals.filter(({ minutes }) => minutes > 0),
    'minutes',
    'desc',
  );
}

/** `sortedMovements` must be sorted by date. The weeks keep that order. */
export function groupMovementsByWeek(
  sortedMovements: Movement[],
  firstWeekday: Weekday,
): MovementWeek[] {
  const groups: MovementWeek[] = [];
  for (const movement of sortedMovements) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isDateInRange(movement.date, lastGroup.week)) {
      lastGroup.movements.push(movement);
    } else {
      groups.push({ week: getWeekRange(movement.date, firstWeekday), movements: [movement] });
    }
  }
  return groups;
}
