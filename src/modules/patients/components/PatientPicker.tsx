import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { PatientCard } from '@/src/modules/patients/components/PatientCard';
import { PatientList } from '@/src/modules/patients/components/PatientList';
import { usePatientSearch } from '@/src/modules/patients/use-patient-search';
import type { Patient } from '@/src/records/patient';
import type { PatientSelector, RootNavigation } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Button } from '@/src/shared/ui/Button';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { SearchField } from '@/src/shared/ui/SearchField';

type SelectionProps = { onSelect: (patient: Patient) => void };
type PickerContentProps = SelectionProps & {
  onCancel: () => void;
  /** The screen that receives a patient who is added here. By default, that patient opens. */
  selectFor?: PatientSelector;
};

function PickerRow({
  patientId,
  onSelect,
}: SelectionProps & { patientId: string }): ReactElement | null {
  const patient = useRecord('patient', patientId);
  return patient && <PatientCard patient={patient} onPress={() => onSelect(patient)} />;
}

function PickerContent({ onSelect, onCancel, selectFor }: PickerContentProps): ReactElement {
  const { t } = useTranslation('patients');
  const navigation = useNavigation<RootNavigation>();
  const { text, query, changeText } = usePatientSearch();

  function openPatientForm(): void {
    onCancel();
    navigation.navigate('PatientForm', { selectFor });
  }

  return (
    <ScreenLayout
      title={t('picker.title')}
      header="close"
      onBack={onCancel}
      isScrollable={false}
      action={<Button variant="link" label={t('picker.add')} onPress={openPatientForm} />}
    >
      <SearchField label={t('list.search')} value={text} onChangeText={changeText} />
      <PatientList
        filter={{ query, studyCode: null }}
        onAdd={openPatientForm}
        renderRow={(patientId) => <PickerRow patientId={patientId} onSelect={onSelect} />}
      />
    </ScreenLayout>
  );
}

/** A searchable list of all patients. The caller hides it in onSelect and onCancel. */
export function PatientPicker({
  isVisible,
  ...contentProps
}: PickerContentProps & { isVisible: boolean }): ReactElement | null {
  const { t } = useTranslation('patients');
  if (!isVisible) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('picker.title')}
      onRequestClose={contentProps.onCancel}
    >
      {/* The modal covers the tab bar, so its layout must apply the bottom inset itself. */}
      <BottomTabBarHeightContext value={undefined}>
        <PickerContent {...contentProps} />
      </BottomTabBarHeightContext>
    </Modal>
  );
}
