import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findTestDetails } from '@/src/modules/sessions/session-pairs';
import { FinishedTestReview } from '@/src/modules/spirometry/components/FinishedTestReview';
import { MANOEUVRES } from '@/src/modules/spirometry/manoeuvres/manoeuvres';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function TrialReviewScreen({ route }: RootScreenProps<'TrialReview'>): ReactElement {
  const { t } = useTranslation('spirometry', { keyPrefix: 'finishedReview' });
  const { sessionId } = route.params;
  const test = useLocalQuery(findTestDetails, sessionId);
  const session = test?.sessions.find((details) => details.session.id === sessionId)?.session;
  const definition = session && session.status !== 'in_progress' && MANOEUVRES[session.type];

  if (!test || !definition) {
    return (
      <ScreenLayout header="close" title={t('title')}>
        <EmptyState icon="air" title={t('unavailableTitle')} message={t('unavailableMessage')} />
      </ScreenLayout>
    );
  }
  return <FinishedTestReview definition={definition} test={test} sessionId={sessionId} />;
}
