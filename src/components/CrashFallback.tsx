import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { RECORD_CACHE_STORAGE_KEY } from '../cache/persistence';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { logError } from '../utils/logError';
import Button from './Button';
import EmptyState from './EmptyState';

export default function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation('app');
  const { keyValueStorage } = useServices();
  const isOnline = useIsOnline();

  // A stored record that caused the error would cause it again at every launch.
  async function reloadApp(): Promise<void> {
    if (isOnline) {
      await keyValueStorage
        .removeItem(RECORD_CACHE_STORAGE_KEY)
        .catch(logError);
    }
    resetErrorBoundary();
  }

  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('states.crashTitle')}
      message={t('states.crashMessage')}
    >
      <Button label={t('states.reload')} onPress={() => void reloadApp()} />
    </EmptyState>
  );
}
