import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { MissingReportDataError } from '@/src/modules/reports/report-snapshot';
import { usePdfCache } from '@/src/modules/reports/ReportsProvider';
import { storeReportPdf } from '@/src/modules/reports/store-report-pdf';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Columns } from '@/src/shared/ui/Columns';

const t = getTranslator('reports');

type ReportActionsProps = {
  sessionId: string;
  /** Saves a pending edit before the report's data is read. Returning false cancels the action. */
  onBeforeAction: () => boolean | undefined;
};

/** The footer of a result screen. Either session of a bronchodilator test gives the combined report. */
export function ReportActions({ sessionId, onBeforeAction }: ReportActionsProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { reportFiles } = useServices();
  const { database } = useStore();
  const pdfCache = usePdfCache();
  const [hasUnsavedEdits, setHasUnsavedEdits] = useState(false);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { fileName } = await storeReportPdf(database, pdfCache, sessionId);
      await reportFiles.sharePdf(fileName);
    },
  });

  function runAfterSave(action: () => void): void {
    const isSaved = onBeforeAction() !== false;
    setHasUnsavedEdits(!isSaved);
    if (isSaved) action();
  }

  return (
    <>
      {hasUnsavedEdits && <Banner tone="danger" message={t('unsavedComment')} />}
      {error && (
        <Banner
          tone="danger"
          message={t(error instanceof MissingReportDataError ? 'notDownloaded' : 'exportFailed')}
        />
      )}
      <Columns>
        <Button
          label={t('exportPdf')}
          variant="secondary"
          isBusy={isPending}
          onPress={() => runAfterSave(mutate)}
        />
        <Button
          label={t('emailReport')}
          onPress={() => runAfterSave(() => navigation.navigate('EmailReport', { sessionId }))}
        />
      </Columns>
    </>
  );
}
