import { RootStack } from '@/app/root-stack';
import { EmailReportScreen } from '@/src/modules/reports/screens/EmailReportScreen';
import { ReportHeaderScreen } from '@/src/modules/reports/screens/ReportHeaderScreen';
import { SupportScreen } from '@/src/modules/support/screens/SupportScreen';

export const reportRoutes = (
  <>
    <RootStack.Screen name="EmailReport" component={EmailReportScreen} />
    <RootStack.Screen name="ReportHeader" component={ReportHeaderScreen} />
    <RootStack.Screen name="Support" component={SupportScreen} />
  </>
);
