import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRecordedHeight } from '@/src/clinical/height';
import { diffDetails } from '@/src/clinical/session/correction-offers';
import { EntryQuestionDialog } from '@/src/modules/patients/components/EntryQuestionDialog';
import { useCorrectionOffer } from '@/src/modules/sessions/use-correction-offer';
import { MedicationFields } from '@/src/modules/test-setup/components/MedicationFields';
import {
  ContraindicationFields,
  HeightFields,
} from '@/src/modules/test-setup/components/PreTestFields';
import {
  getInitialFormInput,
  buildPreTestSchema,
  type PreTestFormValues,
} from '@/src/modules/test-setup/pre-test-form';
import {
  insertCheckedSession,
  type NewForcedTest,
  type PreTestAnswers,
} from '@/src/modules/test-setup/pre-test-repository';
import type { Patient } from '@/src/records/patient';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { buildHeightQuestion } from '@/src/shared/forms/entry-questions';
import { useEntryQuestions } from '@/src/shared/forms/use-entry-questions';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

type SubmittedCheck = Omit<PreTestAnswers, 'measuredHeightCm'> &
  Pick<PreTestFormValues, 'heightCm' | 'isHeightConfirmed'>;
type PreTestFormProps = { patient: Patient; newTest: NewForcedTest };

export function PreTestForm({ patient, newTest }: PreTestFormProps): ReactElement {
  const { t } = useTranslation('testSetup');
  const navigation = useNavigation<RootNavigation>();
  const store = useStore();
  const offerCorrections = useCorrectionOffer();
  const questions = useEntryQuestions();
  const [schema] = useState(buildPreTestSchema);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getInitialFormInput(patient),
  });
  const { isDirty, dirtyFields } = formState;
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(isDirty);
  const hasContraindication = useWatch({ control, name: 'contraindications' }).length > 0;

  function startTest({ heightCm, isHeightConfirmed, ...answers }: SubmittedCheck): void {
    const sessionId = store.createId();
    const measuredHeightCm = isHeightConfirmed || dirtyFields.heightCm ? heightCm : null;
    const details = { ...patient, heightCm: measuredHeightCm ?? patient.heightCm };
    saveAndLeave(
      (writer) =>
        insertCheckedSession(writer, sessionId, newTest, { ...answers, measuredHeightCm }),
      () => {
        navigation.replace('SpirometryTest', { sessionId });
        offerCorrections(patient.id, diffDetails(patient, details, new Date().toISOString()));
      },
    );
  }

  function confirmAndStart(check: SubmittedCheck): void {
    const entered = { dob: patient.dob, heightCm: check.heightCm, measuredAt: new Date() };
    const heightQuestion = dirtyFields.heightCm
      ? buildHeightQuestion(entered, getRecordedHeight(patient))
      : null;
    questions.askQuestions([heightQuestion], () => startTest(check));
  }

  const submitCheck = handleSubmit(confirmAndStart);
  const skipCheck = handleSubmit((values) =>
    confirmAndStart({
      ...values,
      contraindications: null,
      purpose: dirtyFields.purpose ? values.purpose : null,
    }),
  );

  return (
    <ScreenLayout
      gutter="narrow"
      title={t('check.title')}
      subtitle={formatIdentityLine(patient)}
      action={
        !hasContraindication && (
          <Button variant="link" label={t('check.skip')} onPress={skipCheck} />
        )
      }
      footer={
        <>
          {hasContraindication && (
            <Banner tone="warning" message={t('check.contraindicationWarning')} />
          )}
          {writeError ? <Banner tone="danger" message={writeError} /> : null}
          <Button
            label={t(hasContraindication ? 'check.continueAnyway' : 'check.noneApply')}
            onPress={submitCheck}
          />
        </>
      }
    >
      <HeightFields control={control} patient={patient} />
      {/* The main button attests to this list, so it must start above the fold. */}
      <ContraindicationFields control={control} />
      <MedicationFields control={control} patientId={patient.id} />
      <EntryQuestionDialog questions={questions} />
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}
