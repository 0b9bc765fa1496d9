import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '@/src/modules/bronchodilator/use-countdown';
import type { BdTest } from '@/src/records/bd-test';
import { formatMinutesSeconds } from '@/src/shared/format/dates';
import { ProgressRing } from '@/src/shared/ui/ProgressRing';
import { Typography } from '@/src/shared/ui/Typography';

const TIME_VARIANTS = { small: 'cellStrong', large: 'display' } as const;
const READY_VARIANTS = { small: 'cellStrong', large: 'largeValue' } as const;

type CountdownRingProps = { bdTest: BdTest; size: keyof typeof TIME_VARIANTS };

export function CountdownRing({ bdTest, size }: CountdownRingProps): ReactElement {
  const { t } = useTranslation('bronchodilator');
  const { remainingS, progress, isComplete } = useCountdown(bdTest);

  return (
    <ProgressRing
      size={size}
      progress={progress}
      label={t('wait.progress')}
      color={isComplete ? 'success' : 'accent'}
    >
      {isComplete ? (
        <Typography variant={READY_VARIANTS[size]} color="success">
          {t('wait.ready')}
        </Typography>
      ) : (
        <Typography variant={TIME_VARIANTS[size]} color="primary">
          {formatMinutesSeconds(remainingS)}
        </Typography>
      )}
    </ProgressRing>
  );
}
