import { and, eq } from 'drizzle-orm';
import type { QueryConfig } from 'pg';
import type { PageRecord, RecordRepository, Scope, StoredRecord } from '../types.js';
import type { Database } from './database.js';
import { records } from './tables.js';

// Sync runs named, set-based statements: each is planned once per connection, whatever the number
// of records. Revisions are cast to float8 because pg returns a bigint as a string.

// The limit keeps the subquery a primary key lookup; as a plain join it could scan the whole table.
const FIND_RECORDS = {
  name: 'find_records',
  text: `
    select found.*
    from json_to_recordset($1) as input("scopeId" uuid, "entityType" text, id text)
    cross join lateral (
      select scope_id as "scopeId", entity_type as "entityType", id, revision::float8, fields,
        max_timestamp as "maxTimestamp", older_timestamps as "olderTimestamps"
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

// Locks the scopes in id order. After waiting for a lock, PostgreSQL compares the revision again.
// The records come as one array per column: json_to_recordset would parse their JSON once more.
function buildWriteStatement(conflictClause: string): string {
  return `
    with unchanged_scopes as (
      select id
      from (select * from unnest($8::uuid[], $9::bigint[]) as input(id, revision) order by id) as expected
      cross join lateral (
        select from scopes where (id, revision) = (expected.id, expected.revision) for no key update
      ) as locked
    ), precondition as (
      select count(*) = cardinality($8) as is_met from unchanged_scopes
    ), saved as (
      insert into records (scope_id, entity_type, id, revision, fields, max_timestamp, older_timestamps)
      select * from rows from (
        unnest($1::uuid[]), unnest($2::text[]), unnest($3::text[]), unnest($4::bigint[]),
        json_array_elements($5), unnest($6::text[]), json_array_elements($7)
      )
      where (select is_met from precondition)
      ${conflictClause}
      returning scope_id, revision
    ), updated_scopes as (
      update scopes set revision = (select max(revision) from saved where scope_id = scopes.id)
      where id = any(array(select distinct scope_id from saved))
    )
    select from precondition where is_met`;
}

const CREATE_RECORDS = { name: 'create_records', text: buildWriteStatement('') };

const SAVE_RECORDS = {
  name: 'save_records',
  text: buildWriteStatement(`
    on conflict (scope_id, entity_type, id) do update set
      revision = excluded.revision, fields = excluded.fields,
      max_timestamp = excluded.max_timestamp, older_timestamps = excluded.older_timestamps`),
};

function listColumnValues(storedRecords: StoredRecord[]): unknown[] {
  return [
    storedRecords.map(({ scopeId }) => scopeId),
    storedRecords.map(({ entityType }) => entityType),
    storedRecords.map(({ id }) => id),
    storedRecords.map(({ revision }) => revision),
    JSON.stringify(storedRecords.map(({ fields }) => fields)),
    storedRecords.map(({ maxTimestamp }) => maxTimestamp),
    JSON.stringify(storedRecords.map(({ olderTimestamps }) => olderTimestamps)),
  ];
}

export function createRecordRepository(database: Database): RecordRepository {
  const client = database.$client;

  async function writeRecords(
    statement: QueryConfig,
    storedRecords: StoredRecord[],
    expectedScopes: Scope[] = [],
  ): Promise<boolean> {
    const values = [
      ...listColumnValues(storedRecords),
      expectedScopes.map(({ id }) => id),
      expectedScopes.map(({ revision }) => revision),
    ];
    const result = await client.query({ ...statement, values });
    return result.rowCount === 1;
  }

  return {
    async findByKeys(keys) {
      const input = keys.map(({ scopeId, entityType, id }) => ({ scopeId, entityType, id }));
      const values = [JSON.stringify(input)];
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
    createAll: (storedRecords, scopes) => writeRecords(CREATE_RECORDS, storedRecords, scopes),
    saveAll: (storedRecords, scopes) => writeRecords(SAVE_RECORDS, storedRecords, scopes),
  };
}
