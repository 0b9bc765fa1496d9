import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LIVE_DISPLAYS,
  type TestViewProps,
} from '@/src/modules/spirometry/components/test-view-props';
import { PatientLanguageField } from '@/src/shared/feedback/PatientLanguageField';
import { SayLine } from '@/src/shared/feedback/SayLine';
import { Card } from '@/src/shared/ui/Card';
import { Field } from '@/src/shared/ui/Field';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Row } from '@/src/shared/ui/Row';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function TrialPreparation({
  definition,
  display,
  onDisplayChange,
}: TestViewProps): ReactElement {
  const { t } = useTranslation('spirometry');

  return (
    <>
      <Card variant="leading" gap="compact">
        <Typography role="heading" variant="section">
          {t('ready.title')}
        </Typography>
        <Row gap="compact">
          <IconSquare icon="airline-seat-recline-normal" />
          <Typography>{t('ready.posture')}</Typography>
        </Row>
        <Row gap="compact">
          <IconSquare icon="pan-tool" />
          <Typography>{t('ready.zeroing')}</Typography>
        </Row>
        <Row gap="compact" align="flex-start">
          <IconSquare icon="air" />
          <Stack flex={1}>
            <SayLine
              phrase={`instruction.${display === 'dandelion' ? display : definition.kind}`}
            />
          </Stack>
        </Row>
      </Card>
      <PatientLanguageField />
      {definition.hasIncentive && (
        <Field label={t('ready.display')}>
          <SegmentedControl
            label={t('ready.display')}
            options={LIVE_DISPLAYS.map((value) => ({ value, label: t(`display.${value}`) }))}
            value={display}
            onChange={onDisplayChange}
          />
        </Field>
      )}
    </>
  );
}
