import type { Session, SessionType } from '@/src/records/session';
import type { RootNavigation } from '@/src/shared/navigation/routes';

type SessionRoutes = { result: 'SpirometryResult' | 'OximetryResult'; canResume: boolean };

const SPIROMETRY_ROUTES: SessionRoutes = { result: 'SpirometryResult', canResume: true };

const ROUTES: Record<SessionType, SessionRoutes> = {
  forced: SPIROMETRY_ROUTES,
  bd_pre: SPIROMETRY_ROUTES,
  bd_post: SPIROMETRY_ROUTES,
  slow: SPIROMETRY_ROUTES,
  peak: SPIROMETRY_ROUTES,
  oximetry: { result: 'OximetryResult', canResume: false },
};

export function isResumable({ type, status }: Pick<Session, 'type' | 'status'>): boolean {
  return status === 'in_progress' && ROUTES[type].canResume;
}

/** Opens the result of session, or resumes it while it is in progress. */
export function openSession(
  navigation: Pick<RootNavigation, 'navigate'>,
  session: Pick<Session, 'id' | 'type' | 'status'>,
): void {
  const routeName = isResumable(session) ? 'SpirometryTest' : ROUTES[session.type].result;
  navigation.navigate(routeName, { sessionId: session.id });
}
