import nodemailer from 'nodemailer';
import { createConfigError, type Config } from '../config';

export interface Email {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = new Set(['localhost', '127.0.0.1', '[::1]']);

/** `smtpUrl` is a Nodemailer connection URL. TLS is required unless the host is a loopback address. */
function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTS.has(new URL(smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send({ to, replyTo, subject, text }) {
      // An address object is not parsed as a list, so it cannot name a second recipient.
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        replyTo: replyTo && { name: '', address: replyTo },
        subject,
        text,
      });
    },
  };
}

export function createMailer({ SMTP_URL, MAIL_FROM, SUPPORT_EMAIL }: Config): Mailer | null {
  if (!SMTP_URL) {
    if (SUPPORT_EMAIL) throw createConfigError('SUPPORT_EMAIL requires SMTP_URL');
    return null;
  }
  if (!MAIL_FROM) throw createConfigError('SMTP_URL requires MAIL_FROM');
  return createSmtpMailer(SMTP_URL, MAIL_FROM);
}
