import { parseApiUrl } from './env';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['http://localhost:4000/', 'http://localhost:4000'],
])('parses %s as %s', (value, expectedUrl) => {
  expect(parseApiUrl(value)).toBe(expectedUrl);
});

it.each([undefined, '', 'api.example.com', 'https://'])(
  'throws an error that names the variable for %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
