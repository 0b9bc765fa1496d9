import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function InstructionsForUse(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Stack gap="medium">
      {t('instructions.sections', { returnObjects: true }).map(({ title, text }) => (
        <Stack key={title} gap="tiny">
          <Typography role="heading" variant="cardTitle">
            {title}
          </Typography>
          <Typography color="textSecondary">{text}</Typography>
        </Stack>
      ))}
    </Stack>
  );
}
