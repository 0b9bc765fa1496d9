import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';
import { OpenBdTestList } from '@/src/modules/bronchodilator/components/OpenBdTestList';
import { DeviceStatusRow } from '@/src/modules/devices/components/DeviceStatusRow';
import { PatientPicker } from '@/src/modules/patients/components/PatientPicker';
import { insertSession } from '@/src/modules/sessions/sessions-repository';
import { SelectedPatientCard } from '@/src/modules/test-setup/components/SelectedPatientCard';
import { UnfinishedSessionList } from '@/src/modules/test-setup/components/UnfinishedSessionList';
import type { Patient } from '@/src/records/patient';
import { LOCATIONS, type TestLocation } from '@/src/records/session';
import type { RootScreenProps, TabParamList } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { usePreference } from '@/src/shared/store/use-preference';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { ChoiceTileGroup } from '@/src/shared/ui/ChoiceTileGroup';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Section } from '@/src/shared/ui/Section';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';

const TEST_TYPES = [
  { value: 'forced', icon: 'air' },
  { value: 'bd_pre', icon: 'compare-arrows' },
  { value: 'slow', icon: 'waves' },
  { value: 'peak', icon: 'speed' },
  { value: 'oximetry', icon: 'monitor-heart' },
] as const;

const locationPreference: Preference<TestLocation> = {
  key: 'testLocation',
  schema: z.enum(LOCATIONS),
  defaultValue: 'office',
};

type TestType = (typeof TEST_TYPES)[number]['value'];
type TestSetupScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, 'TestTab'>,
  RootScreenProps<'Tabs'>
>;

export function TestSetupScreen({ navigation, route }: TestSetupScreenProps): ReactElement {
  const { t } = useTranslation(['testSetup', 'common']);
  const store = useStore();
  const { commitWrite, writeError } = useLocalWrite();
  const patient = useRecord('patient', route.params?.patientId);
  const location = usePreference(locationPreference);
  const [testType, setTestType] = useState<TestType>('forced');
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectPatient({ id }: Pick<Patient, 'id'>): void {
    navigation.setParams({ patientId: id });
    setIsPickerVisible(false);
  }

  function saveLocation(value: TestLocation): void {
    commitWrite((writer) => writer.savePreference(locationPreference, value));
  }

  function openTest(): void {
    if (!patient) return setIsPickerVisible(true);
    const newTest = { patientId: patient.id, location };
    if (testType === 'oximetry') return navigation.navigate('OximetrySetup', newTest);
    if (testType === 'forced' || testType === 'bd_pre') {
      return navigation.navigate('PreTestCheck', { ...newTest, sessionType: testType });
    }
    commitWrite(
      (writer) => insertSession(writer, { ...newTest, id: store.createId(), type: testType }),
      (session) => navigation.navigate('SpirometryTest', { sessionId: session.id }),
    );
  }

  return (
    <ScreenLayout
      header="large"
      title={t('setup.title')}
      footerVariant="plain"
      footer={
        <>
          {writeError ? <Banner tone="danger" message={writeError} /> : null}
          <Button label={t('common:continue')} onPress={openTest} />
        </>
      }
    >
      <OpenBdTestList />
      <UnfinishedSessionList />
      <Section variant="overline" title={t('setup.newTest')}>
        <SelectedPatientCard patient={patient} onChoose={() => setIsPickerVisible(true)} />
      </Section>
      <ChoiceTileGroup
        label={t('setup.testType')}
        options={TEST_TYPES.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`setup.types.${value}`),
        }))}
        value={testType}
        onChange={setTestType}
      />
      <SegmentedControl
        label={t('setup.location')}
        options={LOCATIONS.map((value) => ({ value, label: t(`setup.locations.${value}`) }))}
        value={location}
        onChange={saveLocation}
      />
      <DeviceStatusRow kind={testType === 'oximetry' ? 'oximeter' : 'spirometer'} />
      <PatientPicker
        isVisible={isPickerVisible}
        onSelect={selectPatient}
        onCancel={() => setIsPickerVisible(false)}
      />
    </ScreenLayout>
  );
}
