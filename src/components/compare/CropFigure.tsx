import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CROP_ASPECT_RATIO, type Crop } from '../../../core/compare/crops';
import type { PairSide } from '../../../core/compare/versionPair';
import type { Size } from '../../../core/geometry/types';
import type { Page } from '../../../core/records/proofs';
import { colors, spacing } from '../../../core/theme';
import AppText from '../AppText';
import CroppedPage from './CroppedPage';

interface CropFigureProps {
  side: PairSide;
  crop: Crop<Page> | null;
}

export default function CropFigure({
  side,
  crop,
}: CropFigureProps): ReactElement {
  const { t } = useTranslation('compare');
  const [viewport, setViewport] = useState<Size | null>(null);

  return (
    <View accessible style={styles.figure}>
      <View
        testID="crop"
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        {crop && viewport && <CroppedPage crop={crop} viewport={viewport} />}
        {!crop && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('fixCheck.noPage')}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t(side)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, gap: spacing.xs },
  viewport: {
    aspectRatio: CROP_ASPECT_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
});
