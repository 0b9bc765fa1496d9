import type { ReactElement } from 'react';

import { type PhraseKey, usePatientPhrase } from '@/src/shared/feedback/patient-language';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('spirometry');

/** What the clinician tells the patient, in the patient's language above the English. */
export function SayLine({ phrase }: { phrase: PhraseKey }): ReactElement {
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
