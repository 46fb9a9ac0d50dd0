import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';

export default function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation('app');
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('states.crashTitle')}
      message={t('states.crashMessage')}
    >
      <Button label={t('states.reload')} onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}
