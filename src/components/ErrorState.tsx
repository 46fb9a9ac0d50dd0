import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import Button from './Button';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  /** A thrown value or an ErrorCode. */
  error: unknown;
  onRetry?: () => void;
}

export default function ErrorState({
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['app', 'common']);
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
    >
      {onRetry && (
        <Button
          label={t('common:actions.retry')}
          variant="secondary"
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
