import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/src/records/session';
import { buildHistoryRows } from '@/src/shared/presentation/session/history';
import { useUnits } from '@/src/shared/store/use-units';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';

/** Renders nothing for a test that was never reviewed or corrected. */
export function HistoryCard({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation('corrections');
  const rows = buildHistoryRows(sessions, useUnits());
  return <KeyValueCard title={t('history.title')} rows={rows} layout="stacked" />;
}
