import { useNavigation } from '@react-navigation/native';

import type { DetailsChange } from '@/src/clinical/session/correction-offers';
import { listPatientOffers } from '@/src/modules/sessions/offers-repository';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';

/**
 * Every screen that edits a patient's details calls the returned function after it has navigated. If
 * finished tests have the old values, their list opens above the destination.
 */
export function useCorrectionOffer(): (patientId: string, change: DetailsChange) => void {
  const navigation = useNavigation<RootNavigation>();
  const { database } = useStore();
  return (patientId, change) => {
    if (listPatientOffers(database, patientId, change, new Date()).length === 0) return;
    navigation.navigate('CorrectEarlierSessions', { patientId, change });
  };
}
