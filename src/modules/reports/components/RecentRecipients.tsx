import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecentRecipients } from '@/src/modules/reports/recent-recipients';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Section } from '@/src/shared/ui/Section';

type RecentRecipientsProps = { onSelect: (email: string) => void };

export function RecentRecipients({ onSelect }: RecentRecipientsProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const emails = useLocalQuery(listRecentRecipients);

  if (emails.length === 0) return null;
  return (
    <Section title={t('email.recent')} variant="overline">
      <DividedCard>
        {emails.map((email) => (
          <ListRow
            key={email}
            leading={<Icon name="history" color="outline" />}
            title={email}
            onPress={() => onSelect(email)}
          />
        ))}
      </DividedCard>
    </Section>
  );
}
