import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '@/dev/emulators/function-settings';
import { generateCertificate } from '@/dev/mail/certificate';
import { DISCONNECTING_DOMAIN, startMailCatcher } from '@/dev/mail/mail-catcher';
import { sendMail } from '@/functions/src/mail/send-mail';

const MAIL = {
  to: 'gp@surgery.example',
  replyTo: 'dr@clinic.example',
  subject: 'Report',
  text: '',
};

async function sendToLocalServer(serverOptions = {}, mail = MAIL) {
  const logins: { isEncrypted: boolean }[] = [];
  const catcher = await startMailCatcher({
    allowInsecureAuth: true,
    onAuth({ username }, { secure }, callback) {
      logins.push({ isEncrypted: secure });
      callback(null, { user: username });
    },
    ...serverOptions,
  });
  const outcome = await sendMail(mail);
  await catcher.close();
  return { outcome, logins, messages: catcher.messages };
}

beforeAll(() => {
  Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS);
});

describe('STARTTLS', () => {
  const NOTHING_SENT = { outcome: 'mail_unavailable', logins: [], messages: [] };

  it('encrypts the login and the message', async () => {
    expect(await sendToLocalServer()).toMatchObject({
      outcome: 'sent',
      logins: [{ isEncrypted: true }],
      messages: [{ isEncrypted: true }],
    });
  });

  it('sends neither password nor message to a server that refuses TLS', async () => {
    expect(await sendToLocalServer({ disabledCommands: ['STARTTLS'] })).toEqual(NOTHING_SENT);
  });

  it('sends neither password nor message to a server with an untrusted certificate', async () => {
    const pem = await generateCertificate();

    expect(await sendToLocalServer({ cert: pem, key: pem })).toEqual(NOTHING_SENT);
  });
});

describe('connection failures', () => {
  it('returns interrupted when the connection closes after the message is stored', async () => {
    const { outcome } = await sendToLocalServer({}, { ...MAIL, to: `gp@${DISCONNECTING_DOMAIN}` });

    expect(outcome).toBe('interrupted');
  });

  it('returns mail_unavailable when the connection is refused', async () => {
    expect(await sendMail(MAIL)).toBe('mail_unavailable');
  });
});
