import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reopenPreSession } from '@/src/modules/bronchodilator/bd-tests-repository';
import { DoseFields } from '@/src/modules/bronchodilator/components/DoseFields';
import { EndTestButton } from '@/src/modules/bronchodilator/components/EndTestButton';
import { LowGradeBanner } from '@/src/modules/bronchodilator/components/LowGradeBanner';
import { SessionLinks } from '@/src/modules/bronchodilator/components/SessionLinks';
import { useDoseForm } from '@/src/modules/bronchodilator/use-dose-form';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { buildForcedHeadline } from '@/src/shared/presentation/spirometry/spirometry-headline';
import { buildSpirometryNotices } from '@/src/shared/presentation/spirometry/spirometry-notices';
import { useUnits } from '@/src/shared/store/use-units';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { HeadlineCard } from '@/src/shared/ui/results/HeadlineCard';
import { NoticeList } from '@/src/shared/ui/results/NoticeList';
import { Section } from '@/src/shared/ui/Section';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

export function DoseStep({ bdTest, pre }: { bdTest: BdTest; pre: SessionDetails }): ReactElement {
  const { t } = useTranslation(['bronchodilator', 'comparison']);
  const navigation = useNavigation<RootNavigation>();
  const units = useUnits();
  const { form, submitDose, writeError: doseError } = useDoseForm(bdTest, pre);
  const { guard, saveAndLeave, writeError: reopenError } = useSaveAndLeave(form.formState.isDirty);
  const writeError = doseError ?? reopenError;

  function addBlows(): void {
    saveAndLeave(
      (writer) => reopenPreSession(writer, bdTest.id),
      () => navigation.replace('SpirometryTest', { sessionId: bdTest.preId }),
    );
  }

  return (
    <PatientScreenLayout
      title={t('comparison:title')}
      patientId={bdTest.patientId}
      footer={
        <>
          {writeError && <Banner tone="danger" message={writeError} />}
          <Button label={t('dose.submit')} onPress={submitDose} />
        </>
      }
    >
      <HeadlineCard headline={buildForcedHeadline(pre)} />
      <LowGradeBanner pre={pre} onAddBlows={addBlows} />
      <NoticeList notices={buildSpirometryNotices(pre, units)} />
      <Section title={t('dose.title')} description={t('dose.description')}>
        <Card gap="compact">
          <DoseFields form={form} />
        </Card>
      </Section>
      <SessionLinks sessions={[pre.session]} />
      <EndTestButton bdTestId={bdTest.id} />
      <DiscardGuard guard={guard} />
    </PatientScreenLayout>
  );
}
