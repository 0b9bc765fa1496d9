import { info } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import {
  mailFrom,
  smtpHost,
  smtpPassword,
  smtpPort,
  smtpUser,
} from '@/functions/src/mail/mail-settings';
import { getTlsOptions } from '@/functions/src/mail/tls-options';

const PERMANENT_FAILURE_CODE = 500;
const SMTP_TIMEOUT_MS = 20_000;

type Mail = {
  to: string;
  replyTo: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
};

type MailOutcome = 'sent' | 'recipient_refused' | 'mail_unavailable';
type SmtpError = { code?: string; command?: string; responseCode?: number };

/** Sends one message to one recipient. */
export async function sendMail({ to, replyTo, ...content }: Mail): Promise<MailOutcome> {
  const host = smtpHost.value();
  const port = smtpPort.value();
  const transport = createTransport({
    host,
    port,
    ...getTlsOptions(host, port),
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    // nodemailer splits an address string at commas, but not an address object.
    await transport.sendMail({
      ...content,
      from: { name: 'Spirolume', address: mailFrom.value() },
      to: { name: '', address: to },
      replyTo: { name: '', address: replyTo },
    });
    return 'sent';
  } catch (error) {
    // The message of the error may quote the recipient, so only its codes are logged.
    const { code, command, responseCode = 0 } = error as SmtpError;
    info('SMTP delivery failed', { code, command, responseCode });
    const isRefused = command === 'RCPT TO' && responseCode >= PERMANENT_FAILURE_CODE;
    return isRefused ? 'recipient_refused' : 'mail_unavailable';
  }
}
