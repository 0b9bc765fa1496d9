import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteSessionWithPair } from '@/src/modules/sessions/session-pairs';
import { endInterruptedSessions } from '@/src/modules/sync-problems/end-interrupted-sessions';
import type { Session } from '@/src/records/session';
import { formatCalendarDate, formatDateTime } from '@/src/shared/format/dates';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { formatDemographics, getTestTitle } from '@/src/shared/presentation/labels';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function OrphanedSessionCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  const { commitWrite, writeError } = useLocalWrite();
  const { demographics } = session;
  const bornText = t('problems.born', { date: formatCalendarDate(demographics.dob) });

  function moveSession(): void {
    commitWrite(
      (writer) => endInterruptedSessions(writer, session),
      () => navigation.navigate('CorrectDetails', { sessionId: session.id }),
    );
  }

  return (
    <Card>
      <Stack gap="tiny">
        <Typography variant="cardTitle">{getTestTitle(session)}</Typography>
        <Typography variant="secondary">{formatDateTime(session.startedAt)}</Typography>
        <Typography variant="secondary">{bornText}</Typography>
        <Typography variant="secondary">{formatDemographics(demographics)}</Typography>
      </Stack>
      {writeError ? <Banner tone="danger" message={writeError} /> : null}
      <Button label={t('problems.move')} variant="secondary" onPress={moveSession} />
      <DestructiveButton
        label={t('problems.discard')}
        title={t('problems.discardTitle')}
        message={t('problems.discardMessage')}
        confirmLabel={t('problems.discardConfirm')}
        operation={(writer) => deleteSessionWithPair(writer, session)}
      />
    </Card>
  );
}
