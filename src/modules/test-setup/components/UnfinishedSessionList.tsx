import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientIdentity } from '@/src/modules/results/components/IdentityCard';
import { isResumable } from '@/src/modules/sessions/open-session';
import { listInProgressSessions } from '@/src/modules/sessions/sessions-repository';
import { abandonSession } from '@/src/modules/spirometry/session-ending';
import { countTrials } from '@/src/modules/spirometry/trials-repository';
import type { Session } from '@/src/records/session';
import { formatDateTime } from '@/src/shared/format/dates';
import { formatFullName } from '@/src/shared/format/patient-text';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { getTestTitle, SEPARATOR } from '@/src/shared/presentation/labels';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Columns } from '@/src/shared/ui/Columns';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';
import { Section } from '@/src/shared/ui/Section';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

function UnfinishedSessionCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(['testSetup', 'results']);
  const navigation = useNavigation<RootNavigation>();
  const patient = useRecord('patient', session.patientId);
  const trialCount = useLocalQuery(countTrials, session.id);
  const name = patient ? formatFullName(patient) : t('results:screen.deletedPatient');
  const details = [
    getTestTitle(session, 'short'),
    t('unfinished.trialCount', { count: trialCount }),
    formatDateTime(session.startedAt),
  ];

  return (
    <Card variant="highlighted">
      <Stack gap="none">
        <PatientIdentity patient={patient} />
        <Typography variant="secondary">{details.join(SEPARATOR)}</Typography>
      </Stack>
      <Columns>
        <DestructiveButton
          label={t('unfinished.abandon')}
          aria-label={t('unfinished.abandonFor', { name })}
          title={t('unfinished.abandonTitle', { name })}
          message={t('unfinished.abandonMessage', { count: trialCount })}
          confirmLabel={t('unfinished.abandonConfirm')}
          operation={(writer) => abandonSession(writer, session)}
        >
          {session.bdPairId !== null && trialCount > 0 && (
            <Banner tone="warning" message={t('unfinished.closesBdTest')} />
          )}
        </DestructiveButton>
        <Button
          variant="secondary"
          label={t('unfinished.resume')}
          aria-label={t('unfinished.resumeFor', { name })}
          onPress={() => navigation.navigate('SpirometryTest', { sessionId: session.id })}
        />
      </Columns>
    </Card>
  );
}

export function UnfinishedSessionList(): ReactElement | null {
  const { t } = useTranslation('testSetup');
  const sessions = useLocalQuery(listInProgressSessions).filter(isResumable);
  if (sessions.length === 0) return null;

  return (
    <Section variant="overline" title={t('unfinished.title')}>
      {sessions.map((session) => (
        <UnfinishedSessionCard key={session.id} session={session} />
      ))}
    </Section>
  );
}
