import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Version } from '../../../core/records/proofs';
import { colors, spacing } from '../../../core/theme';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import Thumbnail from '../Thumbnail';

const PREVIEW_SIZE = 220;

interface ProcessingStatusProps {
  version: Version | null | undefined;
}

export default function ProcessingStatus({
  version,
}: ProcessingStatusProps): ReactElement {
  const { t } = useTranslation(['app', 'common']);
  const {
    pageCount = 0,
    renderedPageCount = 0,
    thumbnailKey = null,
  } = version ?? {};
  const currentPageNumber = Math.min(renderedPageCount + 1, pageCount);

  return (
    <Card style={styles.card}>
      <View style={styles.preview}>
        {thumbnailKey ? (
          <Thumbnail
            imageKey={thumbnailKey}
            size={PREVIEW_SIZE}
            label={t('common:page', { number: 1 })}
          />
        ) : (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.textSecondary}
          />
        )}
      </View>
      <View>
        <AppText variant="section" align="center">
          {t('common:status.processing')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {pageCount === 0
            ? t('upload.opening')
            : t('upload.renderingPage', {
                number: currentPageNumber,
                total: pageCount,
              })}
        </AppText>
      </View>
      <ProgressBar
        label={t('common:status.processing')}
        fraction={pageCount === 0 ? 0 : renderedPageCount / pageCount}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('upload.processingHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  preview: {
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
