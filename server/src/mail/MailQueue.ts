import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import { describeError } from '../describeError';
import type { Mailer, MailMessage } from './Mailer';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** With the delays above, the attempts span about eight of a code's ten minutes. */
const MAX_ATTEMPT_COUNT = 20;

interface Delivery {
  controller: AbortController;
  completion: Promise<void>;
}

/** Sends mail in the background, with retries. It is in memory, because codes must not be stored. */
export class MailQueue {
  private readonly deliveries = new Map<string, Delivery>();

  constructor(
    private readonly mailer: Mailer,
    private readonly logger: Pick<FastifyBaseLogger, 'error'>,
  ) {}

  /** Cancels the retries of an earlier message with the same recipient and `topic`, whose code is void. */
  enqueueMessage(topic: string, message: MailMessage): void {
    const key = `${topic}:${message.to}`;
    this.deliveries.get(key)?.controller.abort();
    const controller = new AbortController();
    const completion = this.deliverMessage(message, controller.signal).finally(() => {
      if (this.deliveries.get(key)?.controller === controller) this.deliveries.delete(key);
    });
    this.deliveries.set(key, { controller, completion });
  }

  /** Waits for the attempts in progress, and cancels all retries. */
  async close(): Promise<void> {
    const deliveries = [...this.deliveries.values()];
    for (const { controller } of deliveries) controller.abort();
    await Promise.all(deliveries.map(({ completion }) => completion));
  }

  private async deliverMessage(message: MailMessage, signal: AbortSignal): Promise<void> {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT && !signal.aborted; attempt++) {
      try {
        await this.mailer.sendMail(message);
        return;
      } catch (error) {
        this.logger.error({ attempt, reason: describeError(error).message }, 'Sending an email failed');
      }
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attempt - 1), MAX_RETRY_DELAY_MS);
      await sleep(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }
}
