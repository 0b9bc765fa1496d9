import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteSessionWithPair } from '@/src/modules/sessions/session-pairs';
import { endInterruptedSessions } from '@/src/modules/sync-problems/end-interrupted-sessions';
import type { Session } from '@/src/records/session';
import { formatCalendarDate, formatDateTime } from '@/src/shared/format/dates';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { formatDemographics, getTestTitle } from '@/src/shared/presentation/labels';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function OrphanedSessionCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  const store = useStore();
  const { runWrite, writeError } = useLocalWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const { demographics } = session;
  const bornText = t('problems.born', { date: formatCalendarDate(demographics.dob) });

  function moveSession(): void {
    store.runTransaction((writer) => endInterruptedSessions(writer, session));
    navigation.navigate('CorrectDetails', { sessionId: session.id });
  }

  function discardSession(): void {
    store.runTransaction((writer) => deleteSessionWithPair(writer, session));
  }

  return (
    <Card>
      <Stack gap="tiny">
        <Typography variant="cardTitle">{getTestTitle(session)}</Typography>
        <Typography variant="secondary">{formatDateTime(session.startedAt)}</Typography>
        <Typography variant="secondary">{bornText}</Typography>
        <Typography variant="secondary">{formatDemographics(demographics)}</Typography>
      </Stack>
      {writeError && !isConfirming ? <Banner tone="danger" message={writeError} /> : null}
      <Button
        label={t('problems.move')}
        variant="secondary"
        onPress={() => runWrite(moveSession)}
      />
      <Button
        label={t('problems.discard')}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('problems.discardTitle')}
        message={t('problems.discardMessage')}
        confirmLabel={t('problems.discardConfirm')}
        isDestructive
        error={writeError}
        onConfirm={() => runWrite(discardSession)}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
