import { randomBytes } from 'node:crypto';

import { computeEtag } from '@label-designer/api/etag';
import { getDesignKey, getExportKey, getUserPrefix } from '@label-designer/api/fileKeys';
import { MAX_DESIGN_BYTES, MAX_FILE_BYTES, MAX_USER_BYTES } from '@label-designer/api/files';
import { HttpFileStore } from '@label-designer/app/src/services/http/HttpFileStore';
import { PAGE_SIZE } from '@label-designer/server/files/FileService';
import { MAX_USER_FILE_COUNT } from '@label-designer/server/files/usage';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { countStatuses, runInParallel } from './support/ApiCaller';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const { api, database } = server;

let userId: string;
let idToken: string;
let designPath: string;
let exportPath: string;

beforeEach(async () => {
  ({ userId, idToken } = await server.createAccount());
  designPath = `/files/${getDesignKey(userId, 'sign')}`;
  exportPath = `/files/${getExportKey(userId, 'job', 'stl')}`;
});

function putFile(path: string, body: BodyInit, headers = {}) {
  return api.call('PUT', path, { idToken, body, headers });
}

async function readFile(path: string) {
  return (await api.call('GET', path, { idToken })).bytes;
}

/** A body that is sent without a Content-Length. */
function createStream(sizeBytes: number) {
  return new Blob([new Uint8Array(sizeBytes)]).stream();
}

async function countChunks() {
  return (await database.selectFrom('fileChunks').select('chunkIndex').where('userId', '=', userId).execute())
    .length;
}

function getUsage() {
  return database
    .selectFrom('users')
    .select(['usedBytes', 'fileCount'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

function setUsage(usage: { usedBytes?: number; fileCount?: number }) {
  return database.updateTable('users').set(usage).where('id', '=', userId).execute();
}

describe('bodies', () => {
  test.each(['application/json', 'text/plain; charset=utf-16', 'multipart/form-data', 'not a type'])(
    'are opaque bytes under Content-Type %j',
    async (contentType) => {
      const body = Buffer.from([0x7b, 0xff, 0x00, 0xfe]);
      await putFile(designPath, body, { 'Content-Type': contentType });

      expect(await readFile(designPath)).toEqual(body);
    },
  );

  test('are served as attachments with nosniff and their ETag', async () => {
    const body = Buffer.from('<script></script>');
    await putFile(designPath, body, { 'Content-Type': 'text/html' });

    expect(Object.fromEntries((await api.call('GET', designPath, { idToken })).headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment; filename="sign.json"',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
      etag: `"${computeEtag(body)}"`,
    });
  });

  test('of the largest size come back unchanged', async () => {
    const body = randomBytes(MAX_FILE_BYTES);
    await putFile(exportPath, body);

    expect((await readFile(exportPath)).equals(body)).toBe(true);
  });
});

describe('refused uploads', () => {
  test.each([
    ['with', () => new Uint8Array(MAX_DESIGN_BYTES + 1)],
    ['without', () => createStream(MAX_DESIGN_BYTES * 3)],
  ])('an oversized design %s a Content-Length gets 413 and changes nothing', async (_name, createBody) => {
    await putFile(designPath, 'first');

    expect(await putFile(designPath, createBody())).toMatchObject({
      status: 413,
      json: { code: 'file_too_large' },
    });
    expect(String(await readFile(designPath))).toBe('first');
    expect(await countChunks()).toBe(1);
  });

  test('an oversized export gets 413', async () => {
    expect((await putFile(exportPath, new Uint8Array(MAX_FILE_BYTES + 1))).status).toBe(413);
  });

  test('an interrupted upload leaves no file and no chunk', async () => {
    const { readable, writable } = new TransformStream();
    const writer = writable.getWriter();
    const upload = putFile(exportPath, readable).catch(() => 'interrupted');
    await writer.write(new Uint8Array(MAX_DESIGN_BYTES));
    await vi.waitFor(async () => expect(await countChunks()).toBeGreaterThan(0), 30_000);
    await writer.abort();

    expect(await upload).toBe('interrupted');
    await vi.waitFor(async () => expect(await countChunks()).toBe(0), 30_000);
    expect((await api.call('GET', exportPath, { idToken })).status).toBe(404);
  });

  test.each([
    'designs/a.png',
    'exports/a.obj',
    'notes/a.json',
    'designs/a/b.json',
    'designs/..%2Fa.json',
    'a%00',
  ])('the key users/{id}/%s gets 400', async (suffix) => {
    const response = await putFile(`/files/${getUserPrefix(userId)}${suffix}`, '{}');

    expect(response).toMatchObject({ status: 400, json: { code: 'invalid_key' } });
  });

  test('a malformed escape in the URL gets 400', async () => {
    expect(await putFile('/files/%E0%A4%A', '{}')).toMatchObject({
      status: 400,
      json: { code: 'invalid_request' },
    });
  });

  test.each([
    { 'If-None-Match': '"abc"' },
    { 'If-Match': '*' },
    { 'If-Match': '"abc", "def"' },
    { 'If-Match': '"abc"', 'If-None-Match': '*' },
  ])('the unsupported precondition %j gets 400', async (headers) => {
    expect((await putFile(designPath, '{}', headers)).status).toBe(400);
  });
});

describe('parallel writes', () => {
  test('with one ETag: exactly one succeeds', async () => {
    const headers = { 'If-Match': (await putFile(designPath, 'first')).headers.get('ETag') };
    const responses = await runInParallel(12, (index) => putFile(designPath, `edit ${index}`, headers));

    expect(countStatuses(responses)).toEqual({ 200: 1, 412: 11 });
    expect(String(await readFile(designPath))).toBe(
      `edit ${responses.findIndex(({ status }) => status === 200)}`,
    );
    expect(await countChunks()).toBe(1);
  });

  test('with If-None-Match: exactly one creates the file', async () => {
    const responses = await runInParallel(12, (index) =>
      putFile(designPath, `${index}`, { 'If-None-Match': '*' }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 412: 11 });
  });

  test('cannot pass the quota together', async () => {
    await setUsage({ usedBytes: MAX_USER_BYTES - 30 });
    const responses = await runInParallel(8, (index) =>
      putFile(`/files/${getDesignKey(userId, `design-${index}`)}`, new Uint8Array(10)),
    );

    expect(countStatuses(responses)).toEqual({ 200: 3, 413: 5 });
  });
});

describe('quota', () => {
  test.each([
    ['with', () => new Uint8Array(11)],
    ['without', () => createStream(11)],
  ])(
    'an upload %s a Content-Length past the quota gets 413 and leaves nothing',
    async (_name, createBody) => {
      await setUsage({ usedBytes: MAX_USER_BYTES - 10 });

      expect(await putFile(exportPath, createBody())).toMatchObject({
        status: 413,
        json: { code: 'quota_exceeded' },
      });
      expect(await countChunks()).toBe(0);
    },
  );

  test('a full account can replace a file with one of the same size', async () => {
    await putFile(designPath, 'first');
    await setUsage({ usedBytes: MAX_USER_BYTES });

    expect((await putFile(designPath, 'other')).status).toBe(200);
  });

  test('the number of files is limited', async () => {
    await setUsage({ fileCount: MAX_USER_FILE_COUNT });

    expect((await putFile(designPath, '')).json.code).toBe('quota_exceeded');
  });

  test('deleting frees the bytes, and only the tombstone still counts', async () => {
    await putFile(designPath, 'first');
    await putFile(designPath, 'second');
    await putFile(exportPath, 'solid');
    expect(await getUsage()).toEqual({ usedBytes: 11, fileCount: 2 });

    await api.call('DELETE', `/files?prefix=${getUserPrefix(userId)}`, { idToken });
    expect(await getUsage()).toEqual({ usedBytes: 0, fileCount: 1 });
    expect(await countChunks()).toBe(0);
  });
});

describe('listing', () => {
  test('is paged, and the client reads every page', async () => {
    const keys = Array.from({ length: PAGE_SIZE * 2 + 1 }, (_, index) =>
      getDesignKey(userId, `d${index}`),
    ).sort();
    const tombstone = { userId, etag: '', sizeBytes: 0, updatedAt: new Date(), contentId: null };
    await database
      .insertInto('files')
      .values(keys.map((key) => ({ ...tombstone, key })))
      .execute();

    const firstPage = await api.call('GET', `/files?prefix=${getUserPrefix(userId)}`, { idToken });
    const files = await new HttpFileStore(server.url).listFiles(idToken, getUserPrefix(userId));

    expect(firstPage.json.files).toHaveLength(PAGE_SIZE);
    expect(files.map(({ key }) => key)).toEqual(keys);
  });

  test.each([
    '',
    '?prefix=',
    '?prefix=users/{id}/%00',
    '?prefix=users/{id}/&cursor=%00',
    '?prefix=a&prefix=b',
  ])('the query %j gets 400', async (query) => {
    expect((await api.call('GET', `/files${query.replace('{id}', userId)}`, { idToken })).status).toBe(400);
  });
});

describe('access', () => {
  const routes = [
    ['PUT', '/files/users/{id}/designs/sign.json'],
    ['PUT', '/files/users/{id}/thumbs/sign.png'],
    ['PUT', '/files/users/{id}/exports/job.3mf'],
    ['GET', '/files/users/{id}/designs/sign.json'],
    ['GET', '/files/users/{id}/designs/absent.json'],
    ['DELETE', '/files/users/{id}/designs/sign.json'],
    ...['GET', 'DELETE'].flatMap((method) =>
      ['users/{id}/', 'users/{id}/designs/', 'users/{id}', 'users/', 'u'].map((prefix) => [
        method,
        `/files?prefix=${prefix}`,
      ]),
    ),
  ];

  test.each(routes)('%s %s by another user gets 403 and changes nothing', async (method, path) => {
    await putFile(designPath, 'first');
    const otherSession = await server.createAccount();
    const body = method === 'PUT' ? 'other' : undefined;
    const response = await api.call(method, path.replace('{id}', userId), { ...otherSession, body });

    expect(response).toMatchObject({ status: 403, json: { code: 'forbidden' } });
    expect(String(await readFile(designPath))).toBe('first');
    expect(await getUsage()).toEqual({ usedBytes: 5, fileCount: 1 });
  });

  test('every route gets 401 without a token', async () => {
    const responses = await Promise.all(
      routes.map(([method, path]) => api.call(method, path.replace('{id}', userId))),
    );

    expect(countStatuses(responses)).toEqual({ 401: routes.length });
  });

  test("a cursor does not reach another user's keys", async () => {
    await putFile(designPath, 'first');
    const other = await server.createAccount();
    const path = `/files?prefix=${getUserPrefix(other.userId)}&cursor=${getUserPrefix(userId)}`;

    expect((await api.call('GET', path, other)).json.files).toEqual([]);
  });
});
