import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TestDetailsCard } from '@/src/modules/results/components/TestDetailsCard';
import { useSessionDownload } from '@/src/modules/sync/use-session-download';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { buildBdTestListEntry } from '@/src/shared/presentation/session/list-entry';
import { buildProvenanceNotices } from '@/src/shared/presentation/session/provenance-notices';
import { presentStoredSummary } from '@/src/shared/presentation/session/stored-summary';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useUnits } from '@/src/shared/store/use-units';
import { Banner } from '@/src/shared/ui/Banner';
import { HeadlineCard } from '@/src/shared/ui/results/HeadlineCard';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';
import { NoticeList } from '@/src/shared/ui/results/NoticeList';
import { Section } from '@/src/shared/ui/Section';
import { useNow } from '@/src/shared/ui/use-now';

function DownloadBanner({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { status, retry } = useSessionDownload(sessionId);

  if (status === 'offline')
    return <Banner tone="neutral" icon="cloud-off" message={t('summary.offline')} />;
  if (status !== 'error') return <Banner icon="cloud-download" message={t('summary.loading')} />;
  return (
    <Banner
      tone="warning"
      message={t('summary.error')}
      action={{ label: t('common:retry'), onPress: retry }}
    />
  );
}

function SessionSummary({ session }: { session: Session }): ReactElement {
  const { headline, rows } = presentStoredSummary(session, useUnits());
  return (
    <>
      {headline && <HeadlineCard headline={headline} />}
      <NoticeList notices={buildProvenanceNotices(session)} />
      <KeyValueCard rows={rows} />
    </>
  );
}

function BdTestSummary({ bdTest }: { bdTest: BdTest }): ReactElement {
  const now = useNow();
  const pre = useRecord('session', bdTest.preId);
  const post = useRecord('session', bdTest.closedAt && bdTest.postId);
  return (
    <>
      {pre && <KeyValueCard rows={buildBdTestListEntry(bdTest, pre, post, now).values} />}
      {[pre, post]
        .filter((session) => session !== null)
        .map((session) => (
          <Section key={session.id} title={getTestTitle(session)} variant="overline">
            <SessionSummary session={session} />
          </Section>
        ))}
    </>
  );
}

/** Downloads the trials and results of session, and meanwhile shows what its record holds. */
export function StoredResultSummary({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('results');
  const bdTest = useRecord('bdTest', session.bdPairId);
  const comment = bdTest?.comment ?? session.comment;
  return (
    <>
      <DownloadBanner sessionId={session.id} />
      {bdTest ? <BdTestSummary bdTest={bdTest} /> : <SessionSummary session={session} />}
      {comment ? (
        <KeyValueCard layout="stacked" rows={[{ label: t('comment.label'), value: comment }]} />
      ) : null}
      <TestDetailsCard session={session} />
    </>
  );
}
