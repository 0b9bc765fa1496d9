import { httpsCallable } from 'firebase/functions';
import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { ReportFiles } from '@/src/lib/report-files/report-files';
import { createPdfCache, type PdfCache } from '@/src/modules/reports/pdf-cache';
import { startReportDispatcher } from '@/src/modules/reports/report-dispatcher';
import { useServices } from '@/src/shared/services/services';
import { useRequiredContext } from '@/src/shared/services/use-required-context';
import { useStore } from '@/src/shared/store/store-context';

const PdfCacheContext = createContext<PdfCache | null>(null);

export function usePdfCache(): PdfCache {
  return useRequiredContext(PdfCacheContext, 'PdfCacheContext');
}

/** Runs the report dispatcher and the PDF cleanup while an account is signed in. */
export function ReportsProvider({
  files,
  children,
}: PropsWithChildren<{ files: ReportFiles }>): ReactElement {
  const store = useStore();
  const { network, firebase } = useServices();
  const pdfCache = useMemo(() => createPdfCache(store, files), [store, files]);

  useEffect(() => pdfCache.startCleanup(), [pdfCache]);
  useEffect(() => {
    const sendReport = httpsCallable(firebase.functions, 'sendReport');
    return startReportDispatcher({ store, network, sendReport });
  }, [store, network, firebase]);

  return <PdfCacheContext value={pdfCache}>{children}</PdfCacheContext>;
}
