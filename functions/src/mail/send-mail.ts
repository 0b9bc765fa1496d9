import { info } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import {
  mailFrom,
  smtpHost,
  smtpPassword,
  smtpPort,
  smtpUser,
} from '@/functions/src/mail/mail-settings';

const IMPLICIT_TLS_PORT = 465;
const PERMANENT_FAILURE_CODE = 500;
const SMTP_TIMEOUT_MS = 20_000;

type Mail = {
  to: string;
  replyTo: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
};

/** `interrupted`: the server received the whole message but did not reply, so it may deliver it. */
type MailOutcome = 'sent' | 'interrupted' | 'recipient_refused' | 'mail_unavailable';
type SmtpError = { code?: string; command?: string; responseCode?: number };

function classifyFailure(
  { command, responseCode }: SmtpError,
  isMessageTransmitted: boolean,
): MailOutcome {
  if (command === 'RCPT TO' && responseCode && responseCode >= PERMANENT_FAILURE_CODE) {
    return 'recipient_refused';
  }
  return isMessageTransmitted && !responseCode ? 'interrupted' : 'mail_unavailable';
}

/** Sends one message to one recipient, over TLS only. */
export async function sendMail({ to, replyTo, ...content }: Mail): Promise<MailOutcome> {
  const transport = createTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    secure: smtpPort.value() === IMPLICIT_TLS_PORT,
    // Without requireTLS, nodemailer sends in clear text to a server that offers no STARTTLS.
    requireTLS: true,
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  // nodemailer reads the message stream only after the server has accepted the DATA command.
  let isMessageTransmitted = false;
  transport.use('stream', ({ message }, callback) => {
    message.processFunc((stream) => stream.once('end', () => (isMessageTransmitted = true)));
    callback();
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
    const { code, command, responseCode } = error as SmtpError;
    info('SMTP delivery failed', { code, command, responseCode });
    return classifyFailure({ command, responseCode }, isMessageTransmitted);
  }
}
