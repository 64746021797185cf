import { extractLoginCode } from './credentials';

it.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['123-456', '123456'],
  ['1234567', '123456'],
  ['Valid for 10 minutes: 048213.', '048213'],
])('extracts the code from "%s"', (text, expectedCode) => {
  expect(extractLoginCode(text)).toBe(expectedCode);
});
