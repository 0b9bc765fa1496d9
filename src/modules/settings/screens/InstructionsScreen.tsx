import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InstructionsForUse } from '@/src/modules/region/components/InstructionsForUse';
import { Card } from '@/src/shared/ui/Card';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function InstructionsScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <ScreenLayout header="back" title={t('instructions.title')}>
      <Card>
        <InstructionsForUse />
      </Card>
    </ScreenLayout>
  );
}
