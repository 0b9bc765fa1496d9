import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonSections } from '@/src/modules/bronchodilator/components/ComparisonSections';
import { DownloadState } from '@/src/modules/results/components/DownloadState';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { ResultLayout } from '@/src/modules/results/components/ResultLayout';
import { useSessionDetails } from '@/src/modules/sessions/use-session-details';
import type { BdTest } from '@/src/records/bd-test';

/** The outcome of a closed test. */
export function ComparisonView({ bdTest }: { bdTest: BdTest }): ReactElement {
  const { t } = useTranslation('comparison');
  const post = useSessionDetails(bdTest.postId);

  // A post session that is not downloaded yet must not read as a missing one.
  if (bdTest.postId !== null && post === null) {
    return (
      <PatientScreenLayout title={t('title')} patientId={bdTest.patientId}>
        <DownloadState sessionId={bdTest.postId} />
      </PatientScreenLayout>
    );
  }
  return (
    <ResultLayout sessionId={bdTest.preId} title={t('title')}>
      {(pre) => <ComparisonSections bdTest={bdTest} pre={pre} post={post} />}
    </ResultLayout>
  );
}
