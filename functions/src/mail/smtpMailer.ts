import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../../core/limits';
import type { Mailer } from './mailer';

// The library's defaults are minutes long and would outlast the function.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmtpConfig {
  /** For example `smtp://user:password@host:587?requireTLS=true`. */
  url: string;
  from: string;
}

export function createSmtpMailer({ url, from }: SmtpConfig): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
