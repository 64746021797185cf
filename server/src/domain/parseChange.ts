import { z } from 'zod';
import { houseContentSchemas } from '../validations/entities/houseContent.schemas.js';
import {
  entitySchemas,
  entityTypes,
  fieldGroups,
  fieldRanges,
  type EntityType,
} from '../validations/entity.schemas.js';
import {
  syncChangeSchema,
  type RejectedChange,
  type SyncChange,
} from '../validations/sync.schemas.js';
import { listErrorDetails } from './apiError.js';
import { MINUTE_MS } from './durations.js';
import { parseTimestampMs } from './syncTimestamp.js';
import { sanitizeText } from './text.js';

const MAX_CLOCK_SKEW_MS = MINUTE_MS;

type Fields = SyncChange['fields'];
type Rejection = Omit<RejectedChange, 'index'>;
export type ParseResult = { change: SyncChange } | { rejection: Rejection };

interface EntityRules {
  partialSchema: z.ZodType<Fields>;
  requiredNames: string[];
  groups: string[][];
  ranges: [string, string][];
}

function createEntityRules(entityType: EntityType): EntityRules {
  const schema: z.ZodObject = entitySchemas[entityType];
  return {
    partialSchema: z.compile(schema.extend({ isDeleted: z.boolean() }).partial(), { strict: true }),
    requiredNames: Object.keys(schema.shape).filter(
      (name) => !(schema.shape[name] instanceof z.ZodOptional),
    ),
    groups: fieldGroups[entityType] ?? [],
    ranges: fieldRanges[entityType] ?? [],
  };
}

const envelopeSchema = z.compile(syncChangeSchema, { strict: true });

const rulesByEntityType = Object.fromEntries(
  entityTypes.map((entityType) => [entityType, createEntityRules(entityType)]),
) as Record<EntityType, EntityRules>;

/** Lists the fields that `change` lacks to be the first write of its record. */
export function listMissingFields(change: SyncChange, accountId: string): string[] {
  const { requiredNames } = rulesByEntityType[change.entityType];
  const names =
    change.scopeId === accountId ? requiredNames : [...new Set([...requiredNames, 'houseId'])];
  return names.filter((name) => !(name in change.fields));
}

/**
 * Sanitizes text. In a change that holds every required field, it also sets the omitted members of
 * a field group to null, so that two creates of one natural key cannot merge into a mixed group.
 */
function normalizeFields(input: Fields, rules: EntityRules): Fields {
  const fields = { ...input };
  for (const name in fields) {
    const value = fields[name];
    if (typeof value === 'string') fields[name] = sanitizeText(value);
  }
  const isSent = (name: string): boolean => name in fields;
  if (rules.requiredNames.every(isSent)) {
    for (const group of rules.groups.filter((names) => names.some(isSent))) {
      for (const name of group) fields[name] ??= null;
    }
  }
  return fields;
}

function findGroupError(fields: Fields, rules: EntityRules): string | undefined {
  const isSent = (name: string): boolean => name in fields;
  const partialGroup = rules.groups.find((group) => group.some(isSent) && !group.every(isSent));
  return partialGroup && `${partialGroup.join(', ')} must be sent together`;
}

function isReversedRange(start: unknown, end: unknown): boolean {
  if (typeof start !== 'string' || typeof end !== 'string') return false;
  // Instants vary in precision. Local dates and times have a fixed width and sort as text.
  return start.endsWith('Z') ? Date.parse(end) < Date.parse(start) : end < start;
}

function findRangeError(fields: Fields, rules: EntityRules): string | undefined {
  const range = rules.ranges.find(([start, end]) => isReversedRange(fields[start], fields[end]));
  return range && `${range[1]} must not be before ${range[0]}`;
}

function findScopeError(
  { scopeId, entityType, fields }: SyncChange,
  accountId: string,
): string | undefined {
  const isHouseScope = scopeId !== accountId;
  if (isHouseScope && !(entityType in houseContentSchemas)) {
    return `${entityType} is not allowed in a house scope`;
  }
  if (!isHouseScope && rulesByEntityType[entityType].requiredNames.includes('houseId')) {
    return `${entityType} is not allowed in an account scope`;
  }
  const expectedHouseId = isHouseScope ? scopeId : null;
  if ('houseId' in fields && fields.houseId !== expectedHouseId) {
    return `houseId must be ${expectedHouseId} in scope ${scopeId}`;
  }
  return undefined;
}

function formatIssues(error: z.ZodError): string {
  return listErrorDetails(error)
    .map(({ path, message }) => (path ? `${path}: ${message}` : message))
    .join('; ');
}

function rejectAsInvalid(message: string): ParseResult {
  return { rejection: { code: 'invalid_change', message } };
}

export function createScopeRejection(scopeId: string): Rejection {
  return { code: 'forbidden_scope', message: `No access to scope ${scopeId}` };
}

/** Applies every rule of a change that needs no stored record. */
export function parseChange(
  input: unknown,
  accountId: string,
  scopeIds: string[],
  now: Date,
): ParseResult {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return rejectAsInvalid(formatIssues(envelope.error));

  const { scopeId, entityType } = envelope.data;
  if (!scopeIds.includes(scopeId)) return { rejection: createScopeRejection(scopeId) };

  const rules = rulesByEntityType[entityType];
  const fields = rules.partialSchema.safeParse(envelope.data.fields);
  if (!fields.success) return rejectAsInvalid(formatIssues(fields.error));

  const change = { ...envelope.data, fields: normalizeFields(fields.data, rules) };
  const errorMessage =
    findGroupError(change.fields, rules) ??
    findRangeError(change.fields, rules) ??
    findScopeError(change, accountId);
  if (errorMessage) return rejectAsInvalid(errorMessage);

  const skewMs = parseTimestampMs(change.timestamp) - now.getTime();
  if (Number.isNaN(skewMs)) return rejectAsInvalid('timestamp does not hold a valid instant');
  if (skewMs > MAX_CLOCK_SKEW_MS) {
    return {
      rejection: { code: 'clock_skew', message: `timestamp is ${skewMs} ms ahead of serverTime` },
    };
  }
  return { change };
}
