import { formatCountdownParts } from './seconds';

it.each([
  [5400, ['90', '00']],
  [1086, ['18', '06']],
  [0, ['00', '00']],
])('formats %i seconds as %j', (seconds, expectedParts) => {
  expect(formatCountdownParts(seconds)).toEqual(expectedParts);
});
