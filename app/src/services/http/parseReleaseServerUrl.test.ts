import { expect, test } from 'vitest';

import { parseReleaseServerUrl } from './parseReleaseServerUrl';

test('an https address loses its trailing slash', () => {
  expect(parseReleaseServerUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each([undefined, '', 'http://example.com', 'example.com', 'https://', 'https://example.com?key=1'])(
  '%j is refused with the name of the setting',
  (setting) => {
    expect(() => parseReleaseServerUrl(setting)).toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);
