import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingReportDataError } from '@/src/modules/reports/report-snapshot';
import { usePdfCache } from '@/src/modules/reports/ReportsProvider';
import { storeReportPdf } from '@/src/modules/reports/store-report-pdf';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Columns } from '@/src/shared/ui/Columns';
import { Stack } from '@/src/shared/ui/Stack';

const EXPORT_MUTATION_KEY = ['exportPdf'];

type ReportActionsProps = {
  sessionId: string;
  /** Runs before the report's data is read, so that a screen can save a pending edit. */
  onBeforeAction?: () => void;
};

/** The footer of a result screen. Either session of a bronchodilator test gives the combined report. */
export function ReportActions({ sessionId, onBeforeAction }: ReportActionsProps): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();
  const { reportFiles } = useServices();
  const { database } = useStore();
  const pdfCache = usePdfCache();
  const { mutate, isPending, error } = useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    async mutationFn() {
      const { fileName } = await storeReportPdf(database, pdfCache, sessionId);
      await reportFiles.sharePdf(fileName);
    },
  });

  function exportPdf(): void {
    // A second tap can arrive before isPending has rendered.
    if (queryClient.isMutating({ mutationKey: EXPORT_MUTATION_KEY })) return;
    onBeforeAction?.();
    mutate();
  }

  function openEmailForm(): void {
    onBeforeAction?.();
    navigation.navigate('EmailReport', { sessionId });
  }

  return (
    <Stack gap="small">
      {error && (
        <Banner
          tone="danger"
          message={t(error instanceof MissingReportDataError ? 'notDownloaded' : 'exportFailed')}
        />
      )}
      <Columns>
        <Button label={t('exportPdf')} variant="secondary" isBusy={isPending} onPress={exportPdf} />
        <Button label={t('emailReport')} onPress={openEmailForm} />
      </Columns>
    </Stack>
  );
}
