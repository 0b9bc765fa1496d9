import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DetailsChange } from '@/src/clinical/session/correction-offers';
import type { OximetryContext } from '@/src/records/oximetry';
import type { TestLocation } from '@/src/records/session';

type PatientParams = { patientId: string };
type SessionParams = { sessionId: string };
type NewTestParams = { patientId: string; location: TestLocation };

export type PatientsStackParamList = {
  PatientList: undefined;
  PatientDetail: PatientParams;
};

export type TabParamList = {
  PatientsTab: NavigatorScreenParams<PatientsStackParamList> | undefined;
  TestTab: PatientParams | undefined;
  ChatTab: undefined;
  SettingsTab: undefined;
};

/** A new object each time: React Navigation ignores nested params that it has already consumed. */
export function createPatientListParams(): NavigatorScreenParams<TabParamList> {
  return { screen: 'PatientsTab', params: { screen: 'PatientList', pop: true } };
}

/** The screen whose picker receives a new patient. */
export type PatientSelector = 'newTest' | SessionParams;

/** Every route but Tabs covers the tab bar. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PatientForm: { patientId?: string; selectFor?: PatientSelector } | undefined;
  SymptomForm: PatientParams & { symptomId?: string };
  DevicePairing: { kind: 'spirometer' | 'oximeter' } | undefined;
  CalibrationCheck: undefined;
  CalibrationLog: { deviceSerial: string };
  PreTestCheck: NewTestParams & { sessionType: 'forced' | 'bd_pre' };
  /** Records the trials of a forced, bronchodilator, slow or peak flow session. */
  SpirometryTest: SessionParams;
  TrialReview: SessionParams;
  SpirometryResult: SessionParams;
  CorrectDetails: SessionParams & { patientId?: string };
  CorrectEarlierSessions: PatientParams & { change: DetailsChange };
  /** The dose, the wait or the comparison, whichever the test has reached. */
  BronchodilatorTest: { bdTestId: string };
  GiveBronchodilator: SessionParams;
  OximetrySetup: NewTestParams;
  OximetryLive: NewTestParams & { context: OximetryContext };
  OximetryResult: SessionParams;
  EmailReport: SessionParams & { replacedReportId?: string };
  ReportHeader: undefined;
  ChatThread: PatientParams;
  ReminderForm: PatientParams & { reminderId?: string };
  SyncProblems: undefined;
  DeleteAccount: undefined;
  Support: undefined;
  Instructions: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
