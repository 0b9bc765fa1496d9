import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listSymptoms } from '@/src/modules/symptoms/symptoms-repository';
import { SYMPTOM_NAMES, type Symptom } from '@/src/records/symptom';
import { formatRelativeDate } from '@/src/shared/format/dates';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { usePagedQuery } from '@/src/shared/store/use-paged-query';
import type { Tone } from '@/src/shared/theme/tokens';
import { Badge } from '@/src/shared/ui/Badge';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Row } from '@/src/shared/ui/Row';
import { Section } from '@/src/shared/ui/Section';
import { Typography } from '@/src/shared/ui/Typography';
import { useNow } from '@/src/shared/ui/use-now';

/** Indexed by severity. */
const SEVERITY_TONES: Tone[] = ['neutral', 'primary', 'warning', 'danger'];

function SymptomCard({
  symptom,
  onPress,
}: {
  symptom: Symptom;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('symptoms');
  const now = useNow();
  return (
    <Card onPress={onPress}>
      <Typography variant="bodyStrong">{formatRelativeDate(symptom.date, now)}</Typography>
      <Row isWrapping gap="tiny">
        {SYMPTOM_NAMES.map((name) => (
          <Badge
            key={name}
            tone={SEVERITY_TONES[symptom[name]]}
            label={t('log.score', { name: t(`name.${name}`), severity: symptom[name] })}
          />
        ))}
      </Row>
      {symptom.note !== null && (
        <Typography variant="secondary" numberOfLines={3}>
          {symptom.note}
        </Typography>
      )}
    </Card>
  );
}

export function SymptomLog({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation<RootNavigation>();
  const {
    items: symptoms,
    hasNextPage,
    loadNextPage,
  } = usePagedQuery({ firstPageSize: 3, pageSize: 20 }, listSymptoms, patientId);

  function openForm(symptomId?: string): void {
    navigation.navigate('SymptomForm', { patientId, symptomId });
  }

  return (
    <Section
      title={t('log.title')}
      action={
        <Button
          variant="link"
          label={t('log.add')}
          aria-label={t('log.addLabel')}
          onPress={openForm}
        />
      }
    >
      {symptoms.length === 0 && (
        <Card>
          <Typography variant="secondary">{t('log.empty')}</Typography>
        </Card>
      )}
      {symptoms.map((symptom) => (
        <SymptomCard key={symptom.id} symptom={symptom} onPress={() => openForm(symptom.id)} />
      ))}
      {hasNextPage && <Button label={t('log.showMore')} variant="text" onPress={loadNextPage} />}
    </Section>
  );
}
