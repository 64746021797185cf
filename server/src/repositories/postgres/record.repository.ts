import { and, eq } from 'drizzle-orm';
import type { PageRecord, RecordRepository, StoredRecord } from '../types.js';
import type { Database } from './database.js';
import { records } from './tables.js';

// Sync runs named, set-based statements: each is planned once per connection, whatever the number
// of records. Revisions are cast to float8 because pg returns a bigint as a string.
const RECORD_COLUMNS = `scope_id as "scopeId", entity_type as "entityType", id, revision::float8,
  fields, max_timestamp as "maxTimestamp"`;

// The limit keeps the subquery a primary key lookup; as a plain join it could scan the whole table.
const FIND_RECORDS = {
  name: 'find_records',
  text: `
    select found.*
    from json_to_recordset($1) as input("scopeId" uuid, "entityType" text, id text)
    cross join lateral (
      select ${RECORD_COLUMNS}, older_timestamps as "olderTimestamps"
      from records
      where (scope_id, entity_type, id) = (input."scopeId", input."entityType", input.id)
      limit 1
    ) as found`,
};

// The planner underestimates a large scope, and given the limit's value would sort all its remaining
// rows for every page. With the limit in a subquery, it reads the revision index in order.
const LIST_PAGE = {
  name: 'list_record_page',
  text: `
    select ${RECORD_COLUMNS}, byte_count as "byteCount"
    from (
      select *, octet_length(fields::text) as byte_count,
        sum(octet_length(fields::text)) over (order by revision rows unbounded preceding) as byte_total
      from records
      where scope_id = $1 and revision > $2 and revision <= $3
      order by revision
      limit (select $4::integer)
    ) as page
    where byte_total - byte_count < $5
    order by page.revision`,
};

const SAVE_RECORDS = {
  name: 'save_records',
  text: `
    with saved as (
      insert into records (scope_id, entity_type, id, revision, fields, max_timestamp, older_timestamps)
      select * from json_to_recordset($1) as input(
        "scopeId" uuid, "entityType" text, id text, revision bigint,
        fields json, "maxTimestamp" text, "olderTimestamps" json
      )
      on conflict (scope_id, entity_type, id) do update set
        revision = excluded.revision, fields = excluded.fields,
        max_timestamp = excluded.max_timestamp, older_timestamps = excluded.older_timestamps
      returning scope_id, revision
    )
    update scopes set revision = (select max(revision) from saved where scope_id = scopes.id)
    where id = any(array(select distinct scope_id from saved))`,
};

export function createRecordRepository(database: Database): RecordRepository {
  const client = database.$client;
  return {
    async findByKeys(keys) {
      const input = keys.map(({ scopeId, entityType, id }) => ({ scopeId, entityType, id }));
      const result = await client.query<StoredRecord>({
        ...FIND_RECORDS,
        values: [JSON.stringify(input)],
      });
      return result.rows;
    },
    async listByEntityType(scopeId, entityType) {
      return database
        .select()
        .from(records)
        .where(and(eq(records.scopeId, scopeId), eq(records.entityType, entityType)));
    },
    async listPage({ scopeId, afterRevision, maxRevision, maxCount, maxBytes }) {
      const values = [scopeId, afterRevision, maxRevision, maxCount, maxBytes];
      const result = await client.query<PageRecord>({ ...LIST_PAGE, values });
      return result.rows;
    },
    async saveAll(storedRecords) {
      await client.query({ ...SAVE_RECORDS, values: [JSON.stringify(storedRecords)] });
    },
  };
}
