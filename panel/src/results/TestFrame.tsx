import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValueCard } from '@/panel/src/results/KeyValueCard';
import { Banner } from '@/panel/src/ui/Banner';
import type { Patient } from '@/src/records/patient';
import type { TestDetails } from '@/src/records/test-details';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildHistoryRows } from '@/src/shared/presentation/session/history';
import { buildOutdatedNotices } from '@/src/shared/presentation/session/outdated-notices';

type TestFrameProps = { test: TestDetails; patient: Patient; children: ReactNode };

/** What every result shares: the notices that it is outdated above, and its history below. */
export function TestFrame({ test, patient, children }: TestFrameProps): ReactElement {
  const { t } = useTranslation('corrections');
  const sessions = test.sessions.map(({ session }) => session);

  return (
    <>
      {buildOutdatedNotices(test, patient, DEFAULT_UNITS).map((notice) => (
        <Banner key={notice.text} {...notice} />
      ))}
      {children}
      <KeyValueCard
        title={t('history.title')}
        rows={buildHistoryRows(sessions, DEFAULT_UNITS)}
        layout="stacked"
      />
    </>
  );
}
