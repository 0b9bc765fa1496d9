import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const smtpHost = defineString('SMTP_HOST');
export const smtpPort = defineInt('SMTP_PORT', { default: 587 });
export const smtpUser = defineString('SMTP_USER');
export const smtpPassword = defineSecret('SMTP_PASSWORD');
export const mailFrom = defineString('MAIL_FROM');
export const supportEmail = defineString('SUPPORT_EMAIL');

/** The options of every function that sends mail. */
export const MAIL_FUNCTION_OPTIONS = { secrets: [smtpPassword], timeoutSeconds: 90 };
