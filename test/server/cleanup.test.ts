import { randomUUID } from 'node:crypto';

import { getDesignKey } from '@label-designer/api/fileKeys';
import { addSeconds, DAY_SECONDS } from '@label-designer/server/clock';
import { deleteExpiredRows } from '@label-designer/server/database/deleteExpiredRows';
import { expect, test } from 'vitest';

import { TEST_PASSWORD as password } from '../standIns/StubAuthClient';
import { createUniqueEmail } from './startTestServer';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const { api, database, clock } = server;

function runCleanupAfterDays(dayCount: number) {
  return deleteExpiredRows(database, addSeconds(clock.getCurrentDate(), dayCount * DAY_SECONDS));
}

test("an account's files outlive any cleanup", async () => {
  const { userId, email, idToken } = await server.createAccount();
  const path = `/files/${getDesignKey(userId, 'sign')}`;
  await api.call('PUT', path, { idToken, body: 'Desk 4' });
  await runCleanupAfterDays(1000);
  const { json: session } = await api.postJson('/auth/login', { email, password });

  expect(String((await api.call('GET', path, session)).bytes)).toBe('Desk 4');
});

test.each([
  [0.5, 1],
  [1, 0],
])(
  '%d days after an instance died during an upload, %i of its chunks remain',
  async (dayCount, expectedCount) => {
    const { userId } = await server.createAccount();
    const chunk = { userId, contentId: randomUUID(), chunkIndex: 0, data: Buffer.from('solid') };
    await database
      .insertInto('fileChunks')
      .values({ ...chunk, createdAt: clock.getCurrentDate() })
      .execute();
    await runCleanupAfterDays(dayCount);

    const chunks = await database.selectFrom('fileChunks').selectAll().where('userId', '=', userId).execute();
    expect(chunks).toHaveLength(expectedCount);
  },
);

test.each([
  [6, 403],
  [7, 401],
])('%i days after an unconfirmed sign-up, login gets %i', async (dayCount, expectedStatus) => {
  const email = createUniqueEmail();
  await api.postJson('/auth/signup', { email, password });
  await runCleanupAfterDays(dayCount);

  expect((await api.postJson('/auth/login', { email, password })).status).toBe(expectedStatus);
});
