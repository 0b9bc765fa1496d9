import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardReason } from '@/src/modules/spirometry/live/use-flow-stream';
import { Banner } from '@/src/shared/ui/Banner';
import { Typography } from '@/src/shared/ui/Typography';

export function DiscardBanner({ reason }: { reason: DiscardReason }): ReactElement {
  const { t } = useTranslation(['spirometry', 'devices']);
  const message =
    reason === 'interrupted' || reason === 'no_blow'
      ? t(`discarded.${reason}`)
      : t(`devices:flowFailure.${reason}`);

  return (
    <Banner tone="danger" title={t('discarded.title')} message={message}>
      <Typography>{t('discarded.notCounted')}</Typography>
    </Banner>
  );
}
