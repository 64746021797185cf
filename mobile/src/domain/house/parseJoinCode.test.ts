import { parseJoinCode } from './parseJoinCode';

it.each([
  ['K7M4QX', 'K7M4QX'],
  [' k7m 4qx ', 'K7M4QX'],
  ['k7m-4qx', 'K7M4QX'],
  ['Join Flat 2: Elm Street on Dogear, and enter this code: K7M4QX', 'K7M4QX'],
  ['K7M4Q', null],
  ['K7M4QXX', null],
  ['', null],
])('parses %j as %j', (text, expectedCode) => {
  expect(parseJoinCode(text)).toBe(expectedCode);
});
