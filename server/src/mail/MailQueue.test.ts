import { expect, test, vi } from 'vitest';

import { MailQueue } from './MailQueue';

const logger = { error: vi.fn() };
const createMessage = (subject: string) => ({ to: 'maker@example.com', subject, text: '' });

test('a newer message on the same topic cancels the retries of the older one', async () => {
  const sendMail = vi.fn().mockRejectedValue(new Error('Connection refused'));
  const queue = new MailQueue({ sendMail }, logger);
  queue.enqueueMessage('verify', createMessage('older'));
  queue.enqueueMessage('verify', createMessage('newer'));
  await vi.waitUntil(() => sendMail.mock.calls.length >= 3, 30_000);
  await queue.close();

  expect(sendMail.mock.calls.slice(0, 3).map(([{ subject }]) => subject)).toEqual([
    'older',
    'newer',
    'newer',
  ]);
});

test('closing waits for the attempt in progress', async () => {
  let isSent = false;
  const sendMail = () => new Promise(setImmediate).then(() => void (isSent = true));
  const queue = new MailQueue({ sendMail }, logger);
  queue.enqueueMessage('verify', createMessage('code'));
  await queue.close();

  expect(isSent).toBe(true);
});
