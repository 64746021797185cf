import { expect, it } from 'vitest';
import { findJsonLimitError } from '../src/domain/jsonLimits.js';
import { createObjectWithKeys } from './support/fixtures.js';

function createNestedArrays(depth: number) {
  return JSON.parse('['.repeat(depth) + ']'.repeat(depth));
}

it.each([
  ['64 keys', createObjectWithKeys(64)],
  ['1,000 items', Array(1000).fill(0)],
  ['16 levels', createNestedArrays(16)],
  ['sibling objects of 64 keys each', Array(2).fill(createObjectWithKeys(64))],
  ['punctuation within a string', { text: '[{,'.repeat(100) }],
  ['punctuation after an escaped quotation mark', { text: `"${','.repeat(100)}` }],
])('accepts %s', (_, value) => {
  expect(findJsonLimitError(Buffer.from(JSON.stringify(value)))).toBeUndefined();
});

it.each([
  ['65 keys', createObjectWithKeys(65), 'object exceeds 64 members'],
  ['1,001 items', Array(1001).fill(0), 'array exceeds 1000 members'],
  ['17 levels', createNestedArrays(17), 'nesting exceeds 16 levels'],
  ['1,001 items that end in a backslash', Array(1001).fill('\\'), 'array exceeds 1000 members'],
])('rejects %s', (_, value, expectedMessage) => {
  expect(findJsonLimitError(Buffer.from(JSON.stringify(value)))).toContain(expectedMessage);
});
