import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { applyExpiry } from '@/src/clinical/bronchodilator/wait';
import { ComparisonSections } from '@/src/modules/bronchodilator/components/ComparisonSections';
import { DownloadState } from '@/src/modules/results/components/DownloadState';
import { ResultLayout } from '@/src/modules/results/components/ResultLayout';
import type { BdTest } from '@/src/records/bd-test';
import { useNow } from '@/src/shared/ui/use-now';

/** The outcome of a closed test, or the state of a test that is open on another phone. */
export function ComparisonView({ bdTest }: { bdTest: BdTest }): ReactElement {
  const { t } = useTranslation('comparison');
  const now = useNow();

  return (
    <ResultLayout sessionId={bdTest.preId} title={t('title')}>
      {({ details: pre, test, ...content }) =>
        test ? (
          <ComparisonSections
            bdTest={applyExpiry(bdTest, now)}
            pre={pre}
            {...content}
            post={test.sessions.at(1) ?? null}
          />
        ) : (
          // A post session that is not downloaded yet must not read as a missing one.
          bdTest.postId && <DownloadState sessionId={bdTest.postId} />
        )
      }
    </ResultLayout>
  );
}
