import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MASK_OPACITY, type PaneContent } from '../../../core/compare/panes';
import type { Page } from '../../../core/records/proofs';
import { colors, radii, spacing } from '../../../core/theme';
import AppText from '../AppText';
import StoredImage from '../StoredImage';
import PageLayer from '../viewer/page/PageLayer';
import PageOverlay from '../viewer/page/PageOverlay';
import type { PageViewportProps } from '../viewer/page/PageViewport';
import ZoomablePage from '../viewer/page/ZoomablePage';
import RegionOutline from './RegionOutline';

interface ComparePaneProps extends Pick<
  PageViewportProps,
  'zoom' | 'focus' | 'onSwipe' | 'onHoldChange'
> {
  content: PaneContent<Page>;
}

export default function ComparePane({
  content,
  ...pageProps
}: ComparePaneProps): ReactElement {
  const { t } = useTranslation(['compare', 'common']);
  const { versionNumber, page, regions, maskKey } = content;

  return (
    <View testID={`version-pane-${versionNumber}`} style={styles.pane}>
      {page ? (
        <ZoomablePage page={page} {...pageProps}>
          {maskKey && (
            <PageLayer>
              <StoredImage
                imageKey={maskKey}
                label={t('mask')}
                resizeMode="stretch"
                style={[StyleSheet.absoluteFill, styles.mask]}
              />
            </PageLayer>
          )}
          <PageOverlay>
            {regions.map(region => (
              <RegionOutline key={region.number} {...region} />
            ))}
          </PageOverlay>
        </ZoomablePage>
      ) : (
        <AppText color="textSecondary" align="center">
          {t('missingPage', { number: versionNumber })}
        </AppText>
      )}
      <View style={styles.label}>
        <AppText variant="label" maxFontSizeMultiplier={1.5}>
          {t('common:version', { number: versionNumber })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  mask: { opacity: MASK_OPACITY },
  label: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
});
