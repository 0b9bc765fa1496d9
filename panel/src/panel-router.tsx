import { createBrowserRouter, Navigate, type DataRouter } from 'react-router';

import { DeleteAccountPage } from '@/panel/src/account/DeleteAccountPage';
import { DeletionRequestedPage } from '@/panel/src/account/DeletionRequestedPage';
import { AuthGate } from '@/panel/src/auth/AuthGate';
import { ExportPage } from '@/panel/src/export/ExportPage';
import { NotFoundPage } from '@/panel/src/layout/NotFoundPage';
import { RecoveryPage } from '@/panel/src/layout/RecoveryPage';
import { AddPatientPage } from '@/panel/src/patients/AddPatientPage';
import { EditPatientPage } from '@/panel/src/patients/EditPatientPage';
import { PatientPage } from '@/panel/src/patients/PatientPage';
import { PatientsPage } from '@/panel/src/patients/PatientsPage';
import { RecentSessionsPage } from '@/panel/src/sessions/RecentSessionsPage';
import { SessionPage } from '@/panel/src/sessions/SessionPage';
import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';

/** Paths contain record ids only, so the browser's history contains no patient name. */
const PAGE_ROUTES = [
  { index: true, element: <Navigate to="/patients" replace /> },
  { path: 'patients', Component: PatientsPage },
  { path: 'patients/new', Component: AddPatientPage },
  { path: 'patients/:patientId', Component: PatientPage },
  { path: 'patients/:patientId/edit', Component: EditPatientPage },
  { path: 'sessions', Component: RecentSessionsPage },
  { path: 'sessions/:sessionId', Component: SessionPage },
  { path: 'export', Component: ExportPage },
  { path: 'delete-account', Component: DeleteAccountPage },
  { path: '*', element: <NotFoundPage subject="page" /> },
];

export function createPanelRouter(firebase: FirebaseConnection): DataRouter {
  return createBrowserRouter([
    { path: 'delete-account/requested', Component: DeletionRequestedPage },
    {
      element: <AuthGate firebase={firebase} />,
      ErrorBoundary: RecoveryPage,
      // The inner boundary keeps the navigation and Sign out available when a page throws.
      children: [{ ErrorBoundary: RecoveryPage, children: PAGE_ROUTES }],
    },
  ]);
}
