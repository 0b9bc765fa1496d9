import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from '@/app/TabNavigator';
import { DeleteAccountScreen } from '@/src/modules/account-deletion/screens/DeleteAccountScreen';
import { BronchodilatorTestScreen } from '@/src/modules/bronchodilator/screens/BronchodilatorTestScreen';
import { GiveBronchodilatorScreen } from '@/src/modules/bronchodilator/screens/GiveBronchodilatorScreen';
import { CalibrationCheckScreen } from '@/src/modules/calibration/screens/CalibrationCheckScreen';
import { CalibrationLogScreen } from '@/src/modules/calibration/screens/CalibrationLogScreen';
import { ChatThreadScreen } from '@/src/modules/chat/screens/ChatThreadScreen';
import { DevicePairingScreen } from '@/src/modules/devices/screens/DevicePairingScreen';
import { OximetryLiveScreen } from '@/src/modules/oximetry/screens/OximetryLiveScreen';
import { OximetryResultScreen } from '@/src/modules/oximetry/screens/OximetryResultScreen';
import { OximetrySetupScreen } from '@/src/modules/oximetry/screens/OximetrySetupScreen';
import { PatientFormScreen } from '@/src/modules/patients/screens/PatientFormScreen';
import { ReminderFormScreen } from '@/src/modules/reminders/screens/ReminderFormScreen';
import { EmailReportScreen } from '@/src/modules/reports/screens/EmailReportScreen';
import { ReportHeaderScreen } from '@/src/modules/reports/screens/ReportHeaderScreen';
import { CorrectDetailsScreen } from '@/src/modules/results/screens/CorrectDetailsScreen';
import { CorrectEarlierSessionsScreen } from '@/src/modules/results/screens/CorrectEarlierSessionsScreen';
import { SpirometryResultScreen } from '@/src/modules/results/screens/SpirometryResultScreen';
import { InstructionsScreen } from '@/src/modules/settings/screens/InstructionsScreen';
import { SpirometryTestScreen } from '@/src/modules/spirometry/screens/SpirometryTestScreen';
import { TrialReviewScreen } from '@/src/modules/spirometry/screens/TrialReviewScreen';
import { SupportScreen } from '@/src/modules/support/screens/SupportScreen';
import { SymptomFormScreen } from '@/src/modules/symptoms/screens/SymptomFormScreen';
import { SyncProblemsScreen } from '@/src/modules/sync-problems/screens/SyncProblemsScreen';
import { PreTestCheckScreen } from '@/src/modules/test-setup/screens/PreTestCheckScreen';
import type { RootStackParamList } from '@/src/shared/navigation/routes';

const RootStack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="PatientForm" component={PatientFormScreen} />
      <RootStack.Screen name="SymptomForm" component={SymptomFormScreen} />
      <RootStack.Screen name="ChatThread" component={ChatThreadScreen} />
      <RootStack.Screen name="ReminderForm" component={ReminderFormScreen} />

      <RootStack.Screen name="DevicePairing" component={DevicePairingScreen} />
      <RootStack.Screen name="CalibrationCheck" component={CalibrationCheckScreen} />
      <RootStack.Screen name="CalibrationLog" component={CalibrationLogScreen} />
      <RootStack.Screen name="PreTestCheck" component={PreTestCheckScreen} />
      <RootStack.Screen name="SpirometryTest" component={SpirometryTestScreen} />
      <RootStack.Screen name="GiveBronchodilator" component={GiveBronchodilatorScreen} />
      <RootStack.Screen name="BronchodilatorTest" component={BronchodilatorTestScreen} />
      <RootStack.Screen name="OximetrySetup" component={OximetrySetupScreen} />
      <RootStack.Screen name="OximetryLive" component={OximetryLiveScreen} />

      <RootStack.Screen name="TrialReview" component={TrialReviewScreen} />
      <RootStack.Screen name="SpirometryResult" component={SpirometryResultScreen} />
      <RootStack.Screen name="OximetryResult" component={OximetryResultScreen} />
      <RootStack.Screen name="CorrectDetails" component={CorrectDetailsScreen} />
      <RootStack.Screen name="CorrectEarlierSessions" component={CorrectEarlierSessionsScreen} />
      <RootStack.Screen name="EmailReport" component={EmailReportScreen} />

      <RootStack.Screen name="ReportHeader" component={ReportHeaderScreen} />
      <RootStack.Screen name="Instructions" component={InstructionsScreen} />
      <RootStack.Screen name="Support" component={SupportScreen} />
      <RootStack.Screen name="SyncProblems" component={SyncProblemsScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </RootStack.Navigator>
  );
}
