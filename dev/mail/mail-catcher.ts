import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { Socket } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import { CERTIFICATE_PATH } from '@/dev/mail/certificate';

/** The catcher refuses every recipient at this domain, as a server refuses an unknown mailbox. */
export const REFUSED_DOMAIN = 'refused.example';
/** For a recipient at this domain, the catcher stores the message and disconnects without a reply. */
export const DISCONNECTING_DOMAIN = 'disconnect.example';

export type CaughtMessage = { recipients: string[]; mail: ParsedMail; isEncrypted: boolean };

export type MailCatcher = {
  messages: CaughtMessage[];
  /** Mail fails for these Reply-To addresses only, so one account's failure affects no other. */
  failingSenders: Set<string>;
  close: () => Promise<void>;
};

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts an SMTP server with STARTTLS that keeps each message in memory and forwards none. */
export async function startMailCatcher(overrides: SMTPServerOptions = {}): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const failingSenders = new Set<string>();
  const socketsByPort = new Map<number | undefined, Socket>();
  const pem = readFileSync(CERTIFICATE_PATH);

  const server = new SMTPServer({
    cert: pem,
    key: pem,
    disableReverseLookup: true,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onRcptTo({ address }, _session, callback) {
      const isRefused = address.endsWith(`@${REFUSED_DOMAIN}`);
      callback(isRefused ? createSmtpError(550, 'Unknown mailbox') : null);
    },
    onData(stream, { envelope, secure, remotePort }, callback) {
      simpleParser(stream).then((mail) => {
        if (failingSenders.has(mail.replyTo?.text ?? '')) {
          return callback(createSmtpError(451, 'The mail catcher is set to fail'));
        }
        const recipients = envelope.rcptTo.map(({ address }) => address);
        messages.push({ recipients, mail, isEncrypted: secure });
        if (!recipients[0].endsWith(`@${DISCONNECTING_DOMAIN}`)) return callback();
        socketsByPort.get(remotePort)?.destroy();
      }, callback);
    },
    ...overrides,
  });
  const listener = server.listen(PORTS.smtp, LOOPBACK_HOST);
  listener.on('connection', (socket) => socketsByPort.set(socket.remotePort, socket));
  await once(listener, 'listening');
  server.on('error', (error) => console.info(`SMTP connection failed: ${error.message}`));

  return { messages, failingSenders, close: () => new Promise((resolve) => server.close(resolve)) };
}
