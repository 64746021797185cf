import { eq, or } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { calendarEvents } from '../../database/tables/planner.tables';
import type { CalendarEvent } from '../../domain/records/records';
import { getSeriesId, listOtherParts } from '../../domain/timetable/series';

/** Empty for an event that does not repeat, which is edited and deleted on its own. */
export async function readOtherEventParts(
  orm: Orm,
  event: CalendarEvent,
): Promise<CalendarEvent[]> {
  if (!event.recurrenceEndDate) return [];
  const seriesId = getSeriesId(event);
  const parts = await orm
    .select()
    .from(calendarEvents)
    .where(or(eq(calendarEvents.id, seriesId), eq(calendarEvents.seriesId, seriesId)));
  return listOtherParts(parts, event);
}
