import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SendStateBadge } from '@/src/modules/reports/components/SendStateBadge';
import { SUPPORT_DAILY_LIMIT, type SupportRequest } from '@/src/records/support-request';
import { formatDateTime } from '@/src/shared/format/dates';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Section } from '@/src/shared/ui/Section';

export function SupportRequestList({
  requests,
}: {
  requests: SupportRequest[];
}): ReactElement | null {
  const { t } = useTranslation('reports');
  const isOnline = useIsOnline();

  function describeState({ sendState, sentAt }: SupportRequest): string {
    if (sentAt !== null) return formatDateTime(sentAt);
    if (sendState === 'refused')
      return t('support.dailyLimit', { dailyLimit: SUPPORT_DAILY_LIMIT });
    return t(isOnline ? 'sends.sending' : 'sends.offline');
  }

  if (requests.length === 0) return null;
  return (
    <Section title={t('support.recent')} variant="overline">
      <DividedCard>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            title={request.subject}
            subtitle={describeState(request)}
            trailing={
              <SendStateBadge
                sendState={request.sendState === 'refused' ? 'failed' : request.sendState}
              />
            }
          />
        ))}
      </DividedCard>
    </Section>
  );
}
