import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPatientRecords, type OrphanGroup } from '@/src/modules/sync/orphans-repository';
import { listPatientsByIdKey } from '@/src/modules/sync/problems-repository';
import { endInterruptedSessions } from '@/src/modules/sync-problems/end-interrupted-sessions';
import {
  discardPatientRecords,
  movePatientRecords,
  registerPatientAgain,
} from '@/src/modules/sync-problems/merge-patients';
import { formatRecordCounts, listTests } from '@/src/modules/sync-problems/problem-text';
import { useRecordTransfer } from '@/src/modules/sync-problems/use-record-transfer';
import type { Patient } from '@/src/records/patient';
import { getPatientIdKey } from '@/src/records/patient-keys';
import type { Session } from '@/src/records/session';
import { formatDateTime } from '@/src/shared/format/dates';
import { formatFullName, formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

function TestRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  const { commitWrite, writeError } = useLocalWrite();
  const date = formatDateTime(session.startedAt);

  function openMove(): void {
    commitWrite(
      (writer) => endInterruptedSessions(writer, session),
      () => navigation.navigate('CorrectDetails', { sessionId: session.id }),
    );
  }

  return (
    <>
      <Row>
        <Stack flex={1} gap="tiny">
          <Typography>{getTestTitle(session)}</Typography>
          <Typography variant="caption">{date}</Typography>
        </Stack>
        <Button
          label={t('orphans.move')}
          aria-label={t('orphans.moveLabel', { date })}
          variant="text"
          onPress={openMove}
        />
      </Row>
      {writeError && <Banner tone="danger" message={writeError} />}
    </>
  );
}

/** Moves the records to a patient with the same ID number and dob, or to a new copy of patient. */
function KeepRecordsButton({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('sync');
  const { createId } = useStore();
  const { startTransfer, isBusy, error } = useRecordTransfer(patient.id);
  const match = useLocalQuery(listPatientsByIdKey, getPatientIdKey(patient.patientIdNo)).find(
    ({ dob }) => dob === patient.dob,
  );

  function keepRecords(): void {
    startTransfer((writer) => {
      if (match) movePatientRecords(writer, patient.id, match.id);
      else registerPatientAgain(writer, patient, createId());
    });
  }

  return (
    <>
      {error && <Banner tone="danger" message={error} />}
      <Button
        label={match ? t('orphans.addTo', { name: formatFullName(match) }) : t('orphans.restore')}
        variant="secondary"
        isBusy={isBusy}
        onPress={keepRecords}
      />
    </>
  );
}

export function OrphanGroupCard({ patientId, patient }: OrphanGroup): ReactElement {
  const { t } = useTranslation('sync');
  const records = useLocalQuery(listPatientRecords, patientId);
  const countsText = formatRecordCounts(records);

  return (
    <Card>
      <Stack gap="tiny">
        <Typography variant="bodyStrong">
          {patient ? formatIdentityLine(patient) : t('orphans.unknownPatient')}
        </Typography>
        <Typography variant="secondary">{countsText}</Typography>
      </Stack>
      {listTests(records.session).map((session) => (
        <TestRow key={session.id} session={session} />
      ))}
      {patient && <KeepRecordsButton patient={patient} />}
      <DestructiveButton
        label={t('orphans.discard')}
        title={t('orphans.discardTitle')}
        message={t('orphans.discardMessage', { records: countsText })}
        confirmLabel={t('orphans.discardConfirm')}
        operation={(writer) => discardPatientRecords(writer, patientId)}
      />
    </Card>
  );
}
