import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetails } from '@/src/records/session-details';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { Banner } from '@/src/shared/ui/Banner';

type LowGradeBannerProps = { pre: SessionDetails; onAddBlows: () => void };

/** Offers more trials for a pre session below grade B. */
export function LowGradeBanner({ pre, onAddBlows }: LowGradeBannerProps): ReactElement | null {
  const { t } = useTranslation('bronchodilator');
  const { grade } = pre.session;
  if (grade === 'A' || grade === 'B') return null;

  const canAddBlows = pre.trials.length < MAX_TRIAL_COUNT;
  const message = t(canAddBlows ? 'pre.lowGrade' : 'pre.trialLimit', { grade });
  return (
    <Banner
      tone="warning"
      message={grade === 'F' ? `${message} ${t('pre.noBaseline')}` : message}
      action={canAddBlows ? { label: t('pre.addBlows'), onPress: onAddBlows } : undefined}
    />
  );
}
