import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { startErrorLog } from '@/src/lib/error-log/stored-error-log';
import { i18n } from '@/src/shared/i18n/i18n';
import { ServicesContext, type Services } from '@/src/shared/services/services';
import { createQueryClient } from '@/src/shared/store/query-client';
import { colors } from '@/src/shared/theme/tokens';
import { DatePickerContext } from '@/src/shared/ui/date-picker-context';

export function ServiceProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  // A layout effect, so that the log has started before any child's effect can fail.
  useLayoutEffect(() => startErrorLog(services.secureStorage), [services]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ServicesContext value={services}>
              <DatePickerContext value={services.DatePicker}>{children}</DatePickerContext>
            </ServicesContext>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.canvas } });
