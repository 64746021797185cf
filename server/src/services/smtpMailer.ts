import { createTransport } from 'nodemailer';
import type { Mailer } from './context.js';

const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: senderAddress },
  );
}
