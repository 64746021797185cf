import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeChange } from '../src/domain/mergeChange.js';
import { createEdit } from './support/fixtures.js';

const RECORD_KEY = { scopeId: 'scope-1', entityType: 'deadline', id: 'deadline-1' };

const historyArbitrary = fc
  .array(
    fc.record(
      { title: fc.string(), weight: fc.nat(100), isDeleted: fc.boolean() },
      { requiredKeys: [] },
    ),
    { minLength: 1 },
  )
  .map((edits) => edits.map((fields, index) => createEdit(RECORD_KEY, fields, index)))
  .chain((changes) =>
    fc.record({
      changes: fc.constant(changes),
      deliveries: fc.shuffledSubarray([...changes, ...changes], { minLength: changes.length * 2 }),
    }),
  );

it('converges on the latest value of each field, in any order and with duplicates', () => {
  fc.assert(
    fc.property(historyArbitrary, ({ changes, deliveries }) => {
      const expectedFields = Object.assign(
        { isDeleted: false },
        ...changes.map(({ fields }) => fields),
      );

      const record = deliveries.reduce(mergeChange, undefined);

      expect(record.fields).toEqual(expectedFields);
    }),
    { seed: 1, numRuns: 500 },
  );
});
