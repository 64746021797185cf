import { parsePercentage } from './parsePercentage';

it.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12,5 % ', 12.5],
  [',5', 0.5],
  ['0', 0],
  ['100', 100],
])('reads "%s" as %d', (text, expectedPercentage) => {
  expect(parsePercentage(text)).toBe(expectedPercentage);
});

it.each(['', '100.1', '-3', '1e1', '1.2.3', 'ten'])('rejects "%s"', (text) => {
  expect(parsePercentage(text)).toBeNull();
});
