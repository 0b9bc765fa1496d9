import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionDetails } from '@/panel/src/sessions/use-session-details';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { Placeholder } from '@/panel/src/ui/Placeholder';
import type { SessionDetails } from '@/src/records/session-details';

type SessionDetailsLoaderProps = {
  sessionId: string;
  children: (details: SessionDetails) => ReactNode;
};

export function SessionDetailsLoader({
  sessionId,
  children,
}: SessionDetailsLoaderProps): ReactElement {
  const { t } = useTranslation('panel');
  const detailsState = useSessionDetails(sessionId);
  const unreadableState = (
    <Placeholder title={t('result.unreadableTitle')} message={t('result.unreadableMessage')} />
  );

  return (
    <LiveContent state={detailsState}>
      {(details) => (details ? children(details) : unreadableState)}
    </LiveContent>
  );
}
