import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

interface QueryFallbackProps {
  queries: UseQueryResult[];
}

/** Explains why data is missing: an error, no offline copy, still loading, or deleted. */
export default function QueryFallback({
  queries,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation('app');
  const isOnline = useIsOnline();
  const isWaiting = queries.some(query => query.fetchStatus !== 'idle');
  const failedQueries = queries.filter(query => query.isError);

  if (failedQueries.length > 0) {
    return (
      <ErrorState
        error={failedQueries[0].error}
        onRetry={() => failedQueries.forEach(query => void query.refetch())}
      />
    );
  }
  if (isWaiting && !isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('states.notCachedTitle')}
        message={t('states.notCachedMessage')}
      />
    );
  }
  if (isWaiting) {
    return <LoadingState />;
  }
  return <ErrorState error="not-found" />;
}
