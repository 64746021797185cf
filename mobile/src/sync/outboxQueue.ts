import { gte, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { ApiSchemas } from '../api/client';
import type { Database, Orm } from '../database/openDatabase';
import { replaceRows } from '../database/rows';
import { outbox, type OutboxEntry } from '../database/tables/sync.tables';
import { createNextTimestamp, type HybridTimestamp } from '../domain/sync/hybridClock';

const MAX_BATCH_CHANGE_COUNT = 500;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch stays under the 2 MB limit. */
const MAX_BATCH_JSON_LENGTH = 600_000;

type RejectedChange = ApiSchemas['SyncResponse']['rejectedChanges'][number];

export async function readNextBatch(orm: Orm): Promise<OutboxEntry[]> {
  const entries = await orm
    .select()
    .from(outbox)
    .where(isNull(outbox.rejectionCode))
    .orderBy(outbox.sequence)
    .limit(MAX_BATCH_CHANGE_COUNT);

  const batch: OutboxEntry[] = [];
  let jsonLength = 0;
  for (const entry of entries) {
    jsonLength += JSON.stringify(entry).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

export async function countPendingChanges(orm: Orm): Promise<number> {
  return orm.$count(outbox);
}

/** Removes the accepted entries of `batch`, and marks the invalid ones so that they block nothing. */
export async function acknowledgeBatch(
  orm: Orm,
  batch: OutboxEntry[],
  rejectedChanges: RejectedChange[],
): Promise<void> {
  const codesByIndex = new Map(rejectedChanges.map(({ index, code }) => [index, code]));
  const acceptedSequences: number[] = [];
  const invalidEntries: OutboxEntry[] = [];

  batch.forEach((entry, index) => {
    const rejectionCode = codesByIndex.get(index);
    if (!rejectionCode) acceptedSequences.push(entry.sequence);
    else if (rejectionCode !== 'clock_skew') invalidEntries.push({ ...entry, rejectionCode });
  });

  await orm.delete(outbox).where(inArray(outbox.sequence, acceptedSequences));
  await replaceRows(orm, outbox, invalidEntries);
}

type RestampOptions = {
  firstSequence: number;
  baseTimestamp: HybridTimestamp;
  nowMs: number;
  deviceId: string;
};

/**
 * Stamps the entries from `firstSequence` on again, in order, and returns the last timestamp.
 * Timestamps only grow, so every entry after a skewed one is skewed too.
 */
export async function restampEntries(
  orm: Orm,
  { firstSequence, baseTimestamp, nowMs, deviceId }: RestampOptions,
): Promise<HybridTimestamp> {
  const entries = await orm
    .select()
    .from(outbox)
    .where(gte(outbox.sequence, firstSequence))
    .orderBy(outbox.sequence);

  let timestamp = baseTimestamp;
  for (const entry of entries) {
    timestamp = createNextTimestamp(timestamp, nowMs, deviceId);
    entry.timestamp = timestamp;
  }
  await replaceRows(orm, outbox, entries);
  return timestamp;
}

/** Called once a launch, since a later app or server release may accept what was rejected. */
export async function requeueRejectedChanges(database: Database): Promise<void> {
  await database.runTransaction((orm) =>
    orm.update(outbox).set({ rejectionCode: null }).where(isNotNull(outbox.rejectionCode)),
  );
}
