import { LOOPBACK_HOST, type DevPorts } from '../endpoints';

/** An SMTP server whose mail can be read in a browser. Returns the stop function. */
export async function startInbox(
  ports: DevPorts,
  mailDirectory: string,
): Promise<() => Promise<void>> {
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    webIp: LOOPBACK_HOST,
    web: ports.inbox,
    mailDirectory,
    silent: true,
  });
  await inbox.start();
  return () => inbox.stop();
}
