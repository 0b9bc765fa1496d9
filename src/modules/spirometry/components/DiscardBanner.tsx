import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardReason } from '@/src/modules/spirometry/live/use-flow-stream';
import { Banner } from '@/src/shared/ui/Banner';
import { Typography } from '@/src/shared/ui/Typography';

type DiscardBannerProps = { reason: DiscardReason; onMeasureAnyway?: () => void };

export function DiscardBanner({ reason, onMeasureAnyway }: DiscardBannerProps): ReactElement {
  const { t } = useTranslation(['spirometry', 'devices']);

  function getMessage(): string {
    switch (reason) {
      case 'interrupted':
      case 'no_blow':
      case 'baseline_unsteady':
      case 'baseline_offset':
        return t(`discarded.${reason}`);
      default:
        return t(`devices:flowFailure.${reason}`);
    }
  }

  return (
    <Banner
      tone="danger"
      title={t('discarded.title')}
      message={getMessage()}
      action={onMeasureAnyway && { label: t('discarded.measureAnyway'), onPress: onMeasureAnyway }}
    >
      <Typography>{t(onMeasureAnyway ? 'discarded.weakBlow' : 'discarded.notCounted')}</Typography>
    </Banner>
  );
}
