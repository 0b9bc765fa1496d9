import type { Session } from '@/src/records/session';
import type { RootNavigation } from '@/src/shared/navigation/routes';

/** Opens the result of session, or resumes it while it is in progress. */
export function openSession(
  navigation: Pick<RootNavigation, 'navigate'>,
  { id: sessionId, type, status }: Pick<Session, 'id' | 'type' | 'status'>,
): void {
  if (type === 'oximetry') navigation.navigate('OximetryResult', { sessionId });
  else if (status === 'in_progress') navigation.navigate('SpirometryTest', { sessionId });
  else navigation.navigate('SpirometryResult', { sessionId });
}
