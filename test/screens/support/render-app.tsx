import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Profiler, StrictMode } from 'react';

import { ServiceProviders } from '@/app/ServiceProviders';
import { SignedInApp } from '@/app/SignedInApp';
import type { LocalStore } from '@/src/lib/database/local-store';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { AccountContext } from '@/src/modules/auth/account-context';
import { isRestoredPreference } from '@/src/modules/sync/pull-cursor';
import type { RootStackParamList } from '@/src/shared/navigation/routes';
import { StoreContext } from '@/src/shared/store/store-context';
import { buildClinician } from '@/test/builders/clinician-builder';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { createMemoryStore } from '@/test/fakes/memory-store';
import { advanceTime } from '@/test/screens/support/actions';

type RenderOptions = {
  /** Writes the records that exist before the app starts. */
  seed?: (writer: RecordWriter) => void;
  /** A route to open above the tabs. */
  route?: { name: keyof RootStackParamList; params?: object };
  services?: FakeServices;
  /** The store of an earlier, unmounted render, to simulate a restart. */
  store?: LocalStore;
  /** Called for each commit of the app. */
  onRender?: () => void;
};

/** Renders the signed-in app with its production providers and navigators. */
export async function renderApp({
  seed,
  route,
  services = createFakeServices(),
  store: earlierStore,
  onRender,
}: RenderOptions = {}) {
  const clinician = buildClinician();
  const store = earlierStore ?? (await createMemoryStore());
  store.runTransaction((writer) => {
    if (!earlierStore) {
      writer.saveLocalCopy('clinician', clinician);
      writer.savePreference(isRestoredPreference, true);
    }
    seed?.(writer);
  });
  const navigation = createNavigationContainerRef<RootStackParamList>();

  const { unmount } = render(
    <ServiceProviders services={services}>
      <AccountContext value={{ uid: clinician.id, email: clinician.email, signUpProfile: null }}>
        <StoreContext value={store}>
          <NavigationContainer
            ref={navigation}
            initialState={route && { routes: [{ name: 'Tabs' }, route] }}
          >
            {onRender ? (
              <Profiler id="app" onRender={onRender}>
                <SignedInApp />
              </Profiler>
            ) : (
              <SignedInApp />
            )}
          </NavigationContainer>
        </StoreContext>
      </AccountContext>
    </ServiceProviders>,
    { wrapper: StrictMode },
  );
  await advanceTime(0);
  return { store, services, navigation, unmount };
}
