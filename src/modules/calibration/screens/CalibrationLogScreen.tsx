import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listChecks } from '@/src/modules/calibration/checks-repository';
import { buildStrokeTable, formatLargestError } from '@/src/modules/calibration/present-strokes';
import type { CalibrationCheck } from '@/src/records/calibration-check';
import { formatDateTime } from '@/src/shared/format/dates';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { usePagedQuery } from '@/src/shared/store/use-paged-query';
import { Badge } from '@/src/shared/ui/Badge';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { Icon } from '@/src/shared/ui/Icon';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { Row } from '@/src/shared/ui/Row';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

function CheckEntry({ check }: { check: CalibrationCheck }): ReactElement {
  const { t } = useTranslation('calibration');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Card onPress={() => setIsExpanded(!isExpanded)}>
        <Row>
          <Stack gap="none" flex={1}>
            <Typography variant="bodyStrong">{formatDateTime(check.checkedAt)}</Typography>
            <Typography variant="secondary">
              {t('log.largestError', { error: formatLargestError(check.strokes) })}
            </Typography>
          </Stack>
          <Badge
            label={check.isPassed ? t('log.passed') : t('log.failed')}
            tone={check.isPassed ? 'success' : 'danger'}
          />
          <Icon
            name={isExpanded ? 'expand-less' : 'expand-more'}
            color="outline"
            label={isExpanded ? t('log.hideStrokes') : t('log.showStrokes')}
          />
        </Row>
      </Card>
      {isExpanded && <TableCard table={buildStrokeTable(check.strokes)} />}
    </>
  );
}

export function CalibrationLogScreen({ route }: RootScreenProps<'CalibrationLog'>): ReactElement {
  const { t } = useTranslation(['calibration', 'devices']);
  const { deviceSerial } = route.params;
  const {
    items: checks,
    hasNextPage,
    loadNextPage,
  } = usePagedQuery({ pageSize: 15 }, listChecks, deviceSerial);

  return (
    <ScreenLayout
      gutter="narrow"
      title={t('log.title')}
      subtitle={t('devices:details.serial', { serial: deviceSerial })}
    >
      {checks.length === 0 && (
        <EmptyState icon="history" title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
      )}
      {checks.map((check) => (
        <CheckEntry key={check.id} check={check} />
      ))}
      {hasNextPage && <Button variant="text" label={t('log.showMore')} onPress={loadNextPage} />}
    </ScreenLayout>
  );
}
