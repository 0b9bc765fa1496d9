import { onAuthStateChanged, type Auth } from 'firebase/auth';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { DEV_HOST, PORTS } from '@/dev/addresses';
import { ControlSection } from '@/dev/controls/ControlSection';
import { verifyEmail } from '@/dev/mail/verify-email';
import { Button } from '@/src/shared/ui/Button';
import { SwitchRow } from '@/src/shared/ui/SwitchRow';
import { Typography } from '@/src/shared/ui/Typography';

const INBOX_URL = `http://${DEV_HOST}:${PORTS.mailInbox}`;

async function fetchIsFailing(email: string, options?: RequestInit): Promise<boolean> {
  const response = await fetch(`${INBOX_URL}/senders/${encodeURIComponent(email)}`, options);
  return (await response.json()).isFailing;
}

function AccountMailControls({ auth, email }: { auth: Auth; email: string }): ReactElement {
  const [isFailing, setIsFailing] = useState(false);
  const [status, setStatus] = useState<string | Error>(
    'These controls apply to the signed-in account.',
  );

  useEffect(() => {
    fetchIsFailing(email).then(setIsFailing, setStatus);
  }, [email]);

  function saveIsFailing(isOn: boolean): void {
    fetchIsFailing(email, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ isFailing: isOn }),
    }).then(setIsFailing, setStatus);
  }

  return (
    <>
      <SwitchRow label="Mail service fails" isOn={isFailing} onChange={saveIsFailing} />
      <Button
        label="Open the verification link"
        variant="secondary"
        onPress={() =>
          verifyEmail(auth).then(() => setStatus('The address is verified.'), setStatus)
        }
      />
      <Typography variant="caption">{String(status)}</Typography>
    </>
  );
}

export function MailControls({ auth }: { auth: Auth }): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  useEffect(() => onAuthStateChanged(auth, (user) => setEmail(user?.email ?? null)), [auth]);

  return (
    <ControlSection title="Mail">
      {email !== null && <AccountMailControls key={email} auth={auth} email={email} />}
      <Button label="Open the inbox" variant="text" onPress={() => Linking.openURL(INBOX_URL)} />
    </ControlSection>
  );
}
