import type { ReactElement } from 'react';

import {
  PATIENT_LANGUAGES,
  patientLanguagePreference,
  usePatientLanguage,
} from '@/src/shared/feedback/patient-language';
import { usePatientVoice } from '@/src/shared/feedback/use-patient-voice';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { SelectField } from '@/src/shared/ui/SelectField';

const t = getTranslator('spirometry');

/** Mounting it also starts the speech engine, before the first prompt. */
export function PatientLanguageField(): ReactElement {
  const language = usePatientLanguage();
  const { isVoiceMissing } = usePatientVoice(language);
  const { commitWrite, writeError } = useLocalWrite();

  return (
    <SelectField
      label={t('language.label')}
      hint={isVoiceMissing ? t('language.noVoice') : undefined}
      error={writeError}
      options={PATIENT_LANGUAGES.map((value) => ({ value, label: t(`language.names.${value}`) }))}
      value={language}
      onChange={(value) =>
        commitWrite((writer) => writer.savePreference(patientLanguagePreference, value))
      }
    />
  );
}
