import type { Orm } from '../../database/openDatabase';
import { entityTables } from '../../database/tables/entityTables';
import { deadlines, subjects } from '../../database/tables/planner.tables';
import { EXPORT_RANGE, type Planner } from '../../domain/export/listPlannerEntries';
import type { EntityType } from '../../domain/records/records';
import { readTimetable } from '../schedule/readTimetable';

export async function readPlanner(orm: Orm): Promise<Planner> {
  const [timetable, deadlineRows, subjectRows] = await Promise.all([
    readTimetable(orm, EXPORT_RANGE),
    orm.select().from(deadlines),
    orm.select().from(subjects),
  ]);
  return { timetable, deadlines: deadlineRows, subjects: subjectRows };
}

export async function readAllRecords(orm: Orm): Promise<Record<EntityType, object[]>> {
  const entries = await Promise.all(
    Object.entries(entityTables).map(async ([entityType, table]) => [
      entityType,
      await orm.select().from(table).orderBy(table.id),
    ]),
  );
  return Object.fromEntries(entries);
}
