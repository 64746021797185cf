import { and, eq } from 'drizzle-orm';
import type { RecordKey } from '../../domain/mergeChange.js';
import type { PageRecord, RecordRepository, StoredRecord } from '../types.js';
import type { Database } from './database.js';
import { records } from './tables.js';

// Sync runs named, set-based statements: each is planned once per connection, whatever the number
// of records. Revisions are cast to float8 because pg returns a bigint as a string.

// The limit keeps the subquery a primary key lookup; as a plain join it could scan the whole table.
const FIND_RECORDS = {
  name: 'find_records',
  text: `
    select found.*
    from unnest($1::uuid[], $2::text[], $3::text[]) as input(scope_id, entity_type, id)
    cross join lateral (
      select scope_id as "scopeId", entity_type as "entityType", id, revision::float8, fields,
        max_timestamp as "maxTimestamp", older_timestamps as "olderTimestamps"
      from records
      where (scope_id, entity_type, id) = (input.scope_id, input.entity_type, input.id)
      limit 1
    ) as found`,
};

// The planner underestimates a large scope, and given the limit's value would sort all its remaining
// rows for every page. With the limit in a subquery, it reads the revision index in order.
const LIST_PAGE = {
  name: 'list_record_page',
  text: `
    select entity_type as "entityType", id, revision::float8, fields_json as "fieldsJson",
      max_timestamp as "maxTimestamp"
    from (
      select *, fields::text as fields_json,
        sum(octet_length(fields::text)) over (order by revision rows unbounded preceding) as byte_total
      from records
      where scope_id = $1 and revision > $2 and revision <= $3
      order by revision
      limit (select $4::integer)
    ) as page
    where byte_total - octet_length(fields_json) < $5
    order by page.revision`,
};

// One array per column: json_to_recordset would build a hash table for every row.
const SAVE_RECORDS = {
  name: 'save_records',
  text: `
    with saved as (
      insert into records (scope_id, entity_type, id, revision, fields, max_timestamp, older_timestamps)
      select * from rows from (
        unnest($1::uuid[]), unnest($2::text[]), unnest($3::text[]), unnest($4::bigint[]),
        json_array_elements($5), unnest($6::text[]), json_array_elements($7)
      )
      on conflict (scope_id, entity_type, id) do update set
        revision = excluded.revision, fields = excluded.fields,
        max_timestamp = excluded.max_timestamp, older_timestamps = excluded.older_timestamps
      returning scope_id, revision
    )
    update scopes set revision = (select max(revision) from saved where scope_id = scopes.id)
    where id = any(array(select distinct scope_id from saved))`,
};

function listKeyColumns(keys: RecordKey[]): string[][] {
  return [
    keys.map(({ scopeId }) => scopeId),
    keys.map(({ entityType }) => entityType),
    keys.map(({ id }) => id),
  ];
}

export function createRecordRepository(database: Database): RecordRepository {
  const client = database.$client;
  return {
    async findByKeys(keys) {
      const values = listKeyColumns(keys);
      const result = await client.query<StoredRecord>({ ...FIND_RECORDS, values });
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
      const result = await client.query<Omit<PageRecord, 'scopeId'>>({ ...LIST_PAGE, values });
      return result.rows.map((row) => ({ scopeId, ...row }));
    },
    async saveAll(storedRecords) {
      const values = [
        ...listKeyColumns(storedRecords),
        storedRecords.map(({ revision }) => revision),
        JSON.stringify(storedRecords.map(({ fields }) => fields)),
        storedRecords.map(({ maxTimestamp }) => maxTimestamp),
        JSON.stringify(storedRecords.map(({ olderTimestamps }) => olderTimestamps)),
      ];
      await client.query({ ...SAVE_RECORDS, values });
    },
  };
}
