import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getComparisonProgress } from '../../../core/compare/comparisonQuery';
import type { VersionPair } from '../../../core/compare/versionPair';
import { colors } from '../../../core/theme';
import type { ComparisonQuery } from '../../hooks/compare/useComparisons';
import AppText from '../AppText';
import Button from '../Button';
import { commonStyles } from '../commonStyles';
import ErrorText from '../ErrorText';

interface ComparisonProgressProps {
  query: ComparisonQuery;
  pair: VersionPair;
}

/** Explains why some pages have no result yet. Renders nothing once all have one. */
export default function ComparisonProgress({
  query,
  pair,
}: ComparisonProgressProps): ReactNode {
  const { t } = useTranslation(['compare', 'common']);
  const progress = getComparisonProgress(query, pair);

  if (!progress) {
    return null;
  }
  const { errorCode, done, total } = progress;
  if (errorCode) {
    return (
      <View style={commonStyles.row}>
        <View style={commonStyles.fill}>
          <ErrorText error={errorCode} />
        </View>
        <Button
          variant="plain"
          disabled={query.isPaused}
          label={t('common:actions.retry')}
          onPress={() => void query.refetch()}
        />
      </View>
    );
  }
  return (
    <View style={commonStyles.row}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <AppText
        variant="caption"
        color="textSecondary"
        style={commonStyles.shrink}
      >
        {t('progress', { done, total })}
      </AppText>
    </View>
  );
}
