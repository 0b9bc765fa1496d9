import type { RootNavigation } from '@/src/shared/navigation/routes';

/** Removes the setup and live screens first, so that Back from the result leaves the test. */
export function openResult(navigation: RootNavigation, sessionId: string): void {
  navigation.popToTop();
  navigation.navigate('OximetryResult', { sessionId });
}
