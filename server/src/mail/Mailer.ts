export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Makes one delivery attempt. */
  sendMail(message: MailMessage): Promise<void>;
}
