import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addYears } from 'date-fns/addYears';
import { generate } from 'selfsigned';

import { LOOPBACK_HOST } from '@/dev/addresses';

/** Holds the mail catcher's certificate and key. The emulator processes trust this certificate. */
export const CERTIFICATE_PATH = path.resolve('output/mail-catcher.pem');

const IP_ADDRESS_NAME_TYPE = 7;

/** Returns a self-signed certificate for LOOPBACK_HOST and its private key, as one PEM text. */
export async function generateCertificate(): Promise<string> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: addYears(new Date(), 10),
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] },
    ],
  });
  return `${cert}\n${key}`;
}

export async function ensureCertificateFile(): Promise<void> {
  if (existsSync(CERTIFICATE_PATH)) return;
  mkdirSync(path.dirname(CERTIFICATE_PATH), { recursive: true });
  writeFileSync(CERTIFICATE_PATH, await generateCertificate(), { mode: 0o600 });
}
