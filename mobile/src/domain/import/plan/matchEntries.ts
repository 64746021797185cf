import minBy from 'lodash/minBy';
import type { CalendarEntry } from '../calendar/calendarEntry';
import { MILLISECONDS_PER_DAY } from '../calendar/wallTime';
import { groupToMap } from '../groupToMap';
import { getEntryIdentity, type EntryIdentity, type ImportSource } from './importedRecords';

/** Beyond this distance, a reused UID or title belongs to another term. */
const MAX_MOVE_DAYS = 60;

/** An occurrence of a series that is a week or more away is another occurrence. */
const MAX_SERIES_MOVE_DAYS = 6;

type GetKey = (identity: EntryIdentity) => string;

function measureDistanceDays(first: EntryIdentity, second: EntryIdentity): number {
  const distanceMs = Date.parse(`${first.startAt}:00Z`) - Date.parse(`${second.startAt}:00Z`);
  return Math.abs(distanceMs) / MILLISECONDS_PER_DAY;
}

/**
 * Pairs entries with the records of earlier imports. Producers both reuse and regenerate UIDs, so a
 * pair must agree on two of UID, label and start. The strongest evidence is used first.
 */
export function matchEntries<Source extends ImportSource>(
  entries: CalendarEntry[],
  records: Source[],
): Map<CalendarEntry, Source> {
  const matches = new Map<CalendarEntry, Source>();
  if (records.length === 0) return matches;
  const items = entries.map((entry) => ({ entry, identity: getEntryIdentity(entry) }));
  const matchedRecords = new Set<Source>();

  /** Pairs each open entry with the nearest open record of its key, and returns the pair count. */
  function matchByKey(getKey: GetKey): number {
    const previousCount = matches.size;
    const recordsByKey = groupToMap(records, ({ identity }) => getKey(identity));
    for (const [key, keyItems] of groupToMap(items, ({ identity }) => getKey(identity))) {
      const keyRecords = recordsByKey.get(key);
      if (!key || !keyRecords) continue;
      const isSeries = keyItems.length > 1 || keyRecords.length > 1;
      const maxDistanceDays = isSeries ? MAX_SERIES_MOVE_DAYS : MAX_MOVE_DAYS;
      for (const { entry, identity } of keyItems.filter((item) => !matches.has(item.entry))) {
        const nearest = minBy(
          keyRecords.filter((record) => !matchedRecords.has(record)),
          (record) => measureDistanceDays(record.identity, identity),
        );
        if (nearest && measureDistanceDays(nearest.identity, identity) <= maxDistanceDays) {
          matches.set(entry, nearest);
          matchedRecords.add(nearest);
        }
      }
    }
    return matches.size - previousCount;
  }

  matchByKey(({ uid, label, startAt }) => `${startAt}\n${uid}\n${label}`);
  const changedUidCount = matchByKey(({ label, startAt }) => `${startAt}\n${label}`);
  matchByKey(({ uid, startAt }) => uid && `${startAt}\n${uid}`);
  matchByKey(({ uid, label }) => `${uid}\n${label}`);
  // Once the file is known to regenerate UIDs, the label is all that identifies a moved entry.
  if (changedUidCount > 0) matchByKey(({ label }) => label);
  return matches;
}
