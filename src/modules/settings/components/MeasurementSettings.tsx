import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preference } from '@/src/lib/database/preferences';
import { REF_SETS } from '@/src/records/session';
import { FLOW_UNITS, VOLUME_UNITS } from '@/src/shared/format/units';
import { refSetPreference, unitsPreference } from '@/src/shared/store/clinic-preferences';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { usePreference } from '@/src/shared/store/use-preference';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { Field } from '@/src/shared/ui/Field';
import { Section } from '@/src/shared/ui/Section';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { Typography } from '@/src/shared/ui/Typography';

const UNIT_CHOICES = [
  { quantity: 'volume', choices: VOLUME_UNITS },
  { quantity: 'flow', choices: FLOW_UNITS },
  { quantity: 'peakFlow', choices: FLOW_UNITS },
] as const;

export function MeasurementSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const store = useStore();
  const { runWrite, writeError } = useLocalWrite();
  const refSet = usePreference(refSetPreference);
  const units = usePreference(unitsPreference);

  function savePreference<Value>(preference: Preference<Value>, value: Value): void {
    runWrite(() => store.runTransaction((writer) => writer.savePreference(preference, value)));
  }

  return (
    <>
      <Section title={t('reference.title')} variant="overline">
        <Card>
          <SegmentedControl
            label={t('reference.label')}
            options={REF_SETS.map((value) => ({ value, label: t(`reference.sets.${value}`) }))}
            value={refSet}
            onChange={(value) => savePreference(refSetPreference, value)}
          />
          <Typography variant="secondary">
            {t(`reference.descriptions.${refSet}`)} {t('reference.scope')}
          </Typography>
        </Card>
      </Section>
      {writeError && <Banner tone="danger" message={writeError} />}
      <Section title={t('units.title')} variant="overline">
        <Card gap="compact">
          {UNIT_CHOICES.map(({ quantity, choices }) => (
            <Field key={quantity} label={t(`units.${quantity}`)}>
              <SegmentedControl
                label={t(`units.${quantity}`)}
                options={choices.map((value) => ({ value, label: value }))}
                value={units[quantity]}
                onChange={(value) =>
                  savePreference(unitsPreference, { ...units, [quantity]: value })
                }
              />
            </Field>
          ))}
        </Card>
      </Section>
    </>
  );
}
