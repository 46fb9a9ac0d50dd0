export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text only, so user content is never interpreted as markup. */
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}
