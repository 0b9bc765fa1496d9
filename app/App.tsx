import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AccountGate } from '@/app/AccountGate';
import { RecoveryScreen } from '@/app/RecoveryScreen';
import { RegionGate } from '@/app/RegionGate';
import { ServiceProviders } from '@/app/ServiceProviders';
import { SignedInApp } from '@/app/SignedInApp';
import { logError } from '@/src/lib/error-log/error-log';
import type { Services } from '@/src/shared/services/services';
import { fontSources } from '@/src/shared/theme/fonts';
import { navigationTheme } from '@/src/shared/theme/navigation-theme';

function logRenderError(error: unknown): void {
  logError('render', error);
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // The native splash screen stays until the first content is rendered.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServiceProviders services={services}>
      <StatusBar style="dark" />
      <ErrorBoundary FallbackComponent={RecoveryScreen} onError={logRenderError}>
        <RegionGate>
          <AccountGate>
            {/* Recovering at this inner boundary keeps the database open. */}
            <ErrorBoundary FallbackComponent={RecoveryScreen} onError={logRenderError}>
              <NavigationContainer theme={navigationTheme}>
                <SignedInApp />
              </NavigationContainer>
            </ErrorBoundary>
          </AccountGate>
        </RegionGate>
      </ErrorBoundary>
    </ServiceProviders>
  );
}
