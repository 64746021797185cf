import { applyChange } from '../domain/records/applyChange';
import type { Change, FieldValues } from '../domain/records/changes';
import { createNextTimestamp } from '../domain/sync/hybridClock';
import type { Database } from './openDatabase';
import { readSyncState } from './readSyncState';
import { groupByEntityType, readRows, replaceRows, writeRows } from './rows';
import { outbox, syncState } from './tables/sync.tables';

/**
 * The only write path for records. Stores the rows and their outbox entries in one transaction, and
 * returns the changes that undo it.
 */
export function commitChanges(database: Database, changes: Change[], now: Date): Promise<Change[]> {
  return database.runTransaction(async (orm) => {
    const { accountId, deviceId, clockOffsetMs, lastTimestamp } = await readSyncState(orm);
    const outboxEntries: (typeof outbox.$inferInsert)[] = [];
    const inverseChanges: Change[] = [];
    let timestamp = lastTimestamp;

    for (const [entityType, entityChanges] of groupByEntityType(changes)) {
      const rows = await readRows(
        orm,
        entityType,
        entityChanges.map((change) => change.id),
      );
      const fieldsById = new Map<string, FieldValues | null>(
        rows.map(({ id, ...fields }) => [id, fields]),
      );

      for (const change of entityChanges) {
        const currentFields = fieldsById.get(change.id) ?? null;
        const result = applyChange(change, currentFields);
        if (!result) continue;

        const scopeId = String((currentFields ?? change.fields).houseId ?? accountId);
        timestamp = createNextTimestamp(timestamp, now.getTime() + clockOffsetMs, deviceId);
        fieldsById.set(change.id, result.nextFields);
        outboxEntries.push({
          scopeId,
          entityType,
          id: change.id,
          timestamp,
          fields: result.outgoingFields,
        });
        inverseChanges.push(result.inverseChange);
      }
      await writeRows(orm, entityType, fieldsById);
    }

    await replaceRows(orm, outbox, outboxEntries);
    await orm.update(syncState).set({ lastTimestamp: timestamp });
    return inverseChanges.reverse();
  });
}
