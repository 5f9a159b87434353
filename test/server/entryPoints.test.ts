import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';

import { getDesignKey } from '@label-designer/api/fileKeys';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { TEST_PASSWORD as password } from '../standIns/StubAuthClient';
import { ApiCaller } from './support/ApiCaller';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();

function startProcess(entryPath: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], { env: settings });
  onTestFinished(() => void child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  const waitForOutput = (pattern: RegExp) => vi.waitUntil(() => pattern.exec(output), 60_000);
  return { child, exit, waitForOutput };
}

describe('the production entry point', () => {
  test('names every missing setting', async () => {
    const { exitCode, output } = await startProcess('server/src/main.ts', {}).exit;

    expect(exitCode).toBe(1);
    for (const name of ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'TOKEN_SECRET']) {
      expect(output).toContain(`${name} is missing`);
    }
  });

  test('on SIGTERM, finishes an upload in progress and exits with 0', async () => {
    const { child, exit, waitForOutput } = startProcess('server/src/main.ts', {
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.smtp.url,
      MAIL_FROM: 'accounts@example.com',
      TOKEN_SECRET: 'x'.repeat(32),
      PORT: '0',
    });
    const api = new ApiCaller((await waitForOutput(/http:\/\/127\.0\.0\.1:\d+/))[0]);
    const { email } = await server.createAccount();
    const { json: session } = await api.postJson('/auth/login', { email, password });

    const { readable, writable } = new TransformStream();
    const writer = writable.getWriter();
    const upload = api.call('PUT', `/files/${getDesignKey(session.userId, 'sign')}`, {
      ...session,
      body: readable,
    });
    await writer.write(Buffer.from('Desk 4'));
    await waitForOutput(/"method":"PUT"/);
    child.kill('SIGTERM');
    await waitForOutput(/Shutting down/);
    await writer.close();

    expect((await upload).status).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });
});

test('the dev entry point names the next command if PostgreSQL is unreachable', async () => {
  const DATABASE_URL = `postgres://maker@localhost/labels?host=${tmpdir()}/absent-socket-directory`;
  const { exitCode, output } = await startProcess('dev/server/startDev.ts', { DATABASE_URL }).exit;

  expect(exitCode).toBe(1);
  expect(output).toMatch(/Cannot connect to PostgreSQL[^]*service postgresql start[^]*npm run dev:stand-ins/);
});
