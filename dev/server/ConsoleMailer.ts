import type { Mailer, MailMessage } from '@label-designer/server/mail/Mailer';

/** Prints each email's subject, which holds its code, in place of sending it. */
export class ConsoleMailer implements Mailer {
  sendMail({ to, subject }: MailMessage): Promise<void> {
    console.log(`\nEmail to ${to}: ${subject}\n`);
    return Promise.resolve();
  }
}
