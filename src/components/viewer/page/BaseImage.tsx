import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FULL_PAGE_RECT } from '../../../../core/geometry/coordinates';
import { colors } from '../../../../core/theme';
import StoredImage from '../../StoredImage';
import { useDisplayedPage } from './PageContext';
import PageLayer from './PageLayer';
import TransparencyBackdrop from './TransparencyBackdrop';

interface BaseImageProps {
  isLoading: boolean;
}

export default function BaseImage({ isLoading }: BaseImageProps): ReactElement {
  const { t } = useTranslation();
  const { page } = useDisplayedPage();

  return (
    <>
      {page.hasTransparency && <TransparencyBackdrop rect={FULL_PAGE_RECT} />}
      <PageLayer>
        {/* The cached thumbnail is a placeholder that an opaque page then covers. */}
        {!page.hasTransparency && (
          <StoredImage
            imageKey={page.thumbnailKey}
            resizeMode="stretch"
            style={[StyleSheet.absoluteFill, styles.placeholder]}
          />
        )}
        <StoredImage
          imageKey={page.imageKey}
          label={t('page', { number: page.index + 1 })}
          resizeMode="stretch"
          style={StyleSheet.absoluteFill}
        />
      </PageLayer>
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.progress]}>
          <ActivityIndicator
            aria-label={t('loading')}
            size="large"
            color={colors.accent}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { backgroundColor: colors.surface },
  progress: { justifyContent: 'center', pointerEvents: 'none' },
});
