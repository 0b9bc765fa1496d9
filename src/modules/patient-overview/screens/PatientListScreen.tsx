import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientOverviewRow } from '@/src/modules/patient-overview/components/PatientOverviewRow';
import type { OverviewScreenProps } from '@/src/modules/patient-overview/overview-routes';
import { PatientList } from '@/src/modules/patients/components/PatientList';
import { listStudyCodes } from '@/src/modules/patients/patients-repository';
import { usePatientSearch } from '@/src/modules/patients/use-patient-search';
import { SyncBanner } from '@/src/modules/sync/components/SyncBanner';
import { SyncStatus } from '@/src/modules/sync/components/SyncStatus';
import { getRefSet } from '@/src/shared/store/account-settings';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Button } from '@/src/shared/ui/Button';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { Row } from '@/src/shared/ui/Row';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { SearchField } from '@/src/shared/ui/SearchField';
import { Stack } from '@/src/shared/ui/Stack';
import { useNow } from '@/src/shared/ui/use-now';

export function PatientListScreen({
  navigation,
}: OverviewScreenProps<'PatientList'>): ReactElement {
  const { t } = useTranslation('patients');
  const now = useNow();
  const refSet = useLocalQuery(getRefSet);
  const { text, query, changeText } = usePatientSearch();
  const studyCodes = useLocalQuery(listStudyCodes);
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  // selectedCode is ignored once studyCodes no longer contains it.
  const studyCode = studyCodes.find((code) => code === selectedCode) ?? null;
  const studyOptions = [
    { value: null, label: t('list.allStudies') },
    ...studyCodes.map((code) => ({ value: code, label: code })),
  ];

  function openPatientForm(): void {
    navigation.navigate('PatientForm');
  }

  return (
    <ScreenLayout
      header="large"
      title={t('list.title')}
      action={<Button label={t('list.add')} icon="add" onPress={openPatientForm} />}
      isScrollable={false}
    >
      <Stack gap="tiny">
        <SearchField label={t('list.search')} value={text} onChangeText={changeText} />
        <Row>
          <Stack flex={1}>
            {studyCodes.length > 0 && (
              <ChipGroup<string | null>
                isScrollable
                label={t('list.studyFilter')}
                options={studyOptions}
                value={studyCode}
                onChange={setSelectedCode}
              />
            )}
          </Stack>
          <SyncStatus />
        </Row>
      </Stack>
      {/* During a search the keyboard leaves too little room for both the banner and the matches. */}
      {text === '' && <SyncBanner />}
      <PatientList
        filter={{ query, studyCode }}
        onAdd={openPatientForm}
        renderRow={(patientId) => (
          <PatientOverviewRow
            patientId={patientId}
            refSet={refSet}
            now={now}
            onPress={() => navigation.navigate('PatientDetail', { patientId })}
          />
        )}
      />
    </ScreenLayout>
  );
}
