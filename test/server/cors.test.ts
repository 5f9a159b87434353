import { expect, test } from 'vitest';

import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const ALLOWED_ORIGIN = 'https://labels.example.com';
const { api } = await server.startInstance({}, { corsOrigins: [ALLOWED_ORIGIN] });

async function sendPreflight(origin: string) {
  const headers = {
    Origin: origin,
    'Access-Control-Request-Method': 'PUT',
    'Access-Control-Request-Headers': 'authorization,if-match',
  };
  return Object.fromEntries(
    (await api.call('OPTIONS', '/files/users/a/designs/b.json', { headers })).headers,
  );
}

test('a listed origin may write with a precondition and read the ETag', async () => {
  expect(await sendPreflight(ALLOWED_ORIGIN)).toMatchObject({
    'access-control-allow-origin': ALLOWED_ORIGIN,
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'authorization,if-match',
    'access-control-expose-headers': 'ETag, Retry-After',
  });
});

test('another origin is not allowed', async () => {
  expect(await sendPreflight('https://other.example.com')).not.toHaveProperty('access-control-allow-origin');
});
