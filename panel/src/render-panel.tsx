import '@fontsource-variable/inter/index.css';
import '@/panel/src/styles/base.css';
import '@/panel/src/styles/controls.css';
import '@/panel/src/styles/layout.css';
import '@/panel/src/styles/records.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';

import { clearPageStates } from '@/panel/src/data/page-state';
import { createPanelRouter } from '@/panel/src/panel-router';
import { applyThemeVariables } from '@/panel/src/styles/theme-variables';
import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';
import { i18n } from '@/src/shared/i18n/i18n';
import { createQueryClient } from '@/src/shared/store/query-client';

export function renderPanel(firebase: FirebaseConnection): void {
  applyThemeVariables(document.documentElement);
  onAuthStateChanged(firebase.auth, (user) => {
    if (user === null) clearPageStates();
  });
  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={createQueryClient()}>
          <RouterProvider router={createPanelRouter(firebase)} />
        </QueryClientProvider>
      </I18nextProvider>
    </StrictMode>,
  );
}
