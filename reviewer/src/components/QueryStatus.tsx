import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorMessage, RequestError } from './ErrorMessage';
import { Spinner } from './Spinner';

/** The loading, offline or error state of a query that has no data. */
export function QueryStatus({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="empty-state">
      {query.isFetching && <Spinner label={t('loading')} />}
      {query.isPaused && <ErrorMessage code="offline" />}
      {query.isError && query.fetchStatus === 'idle' && (
        <>
          <RequestError error={query.error} />
          <Button onClick={() => void query.refetch()}>
            {t('actions.retry')}
          </Button>
        </>
      )}
    </div>
  );
}
