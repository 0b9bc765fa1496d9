import { companionSecret } from '@/functions/src/companion/companion-settings';

/** The timeout is the longest that a triggered function can have. The scheduled retry continues. */
export const DELETION_OPTIONS = { secrets: [companionSecret], timeoutSeconds: 540 };
