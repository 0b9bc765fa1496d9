import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { findDetailsMismatch } from '@/src/clinical/session/correction-offers';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { useIsOpenOnOtherDevice } from '@/src/modules/sessions/use-is-open-on-other-device';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import type { TestDetails } from '@/src/records/test-details';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import {
  describeDetailsMismatch,
  describeOutdatedResult,
} from '@/src/shared/presentation/session/outdated-notices';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { FieldError } from '@/src/shared/ui/FieldError';

const t = getTranslator('corrections');

type RecalculationBannerProps = { test: TestDetails; units: Units };

/** Renders nothing when the current rules give the stored result. */
export function RecalculationBanner({
  test,
  units,
}: RecalculationBannerProps): ReactElement | null {
  const { commitWrite, writeError } = useLocalWrite();
  const message = describeOutdatedResult(test, units);
  if (message === null) return null;

  function recalculateTest(): void {
    const sessionId = test.sessions[0].session.id;
    commitWrite((writer) => saveCorrection(writer, sessionId, { kind: 'recalculation' }));
  }

  return (
    <Banner
      tone="warning"
      title={t('outdated.title')}
      message={message}
      action={{ label: t('outdated.action'), onPress: recalculateTest }}
    >
      {writeError && <FieldError message={writeError} />}
    </Banner>
  );
}

function OpenOffersButton({
  session,
  patient,
}: {
  session: Session;
  patient: Patient;
}): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  if (useIsOpenOnOtherDevice(session)) return null;

  const params = { patientId: patient.id, change: findDetailsMismatch(session, patient) };
  return (
    <Button
      label={t('mismatch.action')}
      variant="secondary"
      onPress={() => navigation.navigate('CorrectEarlierSessions', params)}
    />
  );
}

/** Renders nothing when session has the details that its patient had on that day. */
export function DetailsMismatchBanner({ session }: { session: Session }): ReactElement | null {
  const patient = useRecord('patient', session.patientId);
  const message = patient && describeDetailsMismatch(session, patient);
  if (patient === null || message === null) return null;
  return (
    <Banner tone="warning" message={message}>
      <OpenOffersButton session={session} patient={patient} />
    </Banner>
  );
}
