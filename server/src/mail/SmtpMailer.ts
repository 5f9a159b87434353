import { createTransport } from 'nodemailer';

import type { Mailer, MailMessage } from './Mailer';

const TIMEOUT_MS = 10_000;

export class SmtpMailer implements Mailer {
  private readonly transport;

  constructor(
    smtpUrl: string,
    private readonly from: string,
  ) {
    this.transport = createTransport({
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
  }

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    // An address object is used as it is, whereas a string would be parsed as a list of recipients.
    await this.transport.sendMail({ from: this.from, to: { name: '', address: to }, subject, text });
  }
}
