import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildStrokeTable,
  findLargestErrorPercent,
  formatLargestError,
} from '@/src/modules/calibration/present-strokes';
import type { CalibrationCheck } from '@/src/records/calibration-check';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function CheckResult({ check }: { check: CalibrationCheck }): ReactElement {
  const { t } = useTranslation('calibration');
  const { isPassed, strokes } = check;
  const advice = findLargestErrorPercent(strokes) > 0 ? t('advice.high') : t('advice.low');

  return (
    <>
      <Card variant="leading">
        <Row gap="compact">
          <IconSquare
            size="large"
            icon={isPassed ? 'check-circle' : 'cancel'}
            tone={isPassed ? 'success' : 'danger'}
          />
          <Stack gap="none" flex={1}>
            <Typography role="heading" variant="headline">
              {isPassed ? t('result.passed') : t('result.failed')}
            </Typography>
            <Typography variant="secondary">
              {t('result.largestError', { error: formatLargestError(strokes) })}
            </Typography>
          </Stack>
        </Row>
      </Card>
      {!isPassed && <Banner tone="warning" title={t('advice.title')} message={advice} />}
      <TableCard table={buildStrokeTable(strokes)} />
    </>
  );
}
