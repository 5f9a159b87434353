import { randomUUID } from 'node:crypto';

import { computeEtag } from '@label-designer/api/etag';
import {
  getDesignKey,
  getExportKey,
  getFilePrefix,
  getThumbnailKey,
  getUserPrefix,
} from '@label-designer/api/fileKeys';
import { MAX_DESIGN_BYTES } from '@label-designer/api/files';
import { HttpFileStore } from '@label-designer/app/src/services/http/HttpFileStore';
import { beforeEach, describe, expect, test } from 'vitest';

import { InMemoryFileStore } from '../../dev/standIns/InMemoryFileStore';
import { StubAuthClient } from '../standIns/StubAuthClient';
import { createUniqueEmail } from './startTestServer';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const authClient = new StubAuthClient();

const [FIRST, SECOND, THIRD] = ['first', 'second', 'third'].map((text) => new TextEncoder().encode(text));
const FIRST_ETAG = computeEtag(FIRST);

describe.each([
  {
    name: 'HttpFileStore',
    store: new HttpFileStore(server.url),
    createSession: () => server.createAccount(),
  },
  {
    name: 'InMemoryFileStore',
    store: new InMemoryFileStore((idToken) => authClient.getUserId(idToken)),
    createSession: async () => authClient.createSession(createUniqueEmail()),
  },
])('$name', ({ store, createSession }) => {
  let userId: string;
  let idToken: string;
  let key: string;

  beforeEach(async () => {
    ({ userId, idToken } = await createSession());
    key = getDesignKey(userId, 'sign');
  });

  const listAllFiles = () => store.listFiles(idToken, getUserPrefix(userId));
  const expectError = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });

  test('returns the stored bytes with their SHA-256 as the ETag', async () => {
    expect(await store.putFile(idToken, key, FIRST)).toBe(FIRST_ETAG);
    expect(await store.getFile(idToken, key)).toEqual({ body: FIRST, etag: FIRST_ETAG });
  });

  test('stores an empty file', async () => {
    await store.putFile(idToken, key, new Uint8Array());

    expect((await store.getFile(idToken, key))?.body).toEqual(new Uint8Array());
  });

  test('returns null for an absent key', async () => {
    expect(await store.getFile(idToken, key)).toBeNull();
  });

  test('overwrites with the current ETag', async () => {
    await store.putFile(idToken, key, FIRST, { ifAbsent: true });
    await store.putFile(idToken, key, SECOND, { ifMatch: FIRST_ETAG });

    expect((await store.getFile(idToken, key))?.body).toEqual(SECOND);
  });

  const failingPreconditions = [{ ifMatch: FIRST_ETAG }, { ifAbsent: true as const }];

  test.each(failingPreconditions)('refuses a write that fails %j', async (precondition) => {
    await store.putFile(idToken, key, SECOND);

    await expectError(store.putFile(idToken, key, THIRD, precondition), 'precondition_failed');
    expect((await store.getFile(idToken, key))?.body).toEqual(SECOND);
  });

  test.each(failingPreconditions)('refuses a deletion that fails %j', async (precondition) => {
    await store.putFile(idToken, key, SECOND);

    await expectError(store.deleteFile(idToken, key, precondition), 'precondition_failed');
    expect((await store.getFile(idToken, key))?.body).toEqual(SECOND);
  });

  test.each(failingPreconditions)('accepts an identical write that fails %j', async (precondition) => {
    await store.putFile(idToken, key, SECOND);

    expect(await store.putFile(idToken, key, SECOND, precondition)).toBe(computeEtag(SECOND));
  });

  test('refuses ifMatch on an absent key', async () => {
    await expectError(store.putFile(idToken, key, SECOND, { ifMatch: FIRST_ETAG }), 'precondition_failed');
  });

  test('leaves a tombstone with the last ETag of a deleted design', async () => {
    await store.putFile(idToken, key, FIRST);
    await store.deleteFile(idToken, key, { ifMatch: FIRST_ETAG });

    expect(await store.getFile(idToken, key)).toBeNull();
    expect(await listAllFiles()).toMatchObject([{ key, etag: FIRST_ETAG, sizeBytes: 0, deleted: true }]);
  });

  test('leaves a tombstone for an absent design', async () => {
    await store.deleteFile(idToken, key, { ifMatch: FIRST_ETAG });

    expect(await listAllFiles()).toMatchObject([{ key, etag: computeEtag(new Uint8Array()), deleted: true }]);
  });

  test('refuses even an identical write over a tombstone', async () => {
    await store.putFile(idToken, key, FIRST);
    await store.deleteFile(idToken, key);

    await expectError(store.putFile(idToken, key, FIRST), 'gone');
  });

  test('accepts a repeated deletion under any precondition', async () => {
    await store.putFile(idToken, key, SECOND);
    await store.deleteFile(idToken, key);

    await expect(store.deleteFile(idToken, key, { ifMatch: FIRST_ETAG })).resolves.toBeUndefined();
  });

  test('leaves no tombstone for a thumbnail', async () => {
    await store.putFile(idToken, getThumbnailKey(userId, 'sign'), FIRST);
    await store.deleteFile(idToken, getThumbnailKey(userId, 'sign'));

    expect(await listAllFiles()).toEqual([]);
  });

  test('lists the files under a prefix in byte order', async () => {
    for (const id of ['b', 'a', 'B']) await store.putFile(idToken, getDesignKey(userId, id), FIRST);
    await store.putFile(idToken, getThumbnailKey(userId, 'a'), FIRST);

    expect(await store.listFiles(idToken, getFilePrefix(userId, 'designs'))).toEqual(
      ['B', 'a', 'b'].map((id) => ({
        key: getDesignKey(userId, id),
        etag: FIRST_ETAG,
        sizeBytes: FIRST.length,
        updatedAt: expect.stringMatching(/^\d{4}-.*Z$/),
        deleted: false,
      })),
    );
  });

  test('deletes only the files under a prefix', async () => {
    await store.putFile(idToken, key, FIRST);
    await store.putFile(idToken, getExportKey(userId, 'job', '3mf'), FIRST);
    await store.deleteFiles(idToken, getFilePrefix(userId, 'exports'));

    expect(await listAllFiles()).toMatchObject([{ key, deleted: false }]);
  });

  test('leaves tombstones for the designs under a deleted prefix', async () => {
    await store.putFile(idToken, key, FIRST);
    await store.putFile(idToken, getThumbnailKey(userId, 'sign'), FIRST);
    await store.deleteFiles(idToken, getUserPrefix(userId));

    expect(await listAllFiles()).toMatchObject([{ key, deleted: true }]);
  });

  test('refuses an oversized design', async () => {
    await expectError(store.putFile(idToken, key, new Uint8Array(MAX_DESIGN_BYTES + 1)), 'file_too_large');
  });

  test('refuses a key outside the three patterns', async () => {
    await expectError(store.deleteFile(idToken, '../account'), 'invalid_key');
  });

  test("refuses another user's key and prefix", async () => {
    await expectError(store.getFile(idToken, getDesignKey(randomUUID(), 'sign')), 'forbidden');
    await expectError(store.listFiles(idToken, getUserPrefix(randomUUID())), 'forbidden');
  });

  test('refuses an invalid token', async () => {
    await expectError(store.putFile('invalid', key, FIRST), 'unauthorized');
  });
});
