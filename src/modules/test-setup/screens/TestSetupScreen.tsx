import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Database } from '@/src/lib/database/database-driver';
import type { Preference } from '@/src/lib/database/preferences';
import { OpenBdTestList } from '@/src/modules/bronchodilator/components/OpenBdTestList';
import { DeviceStatusRow } from '@/src/modules/devices/components/DeviceStatusRow';
import { PatientPicker } from '@/src/modules/patients/components/PatientPicker';
import { isOwnOpenBdTest } from '@/src/modules/sessions/own-bd-tests';
import { findBdTestInProgress } from '@/src/modules/sessions/patient-tests-repository';
import { insertSession } from '@/src/modules/sessions/sessions-repository';
import { SelectedPatientCard } from '@/src/modules/test-setup/components/SelectedPatientCard';
import { UnfinishedSessionList } from '@/src/modules/test-setup/components/UnfinishedSessionList';
import type { BdTest } from '@/src/records/bd-test';
import type { Patient } from '@/src/records/patient';
import { LOCATIONS, type TestLocation } from '@/src/records/session';
import type { RootScreenProps, TabParamList } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { usePreference } from '@/src/shared/store/use-preference';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { ChoiceTileGroup } from '@/src/shared/ui/ChoiceTileGroup';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Section } from '@/src/shared/ui/Section';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { useNow } from '@/src/shared/ui/use-now';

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

/**
 * The open test that Continue leads to in place of a new one. Another phone's test does not block a
 * forced test, because this phone cannot end it.
 */
function findResumedBdTest(
  database: Database,
  patientId: string | undefined,
  testType: TestType,
  now: Date,
): BdTest | null {
  const bdTest = patientId ? findBdTestInProgress(database, patientId, now) : null;
  if (bdTest === null || testType === 'bd_pre') return bdTest;
  return testType === 'forced' && isOwnOpenBdTest(database, bdTest.id) ? bdTest : null;
}

export function TestSetupScreen({ navigation, route }: TestSetupScreenProps): ReactElement {
  const { t } = useTranslation(['testSetup', 'common']);
  const store = useStore();
  const { commitWrite, writeError } = useLocalWrite();
  const patient = useRecord('patient', route.params?.patientId);
  const location = usePreference(locationPreference);
  const [testType, setTestType] = useState<TestType>('forced');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const resumedBdTest = useLocalQuery(findResumedBdTest, patient?.id, testType, useNow());

  function selectPatient({ id }: Pick<Patient, 'id'>): void {
    navigation.setParams({ patientId: id });
    setIsPickerVisible(false);
  }

  function saveLocation(value: TestLocation): void {
    commitWrite((writer) => writer.savePreference(locationPreference, value));
  }

  function openTest(): void {
    if (!patient) return setIsPickerVisible(true);
    if (resumedBdTest)
      return navigation.navigate('BronchodilatorTest', { bdTestId: resumedBdTest.id });
    const newTest = { patientId: patient.id, location };
    const startSession = (type: 'slow' | 'peak'): void =>
      commitWrite(
        (writer) => insertSession(writer, { ...newTest, id: store.createId(), type }),
        (session) => navigation.navigate('SpirometryTest', { sessionId: session.id }),
      );
    const openers: Record<TestType, () => void> = {
      forced: () => navigation.navigate('PreTestCheck', { ...newTest, sessionType: 'forced' }),
      bd_pre: () => navigation.navigate('PreTestCheck', { ...newTest, sessionType: 'bd_pre' }),
      slow: () => startSession('slow'),
      peak: () => startSession('peak'),
      oximetry: () => navigation.navigate('OximetrySetup', newTest),
    };
    openers[testType]();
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
        {resumedBdTest && <Banner message={t('setup.resumesBdTest')} />}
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
        selectFor="newTest"
        onSelect={selectPatient}
        onCancel={() => setIsPickerVisible(false)}
      />
    </ScreenLayout>
  );
}
