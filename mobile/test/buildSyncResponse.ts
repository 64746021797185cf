import type { ApiSchemas } from '../src/api/client';
import { TEST_ACCOUNT_ID } from './createTestDatabase';

export const SERVER_TIME = '2027-03-10T09:20:00.000Z';

/** A `POST /sync` response that accepts every change, and by default changes nothing. */
export function buildSyncResponse(overrides?: Partial<ApiSchemas['SyncResponse']>) {
  return Response.json({
    records: [],
    cursors: { [TEST_ACCOUNT_ID]: 1 },
    rejectedChanges: [],
    hasMore: false,
    serverTime: SERVER_TIME,
    maxTimestamp: null,
    account: { id: TEST_ACCOUNT_ID },
    ...overrides,
  });
}
