import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DURATION_RANGE_S, type SetupFormValues } from '@/src/modules/oximetry/setup-form';
import type { OximetryContext } from '@/src/records/oximetry';
import { SayLine } from '@/src/shared/feedback/SayLine';
import { formatDuration } from '@/src/shared/presentation/oximetry/oximetry-format';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { ChoiceTileGroup } from '@/src/shared/ui/ChoiceTileGroup';
import { useTextController } from '@/src/shared/ui/form/use-text-controller';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { TextField } from '@/src/shared/ui/TextField';
import { Typography } from '@/src/shared/ui/Typography';

const PRESET_DURATIONS_S = [30, 60, 120, 300];

type FieldsProps = { control: Control<SetupFormValues, unknown, OximetryContext> };

function DurationCard({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('oximetry');
  const durationProps = useTextController({ control, name: 'plannedDurationS' });

  return (
    <Card gap="compact">
      <TextField
        {...durationProps}
        label={t('setup.duration')}
        hint={t('setup.durationHint', DURATION_RANGE_S)}
        suffix={t('setup.durationUnit')}
        inputMode="numeric"
      />
      <SegmentedControl
        label={t('setup.durationPresets')}
        options={PRESET_DURATIONS_S.map((durationS) => ({
          value: String(durationS),
          label: formatDuration(durationS),
        }))}
        value={durationProps.value}
        onChange={durationProps.onChangeText}
      />
    </Card>
  );
}

function SitToStandCard(): ReactElement {
  const { t } = useTranslation('oximetry');

  return (
    <Card gap="small">
      <Typography variant="bodyStrong">{t('setup.sitToStandTitle')}</Typography>
      <Typography variant="secondary">{t('setup.sitToStandInstructions')}</Typography>
      <SayLine phrase="sitToStand.briefing" />
      <Banner tone="warning" message={t('setup.sitToStandCaution')} />
    </Card>
  );
}

export function ProtocolFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('oximetry');
  const { field } = useController({ control, name: 'protocol' });

  return (
    <>
      <ChoiceTileGroup
        label={t('setup.protocol')}
        options={[
          { value: 'spot_check', label: t('setup.protocols.spot_check'), icon: 'timer' },
          { value: 'sit_to_stand', label: t('setup.protocols.sit_to_stand'), icon: 'chair-alt' },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'spot_check' ? <DurationCard control={control} /> : <SitToStandCard />}
    </>
  );
}
