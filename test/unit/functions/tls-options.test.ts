import { getTlsOptions } from '@/functions/src/mail/tls-options';

it.each([
  ['smtp.clinic.example', 587, { secure: false, requireTLS: true }],
  ['smtp.clinic.example', 465, { secure: true, requireTLS: true }],
  ['127.0.0.1', 1025, { secure: false, requireTLS: false }],
])('the TLS options for %s:%d are %j', (host, port, expectedOptions) => {
  expect(getTlsOptions(host, port)).toEqual(expectedOptions);
});
