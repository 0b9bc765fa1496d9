import { onAuthStateChanged, signOut, type User } from 'firebase/auth';
import { useEffect, useState, type ReactElement } from 'react';

import { watchIdleTimeout } from '@/panel/src/auth/idle-timeout';
import { SignInPage } from '@/panel/src/auth/SignInPage';
import { AccountContext } from '@/panel/src/data/account-context';
import { SignedInLayout } from '@/panel/src/layout/SignedInLayout';
import { LoadingState } from '@/panel/src/ui/LoadingState';
import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';

export function AuthGate({ firebase }: { firebase: FirebaseConnection }): ReactElement {
  const { auth } = firebase;
  // undefined until Firebase has read the stored sign-in.
  const [user, setUser] = useState<User | null>();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);
  useEffect(() => {
    if (!user) return;
    return watchIdleTimeout(() => {
      setHasTimedOut(true);
      void signOut(auth);
    });
  }, [auth, user]);

  /** Reloading also clears Firestore's memory cache, and the next clinician starts at Patients. */
  async function signOutAndReload(): Promise<void> {
    await signOut(auth);
    window.location.replace('/');
  }

  if (user === undefined) return <LoadingState />;
  if (user === null) return <SignInPage auth={auth} hasTimedOut={hasTimedOut} />;
  return (
    <AccountContext key={user.uid} value={{ ...firebase, ownerId: user.uid }}>
      <SignedInLayout email={user.email} onSignOut={signOutAndReload} />
    </AccountContext>
  );
}
