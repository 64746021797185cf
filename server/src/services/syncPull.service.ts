import type { PageRecord, RecordRepository } from '../repositories/types.js';
import type { SyncRequest, SyncResponse } from '../validations/sync.schemas.js';
import type { PushResult } from './syncPush.service.js';

const MAX_PAGE_RECORDS = 1_000;
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

export interface PullResult extends Pick<SyncResponse, 'cursors' | 'hasMore'> {
  records: PageRecord[];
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
  let maxCount = MAX_PAGE_RECORDS - push.records.length;
  let maxBytes = MAX_PAGE_BYTES;

  for (const { id: scopeId, revisionBeforePush: maxRevision, revisionAfterPush } of push.scopes) {
    const cursor = cursors[scopeId] ?? 0;
    // A cursor ahead of its scope follows a database restore: the scope is read from the start.
    const afterRevision = cursor > maxRevision ? 0 : cursor;
    const page =
      afterRevision < maxRevision
        ? await repository.listPage({ scopeId, afterRevision, maxRevision, maxCount, maxBytes })
        : [];
    maxCount -= page.length;
    maxBytes -= page.reduce((total, record) => total + record.byteCount, 0);

    const lastRevision = page.at(-1)?.revision ?? afterRevision;
    const isTruncated = lastRevision < maxRevision && (maxCount <= 0 || maxBytes <= 0);
    result.records.push(...page);
    result.cursors[scopeId] = isTruncated ? lastRevision : revisionAfterPush;
    result.hasMore ||= isTruncated;
  }
  return result;
}
