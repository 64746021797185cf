import type { PageQuery, PageRecord, RecordRepository } from '../repositories/types.js';
import type { SyncRequest, SyncResponse } from '../validations/sync.schemas.js';
import type { PushResult } from './syncPush.service.js';

const MAX_PAGE_RECORDS = 1_000;
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

export interface PullResult extends Pick<SyncResponse, 'cursors' | 'hasMore'> {
  records: PageRecord[];
}

type PageCapacity = Pick<PageQuery, 'maxCount' | 'maxBytes'>;

/** Returns undefined if `records` fill the page. */
function subtractRecords(capacity: PageCapacity, records: PageRecord[]): PageCapacity | undefined {
  const maxCount = capacity.maxCount - records.length;
  if (maxCount <= 0) return undefined;
  const byteCount = records.reduce(
    (total, { fieldsJson }) => total + Buffer.byteLength(fieldsJson),
    0,
  );
  const maxBytes = capacity.maxBytes - byteCount;
  return maxBytes > 0 ? { maxCount, maxBytes } : undefined;
}

/**
 * Reads one page of the revisions between the cursors and the push. The revisions of the push itself
 * are in `push.records`, so the cursor of a fully read scope moves past them.
 */
export async function pullRecords(
  repository: RecordRepository,
  cursors: SyncRequest['cursors'],
  push: PushResult,
): Promise<PullResult> {
  const result: PullResult = { records: [], cursors: {}, hasMore: false };
  let capacity: PageCapacity | undefined = {
    maxCount: MAX_PAGE_RECORDS - push.records.length,
    maxBytes: MAX_PAGE_BYTES,
  };

  for (const { id: scopeId, revisionBeforePush: maxRevision, revisionAfterPush } of push.scopes) {
    const cursor = cursors[scopeId] ?? 0;
    // A cursor ahead of its scope follows a database restore: the scope is read from the start.
    const afterRevision = cursor > maxRevision ? 0 : cursor;
    let lastRevision = afterRevision;
    if (capacity && afterRevision < maxRevision) {
      const page = await repository.listPage({ scopeId, afterRevision, maxRevision, ...capacity });
      result.records.push(...page);
      capacity = subtractRecords(capacity, page);
      lastRevision = page.at(-1)?.revision ?? afterRevision;
    }

    const isTruncated = !capacity && lastRevision < maxRevision;
    result.cursors[scopeId] = isTruncated ? lastRevision : revisionAfterPush;
    result.hasMore ||= isTruncated;
  }
  return result;
}
