import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import memoize from 'lodash/memoize';
import { getText, parseProperties } from './properties';
import type { RawComponent } from './splitComponents';
import type { WallTime } from './wallTime';
import { createDefinedZone, createIanaZone, type Zone } from './zoneOffsets';

export const UTC_ZONE_ID = 'UTC';

/** For files that use a common Windows zone without defining it. */
const WINDOWS_ZONES = new Map([
  ['gmt standard time', 'Europe/London'],
  ['w. europe standard time', 'Europe/Berlin'],
  ['romance standard time', 'Europe/Paris'],
  ['central europe standard time', 'Europe/Budapest'],
  ['central european standard time', 'Europe/Warsaw'],
  ['eastern standard time', 'America/New_York'],
  ['central standard time', 'America/Chicago'],
  ['mountain standard time', 'America/Denver'],
  ['pacific standard time', 'America/Los_Angeles'],
  ['e. south america standard time', 'America/Sao_Paulo'],
  ['india standard time', 'Asia/Kolkata'],
  ['aus eastern standard time', 'Australia/Sydney'],
]);

/** Converts to the target zone. A time without `zoneId`, or in an unknown zone, stays as written. */
export type ConvertTime = (wallTime: WallTime, zoneId: string | undefined) => WallTime;

/** Also accepts a vendor prefix, as in `/mozilla.org/20050126_1/Europe/Berlin`. */
function findIanaName(zoneId: string): string | undefined {
  const segments = zoneId.split('/');
  return (
    WINDOWS_ZONES.get(zoneId.toLowerCase()) ??
    [3, 2]
      .map((segmentCount) => segments.slice(-segmentCount).join('/'))
      .find((name) => !Number.isNaN(getTimezoneOffset(name, new Date(0))))
  );
}

export function createZoneConverter(
  definitions: RawComponent[],
  targetZoneName: string,
): { convertTime: ConvertTime; unknownZoneIds: string[] } {
  const targetZone = createIanaZone(targetZoneName);
  const unknownZoneIds: string[] = [];

  function createZone(zoneId: string): Zone | null {
    if (zoneId === UTC_ZONE_ID) return { toInstant: (wallTime) => wallTime };
    const ianaName = findIanaName(zoneId);
    if (ianaName) return createIanaZone(ianaName);
    const definition = definitions.find(
      (candidate) =>
        getText(parseProperties(candidate), 'tzid').toLowerCase() === zoneId.toLowerCase(),
    );
    return definition ? createDefinedZone(definition) : null;
  }

  const getZone = memoize((zoneId: string) => {
    const zone = attempt(createZone, zoneId);
    if (zone && !isError(zone)) return zone;
    unknownZoneIds.push(zoneId);
    return null;
  });

  return {
    unknownZoneIds,
    convertTime: (wallTime, zoneId) => {
      const zone = zoneId && zoneId !== targetZoneName ? getZone(zoneId) : null;
      return zone ? targetZone.toWallTime(zone.toInstant(wallTime)) : wallTime;
    },
  };
}
