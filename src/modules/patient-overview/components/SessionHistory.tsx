import type { ReactElement } from 'react';

import { SessionCard } from '@/src/modules/patient-overview/components/SessionCard';
import { listHistoryEntries } from '@/src/modules/patient-overview/history-repository';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { usePagedQuery } from '@/src/shared/store/use-paged-query';
import { useUnits } from '@/src/shared/store/use-units';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { Section } from '@/src/shared/ui/Section';
import { Typography } from '@/src/shared/ui/Typography';
import { useNow } from '@/src/shared/ui/use-now';

const t = getTranslator('patients');

function SessionCards({ patientId }: { patientId: string }): ReactElement {
  const units = useUnits();
  const now = useNow();
  const {
    items: entries,
    hasNextPage,
    loadNextPage,
  } = usePagedQuery({ firstPageSize: 5, pageSize: 20 }, listHistoryEntries, patientId);

  return (
    <>
      {entries.length === 0 && (
        <Card>
          <Typography variant="secondary">{t('sessions.empty')}</Typography>
        </Card>
      )}
      <DeferredSections>
        {entries.map((entry) => (
          <SessionCard key={entry.session.id} entry={entry} units={units} now={now} />
        ))}
      </DeferredSections>
      {hasNextPage && (
        <Button label={t('sessions.showMore')} variant="text" onPress={loadNextPage} />
      )}
    </>
  );
}

export function SessionHistory({ patientId }: { patientId: string }): ReactElement {
  return (
    <Section title={t('sessions.title')}>
      <DeferredSections>
        <SessionCards patientId={patientId} />
      </DeferredSections>
    </Section>
  );
}
