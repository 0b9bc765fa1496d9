import type { RefSet, Session } from '@/src/records/session';

/**
 * The setting is stored on the phone, and each session recorded there copies it. A home test is
 * graded by the server, which does not know the setting. sessions must be ordered newest first.
 */
export function inferRefSet(sessions: readonly Session[]): RefSet {
  return sessions.find(({ isSupervised }) => isSupervised)?.refSet ?? 'GLI';
}
