import type { ReactElement } from 'react';

import { applyExpiry } from '@/src/clinical/bronchodilator/wait';
import { ComparisonSections } from '@/src/modules/bronchodilator/components/ComparisonSections';
import { DownloadState } from '@/src/modules/results/components/DownloadState';
import { ResultLayout } from '@/src/modules/results/components/ResultLayout';
import { StoredResultSummary } from '@/src/modules/results/components/StoredResultSummary';
import type { BdTest } from '@/src/records/bd-test';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useNow } from '@/src/shared/ui/use-now';

const t = getTranslator('comparison');

/** A post session that is not downloaded yet must not be shown as a missing one. */
function PendingPostView({ postId }: { postId: string }): ReactElement {
  const post = useRecord('session', postId);
  return post ? <StoredResultSummary session={post} /> : <DownloadState sessionId={postId} />;
}

/** The outcome of a closed test, or the state of a test that is open on another phone. */
export function ComparisonView({ bdTest }: { bdTest: BdTest }): ReactElement {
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
          bdTest.postId && <PendingPostView postId={bdTest.postId} />
        )
      }
    </ResultLayout>
  );
}
