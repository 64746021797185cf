import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import groupBy from 'lodash/groupBy';
import type { FieldValues } from '../domain/records/changes';
import type { EntityType } from '../domain/records/records';
import type { Orm } from './openDatabase';
import { entityTables } from './tables/entityTables';

export type Row = FieldValues & { id: string };

// These statements bind their values as one JSON parameter. Their count and length therefore do not
// depend on the number of rows, and SQLite's limit on variables does not apply.

/** `column IN (...values)` for a list of any length. */
export function isOneOf(column: Column, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function readRows(orm: Orm, entityType: EntityType, ids: string[]): Promise<Row[]> {
  const table = entityTables[entityType];
  return orm.select().from(table).where(isOneOf(table.id, ids));
}

/** Inserts or replaces `rows`. A missing property becomes NULL and an unknown one is ignored. */
export async function replaceRows(
  orm: Orm,
  table: SQLiteTable,
  rows: FieldValues[],
): Promise<void> {
  if (rows.length === 0) return;
  const columnNames = Object.keys(getTableColumns(table));
  const columns = sql.raw(columnNames.map((name) => `"${name}"`).join(', '));
  const values = sql.raw(columnNames.map((name) => `value ->> '${name}'`).join(', '));
  await orm.run(
    sql`replace into ${table} (${columns}) select ${values} from json_each(${JSON.stringify(rows)})`,
  );
}

/** Stores each entry of `fieldsById` as a row, and deletes the rows whose entry is `null`. */
export async function writeRows(
  orm: Orm,
  entityType: EntityType,
  fieldsById: Map<string, FieldValues | null>,
): Promise<void> {
  const table = entityTables[entityType];
  const rows: Row[] = [];
  const deletedIds: string[] = [];
  for (const [id, fields] of fieldsById) {
    if (fields) rows.push({ ...fields, id });
    else deletedIds.push(id);
  }
  await replaceRows(orm, table, rows);
  if (deletedIds.length > 0) await orm.delete(table).where(isOneOf(table.id, deletedIds));
}

export function groupByEntityType<Item extends { entityType: EntityType }>(
  items: Item[],
): [EntityType, Item[]][] {
  return Object.entries(groupBy(items, (item) => item.entityType)) as [EntityType, Item[]][];
}
