const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['127.0.0.1', '::1', 'localhost'];

/** Without requireTLS, nodemailer sends in clear text to a server that offers no STARTTLS. */
export function getTlsOptions(
  host: string,
  port: number,
): { secure: boolean; requireTLS: boolean } {
  return { secure: port === IMPLICIT_TLS_PORT, requireTLS: !LOOPBACK_HOSTS.includes(host) };
}
