import { parseApiUrl } from './apiUrl';

const release = { isHttpAllowed: false };
const development = { isHttpAllowed: true };

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['https://example.com:8443/tallyfive/', 'https://example.com:8443/tallyfive'],
])('parses "%s" as %s', (value, expectedUrl) => {
  expect(parseApiUrl(value, release)).toBe(expectedUrl);
});

test('accepts http in a development build', () => {
  expect(parseApiUrl('http://localhost:3000', development)).toBe('http://localhost:3000');
});

test('rejects http in a release build', () => {
  expect(() => parseApiUrl('http://api.example.com', release)).toThrow(
    'EXPO_PUBLIC_API_URL must be an https URL, received "http://api.example.com"',
  );
});

test.each([undefined, '', 'api.example.com', 'https://', 'ftp://example.com', 'https://a.com?b'])(
  'names the variable when its value is %p',
  (value) => {
    expect(() => parseApiUrl(value, development)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
