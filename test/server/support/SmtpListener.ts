import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** The headers and the body, as they were sent. */
  source: string;
}

/** A real SMTP server on loopback that keeps the messages it receives. */
export class SmtpListener {
  readonly messages: ReceivedMail[] = [];
  private server: SMTPServer | undefined;
  private port = 0;

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** After `stop`, listens on the same port again. */
  async start(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: async (stream, { envelope }, callback) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        this.messages.push({ recipients, source: await text(stream) });
        callback();
      },
    });
    const socketServer = this.server.listen(this.port, '127.0.0.1');
    await once(socketServer, 'listening');
    this.port = (socketServer.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server?.close(resolve));
  }
}
