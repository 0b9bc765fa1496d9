import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrialReview } from '@/src/clinical/session/revise-test';
import { findTestDetails } from '@/src/modules/sessions/session-pairs';
import { describeRevisionEffect } from '@/src/shared/presentation/session/outdated-notices';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useUnits } from '@/src/shared/store/use-units';
import { Card } from '@/src/shared/ui/Card';
import { Typography } from '@/src/shared/ui/Typography';

export type ReviewProps = { sessionId: string; reviews: TrialReview[] };

/** What saving reviews would change in the test of sessionId. */
export function ReviewEffectCard({ sessionId, reviews }: ReviewProps): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'review' });
  const units = useUnits();
  const test = useLocalQuery(findTestDetails, sessionId);
  const lines = test ? describeRevisionEffect(test, { reviews }, units) : [];

  return (
    <Card gap="tiny" variant={lines.length > 0 ? 'tinted' : 'default'}>
      <Typography role="heading" variant="bodyStrong">
        {t('effect')}
      </Typography>
      {lines.length === 0 && <Typography variant="secondary">{t('noEffect')}</Typography>}
      {lines.map((line) => (
        <Typography key={line} variant="secondary" color="text">
          {line}
        </Typography>
      ))}
    </Card>
  );
}
