import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPriorDose } from '@/src/clinical/bronchodilator/withholding';
import { reopenPreSession } from '@/src/modules/bronchodilator/bd-tests-repository';
import { EndTestButton } from '@/src/modules/bronchodilator/components/EndTestButton';
import { LowGradeBanner } from '@/src/modules/bronchodilator/components/LowGradeBanner';
import { SessionLinks } from '@/src/modules/bronchodilator/components/SessionLinks';
import { useDoseForm } from '@/src/modules/bronchodilator/use-dose-form';
import { DoseFields } from '@/src/modules/results/components/DoseFields';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { listPatientBdTests } from '@/src/modules/sessions/patient-tests-repository';
import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import { formatTime } from '@/src/shared/format/dates';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { formatDose } from '@/src/shared/presentation/bronchodilator/comparison-format';
import { buildForcedHeadline } from '@/src/shared/presentation/spirometry/spirometry-headline';
import { buildSpirometryNotices } from '@/src/shared/presentation/spirometry/spirometry-notices';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useUnits } from '@/src/shared/store/use-units';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { HeadlineCard } from '@/src/shared/ui/results/HeadlineCard';
import { NoticeList } from '@/src/shared/ui/results/NoticeList';
import { Section } from '@/src/shared/ui/Section';
import { useNow } from '@/src/shared/ui/use-now';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

/** Warns of an earlier test's dose that may still act, so that it is not repeated by mistake. */
function RecentDoseBanner({ bdTest }: { bdTest: BdTest }): ReactElement | null {
  const { t } = useTranslation('bronchodilator');
  const bdTests = useLocalQuery(listPatientBdTests, bdTest.patientId);
  const dose = findPriorDose(bdTests, { startedAt: useNow().toISOString(), bdPairId: bdTest.id });
  if (dose === null) return null;
  const message = t('dose.recent', { dose: formatDose(dose), time: formatTime(dose.dosedAt) });
  return <Banner tone="warning" message={message} />;
}

/** For a forced session, bdTest is a draft that is stored with the dose. */
export function DoseStep({ bdTest, pre }: { bdTest: BdTest; pre: SessionDetails }): ReactElement {
  const { t } = useTranslation(['bronchodilator', 'comparison']);
  const navigation = useNavigation<RootNavigation>();
  const units = useUnits();
  const { form, submitDose, writeError: doseError } = useDoseForm(bdTest, pre);
  const { guard, saveAndLeave, writeError: reopenError } = useSaveAndLeave(form.formState.isDirty);
  const isDraft = pre.session.bdPairId === null;
  const writeError = doseError ?? reopenError;

  /** The forced result below this screen has become a pre session, so Back must skip it. */
  function openWaitStep(bdTestId: string): void {
    guard.allowLeave();
    navigation.popToTop();
    navigation.navigate('BronchodilatorTest', { bdTestId });
  }

  function addBlows(): void {
    saveAndLeave(
      (writer) => reopenPreSession(writer, pre.session),
      () => {
        navigation.popToTop();
        navigation.navigate('SpirometryTest', { sessionId: bdTest.preId });
      },
    );
  }

  return (
    <PatientScreenLayout
      title={t('comparison:title')}
      patientId={bdTest.patientId}
      footer={
        <>
          {writeError && <Banner tone="danger" message={writeError} />}
          <Button
            label={t('dose.submit')}
            onPress={() => submitDose(isDraft ? openWaitStep : undefined)}
          />
        </>
      }
    >
      <HeadlineCard headline={buildForcedHeadline(pre)} />
      <LowGradeBanner pre={pre} onAddBlows={addBlows} />
      <NoticeList notices={buildSpirometryNotices(pre, units)} />
      <Section title={t('dose.title')} description={t('dose.description')}>
        <RecentDoseBanner bdTest={bdTest} />
        <Card gap="compact">
          <DoseFields form={form} />
        </Card>
      </Section>
      {!isDraft && <SessionLinks sessions={[pre.session]} />}
      {!isDraft && <EndTestButton bdTestId={bdTest.id} />}
      <DiscardGuard guard={guard} />
    </PatientScreenLayout>
  );
}
