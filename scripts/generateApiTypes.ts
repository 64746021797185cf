import { readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import upperFirst from 'lodash/upperFirst';
import openapiTypescript, { astToString } from 'openapi-typescript';
import { writeGeneratedFile } from './writeGeneratedFile';

type JsonSchema = {
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
  'x-field-groups'?: string[][];
};

const LIMIT_KEYWORDS = ['maxLength', 'maxItems', 'minimum', 'maximum'];

function extractFieldLimits(entitySchema: JsonSchema = {}): object {
  // A nullable field is `anyOf: [schema, { type: 'null' }]`.
  const fieldLimits = mapValues(entitySchema.properties, (field) =>
    pick(field.anyOf?.[0] ?? field, LIMIT_KEYWORDS),
  );
  return pickBy(fieldLimits, (limits) => Object.keys(limits).length > 0);
}

function buildFieldRulesSource(schemas: Record<string, JsonSchema>): string {
  const entitySchemas = mapValues(
    schemas.Entities?.properties,
    (_, entityType) => schemas[upperFirst(entityType)] ?? {},
  );
  const fieldLimits = mapValues(
    { ...entitySchemas, account: schemas.Account, house: schemas.House },
    extractFieldLimits,
  );
  const fieldGroups = mapValues(entitySchemas, (schema) => schema['x-field-groups'] ?? []);
  return [
    `export const FIELD_LIMITS = ${JSON.stringify(fieldLimits, null, 2)};`,
    `export const FIELD_GROUPS = ${JSON.stringify(fieldGroups, null, 2)};`,
  ].join('\n\n');
}

async function main(): Promise<void> {
  const document = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
  writeGeneratedFile(
    'mobile/src/domain/records/fieldRules.generated.ts',
    'generate:api',
    buildFieldRulesSource(document.components.schemas),
  );
  writeGeneratedFile(
    'mobile/src/api/schema.generated.ts',
    'generate:api',
    astToString(await openapiTypescript(document)),
  );
}

void main();
