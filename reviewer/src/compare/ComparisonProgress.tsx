import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getComparisonProgress } from '../../../core/compare/comparisonQuery';
import type { VersionPair } from '../../../core/compare/versionPair';
import { Button } from '../components/Button';
import { ErrorMessage } from '../components/ErrorMessage';
import { Spinner } from '../components/Spinner';
import type { ComparisonQuery } from './useComparisons';

interface ComparisonProgressProps {
  query: ComparisonQuery;
  pair: VersionPair;
}

export function ComparisonProgress({
  query,
  pair,
}: ComparisonProgressProps): ReactNode {
  const { t } = useTranslation(['compare', 'common']);
  const progress = getComparisonProgress(query, pair);
  if (!progress) {
    return null;
  }
  const { errorCode, done, total } = progress;
  return errorCode ? (
    <div className="compare-progress">
      <ErrorMessage code={errorCode} />
      <Button
        variant="text"
        disabled={query.isPaused}
        onClick={() => void query.refetch()}
      >
        {t('common:actions.retry')}
      </Button>
    </div>
  ) : (
    <p className="compare-progress caption">
      <Spinner />
      {t('progress', { done, total })}
    </p>
  );
}
