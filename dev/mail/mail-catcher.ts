import { once } from 'node:events';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';

/** The catcher refuses every recipient at this domain, as a server refuses an unknown mailbox. */
export const REFUSED_DOMAIN = 'refused.example';

export type CaughtMessage = { recipients: string[]; mail: ParsedMail };

export type MailCatcher = {
  messages: CaughtMessage[];
  /** Mail fails for these Reply-To addresses only, so one account's failure affects no other. */
  failingSenders: Set<string>;
  close: () => Promise<void>;
};

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts an SMTP server that keeps each message in memory and forwards none. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const failingSenders = new Set<string>();

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onRcptTo({ address }, _session, callback) {
      const isRefused = address.endsWith(`@${REFUSED_DOMAIN}`);
      callback(isRefused ? createSmtpError(550, 'Unknown mailbox') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        if (failingSenders.has(mail.replyTo?.text ?? '')) {
          return callback(createSmtpError(451, 'The mail catcher is set to fail'));
        }
        messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
        callback();
      }, callback);
    },
  });
  await once(server.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  server.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));

  return { messages, failingSenders, close: () => new Promise((resolve) => server.close(resolve)) };
}
