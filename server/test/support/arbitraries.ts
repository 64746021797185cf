import fc from 'fast-check';
import { schemas } from './openApi.js';

/** Includes the characters that PostgreSQL cannot store, or that JSON and SQL escape. */
const characterArbitrary = fc.constantFrom(...'aZ7 ż📚\0"\'\\%{', '\ud83d');

const anyJsonArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: characterArbitrary }),
  fc.constantFrom(null, -1, 2 ** 53, 1e308, 'x'.repeat(6000), '0000-02-30', { toString: null }),
  fc.constant(JSON.parse('{"__proto__":{"isDeleted":1},"constructor":1}')),
);

function createObjectArbitrary({ properties, additionalProperties, required = [] }) {
  if (!properties)
    return fc.dictionary(fc.uuid(), createValueArbitrary(additionalProperties), { maxKeys: 2 });
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    createValueArbitrary(schema),
  ]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: required });
}

function createStringArbitrary({ format, pattern, minLength, maxLength }) {
  if (format === 'email') return fc.uuid().map((name) => `${name}@example.com`);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: characterArbitrary, minLength, maxLength });
}

function createConformingArbitrary(schema) {
  if (schema.$ref) return createConformingArbitrary(schemas[schema.$ref.split('/').at(-1)]);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createConformingArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(schema);
    case 'array':
      return fc.array(createValueArbitrary(schema.items), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case 'string':
      return createStringArbitrary(schema);
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'number':
      return fc.double({ min: schema.minimum, max: schema.maximum, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return anyJsonArbitrary;
  }
}

/**
 * Follows a JSON Schema, but replaces one node in ten with arbitrary JSON. A value that is wholly
 * arbitrary would never get past the first validation rule.
 */
export function createValueArbitrary(schema = {}): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: createConformingArbitrary(schema), weight: 9 },
    { arbitrary: anyJsonArbitrary, weight: 1 },
  );
}
