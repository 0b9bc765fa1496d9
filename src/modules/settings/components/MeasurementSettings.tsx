import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { REF_SETS, type RefSet } from '@/src/records/session';
import { FLOW_UNITS, VOLUME_UNITS, type Units } from '@/src/shared/format/units';
import { unitsPreference } from '@/src/shared/store/clinic-preferences';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { usePreference } from '@/src/shared/store/use-preference';
import { spacing } from '@/src/shared/theme/tokens';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { Row } from '@/src/shared/ui/Row';
import { Section } from '@/src/shared/ui/Section';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const UNIT_CHOICES = [
  { quantity: 'volume', choices: VOLUME_UNITS },
  { quantity: 'flow', choices: FLOW_UNITS },
  { quantity: 'peakFlow', choices: FLOW_UNITS },
] as const;

export function MeasurementSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { commitWrite, writeError } = useLocalWrite();
  const { ownerId } = useStore();
  const refSet = useRecord('clinician', ownerId)?.refSet;
  const units = usePreference(unitsPreference);

  function saveRefSet(value: RefSet): void {
    commitWrite((writer) => writer.updateRecord('clinician', ownerId, { refSet: value }));
  }

  function saveUnits(value: Units): void {
    commitWrite((writer) => writer.savePreference(unitsPreference, value));
  }

  return (
    <>
      <Section title={t('reference.title')} variant="overline">
        <Card>
          {refSet === undefined ? (
            <Typography variant="secondary">{t('reference.profileMissing')}</Typography>
          ) : (
            <>
              <SegmentedControl
                label={t('reference.label')}
                options={REF_SETS.map((value) => ({ value, label: t(`reference.sets.${value}`) }))}
                value={refSet}
                onChange={saveRefSet}
              />
              <Typography variant="secondary">
                {t(`reference.descriptions.${refSet}`)} {t('reference.scope')}
              </Typography>
            </>
          )}
        </Card>
      </Section>
      {writeError && <Banner tone="danger" message={writeError} />}
      <Section title={t('units.title')} variant="overline">
        <DividedCard>
          {UNIT_CHOICES.map(({ quantity, choices }) => (
            <Row key={quantity} style={styles.unitRow}>
              <Stack flex={1}>
                <Typography variant="bodyStrong">{t(`units.${quantity}`)}</Typography>
              </Stack>
              <Stack flex={1}>
                <SegmentedControl
                  label={t(`units.${quantity}`)}
                  options={choices.map((value) => ({ value, label: value }))}
                  value={units[quantity]}
                  onChange={(value) => saveUnits({ ...units, [quantity]: value })}
                />
              </Stack>
            </Row>
          ))}
        </DividedCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ unitRow: { paddingVertical: spacing.small } });
