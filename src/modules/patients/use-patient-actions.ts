import { useNavigation } from '@react-navigation/native';

import { hasSessions } from '@/src/modules/patients/patients-repository';
import type { Patient } from '@/src/records/patient';
import {
  buildNewPatient,
  getPatientChanges,
  type PatientFields,
} from '@/src/shared/forms/patient-form';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';

/** These do not change in life, so an edit means that earlier sessions used a wrong value. */
const CONSTANT_DEMOGRAPHICS = ['sex', 'dob', 'ethnicity'] as const;

type PatientActions = {
  addPatient: (fields: PatientFields) => void;
  editPatient: (initialPatient: Patient, fields: PatientFields) => void;
  removePatient: (patientId: string) => void;
};

/** Each action writes, calls onWritten and leaves the form. A failed write throws. */
export function usePatientActions(onWritten: () => void): PatientActions {
  const store = useStore();
  const navigation = useNavigation<RootNavigation>();

  return {
    addPatient(fields) {
      const patient = buildNewPatient(
        { id: store.createId(), ownerId: store.ownerId },
        fields,
        new Date(),
      );
      store.runTransaction((writer) => writer.saveRecord('patient', patient));
      onWritten();
      navigation.popTo('Tabs', {
        screen: 'PatientsTab',
        params: { screen: 'PatientDetail', params: { patientId: patient.id }, initial: false },
      });
    },

    editPatient(initialPatient, fields) {
      const patientId = initialPatient.id;
      const changes = getPatientChanges(initialPatient, fields, new Date());
      store.runTransaction((writer) => writer.updateRecord('patient', patientId, changes));
      onWritten();
      const isCorrection = CONSTANT_DEMOGRAPHICS.some((name) => name in changes);
      if (isCorrection && hasSessions(store.database, patientId)) {
        navigation.replace('CorrectEarlierSessions', { patientId });
      } else {
        navigation.goBack();
      }
    },

    removePatient(patientId) {
      store.runTransaction((writer) => writer.deleteRecord('patient', patientId));
      onWritten();
      navigation.popTo('Tabs', {
        screen: 'PatientsTab',
        params: { screen: 'PatientList', pop: true },
      });
    },
  };
}
