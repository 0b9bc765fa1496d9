import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';

/** Points the functions at the local mail catcher and companion stand-in. */
export const FUNCTION_PARAMETERS = {
  SMTP_HOST: LOOPBACK_HOST,
  SMTP_PORT: String(PORTS.smtp),
  SMTP_USER: 'spirolume',
  MAIL_FROM: 'reports@spirolume.example',
  SUPPORT_EMAIL: 'support@spirolume.example',
  COMPANION_URL: `http://${LOOPBACK_HOST}:${PORTS.companion}`,
};

export const FUNCTION_SECRETS = {
  SMTP_PASSWORD: 'dev-smtp-password',
  COMPANION_SECRET: 'dev-companion-secret',
};
