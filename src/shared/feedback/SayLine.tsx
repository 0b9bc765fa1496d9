import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type PhraseKey, usePatientPhrase } from '@/src/shared/feedback/patient-language';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

/** What the clinician tells the patient, in the patient's language above the English. */
export function SayLine({ phrase }: { phrase: PhraseKey }): ReactElement {
  const { t } = useTranslation('spirometry');
  const { text, englishText } = usePatientPhrase(phrase);

  return (
    <Stack gap="tiny">
      <Typography>{t('language.say', { text })}</Typography>
      {englishText ? (
        <Typography variant="caption" color="text">
          {englishText}
        </Typography>
      ) : null}
    </Stack>
  );
}
