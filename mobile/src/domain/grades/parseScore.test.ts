import { parseScore } from './parseScore';

it.each([
  ['43/60', 71.67],
  [' 14,5 / 20 ', 72.5],
  ['120/150', 80],
  ['71,5', 71.5],
  ['71.5 %', 71.5],
  ['0', 0],
])('reads "%s" as %d', (text, expectedScore) => {
  expect(parseScore(text)).toBe(expectedScore);
});

it.each(['', '101', '-3', '61/60', '0/0', '43/', '1/2/3', 'B+'])('rejects "%s"', (text) => {
  expect(parseScore(text)).toBeNull();
});
