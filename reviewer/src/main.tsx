import './styles/base.css';
import './styles/controls.css';
import './styles/dialog.css';
import './styles/layout.css';
import './styles/staticPages.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { ROOT_ELEMENT_ID } from '../../core/records/reviewBootstrap';
import { queryClient } from './api/queryClient';
import { App } from './App';
import { trackVisualViewport } from './browser/trackVisualViewport';
import { StatusPage } from './components/StatusPage';
import { i18n, restoreLanguage } from './language/i18n';
import { followLatestVersion } from './review/followLatestVersion';

trackVisualViewport();
followLatestVersion();

void restoreLanguage().finally(() => {
  createRoot(document.getElementById(ROOT_ELEMENT_ID)!).render(
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary fallback={<StatusPage state="failed" />}>
          <App />
        </ErrorBoundary>
      </QueryClientProvider>
    </I18nextProvider>,
  );
});
