import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BronchodilatorFields,
  ContraindicationFields,
  HeightFields,
} from '@/src/modules/test-setup/components/PreTestFields';
import {
  insertCheckedSession,
  type NewForcedTest,
  type PreTestAnswers,
} from '@/src/modules/test-setup/insert-checked-session';
import {
  getInitialFormInput,
  preTestFormSchema,
  type PreTestFormValues,
} from '@/src/modules/test-setup/pre-test-form';
import type { Patient } from '@/src/records/patient';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

type PreTestFormProps = { patient: Patient; newTest: NewForcedTest };

export function PreTestForm({ patient, newTest }: PreTestFormProps): ReactElement {
  const { t } = useTranslation('testSetup');
  const navigation = useNavigation<RootNavigation>();
  const store = useStore();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(preTestFormSchema),
    defaultValues: getInitialFormInput(patient),
  });
  const { isDirty, dirtyFields } = formState;
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(isDirty);
  const hasContraindication = useWatch({ control, name: 'contraindications' }).length > 0;

  function getAnswers({
    heightCm,
    isHeightConfirmed,
    ...answers
  }: PreTestFormValues): PreTestAnswers {
    return {
      ...answers,
      measuredHeightCm: isHeightConfirmed || dirtyFields.heightCm ? heightCm : null,
    };
  }

  function startTest(answers: PreTestAnswers): void {
    saveAndLeave(
      (writer) => insertCheckedSession(writer, newTest, answers, store.createId),
      (session) => navigation.replace('SpirometryTest', { sessionId: session.id }),
    );
  }

  const submitCheck = handleSubmit((values) => startTest(getAnswers(values)));
  const skipCheck = handleSubmit((values) =>
    startTest({ ...getAnswers(values), contraindications: null }),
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
      <BronchodilatorFields control={control} />
      <ContraindicationFields control={control} />
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}
