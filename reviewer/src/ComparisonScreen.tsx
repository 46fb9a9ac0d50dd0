import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import type { ReviewVersion } from '../../core/records/review';
import { Button } from './components/Button';
import { Spinner } from './components/Spinner';
import { StatusPage } from './components/StatusPage';
import { updateViewAndFocus } from './review/updateViewAndFocus';

const COMPARISON_VIEWS = {
  compare: lazy(() => import('./compare/CompareView')),
  'fix-check': lazy(() => import('./compare/FixCheckView')),
};

interface ComparisonScreenProps {
  viewName: keyof typeof COMPARISON_VIEWS;
  version: ReviewVersion;
}

export function ComparisonScreen({
  viewName,
  version,
}: ComparisonScreenProps): ReactNode {
  const { t } = useTranslation();
  const ComparisonView = COMPARISON_VIEWS[viewName];

  function closeView(): void {
    updateViewAndFocus({ comparison: null }, viewName);
  }

  return (
    <ErrorBoundary
      fallback={
        <StatusPage state="failed">
          <Button onClick={closeView}>{t('actions.back')}</Button>
        </StatusPage>
      }
    >
      <main className="comparison">
        <Suspense
          fallback={
            <div className="empty-state">
              <Spinner label={t('loading')} />
            </div>
          }
        >
          <ComparisonView version={version} onClose={closeView} />
        </Suspense>
      </main>
    </ErrorBoundary>
  );
}
