import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { toPercentBox } from '../../../core/compare/rects';
import type { PlacedImage } from '../../../core/signOff/printCheck';
import { colors } from '../../../core/theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import StoredImage from '../StoredImage';

const MAX_PAGE_HEIGHT_FRACTION = 0.55;

interface ImageLocationSheetProps {
  image: PlacedImage;
  onClose: () => void;
}

export default function ImageLocationSheet({
  image: { page, bounds, dpi },
  onClose,
}: ImageLocationSheetProps): ReactElement {
  const { t } = useTranslation(['signOff', 'common']);
  const { height } = useWindowDimensions();
  const aspectRatio = page.width / page.height;
  const maxWidth = height * MAX_PAGE_HEIGHT_FRACTION * aspectRatio;
  const pageLabel = t('common:page', { number: page.index + 1 });

  return (
    <BottomSheet isVisible title={pageLabel} onClose={onClose}>
      <View style={[styles.page, { maxWidth }]}>
        <StoredImage
          imageKey={page.imageKey}
          label={pageLabel}
          hasTransparency={page.hasTransparency}
          style={{ aspectRatio }}
        />
        <View
          testID="image-outline"
          style={[styles.outline, toPercentBox(bounds)]}
        />
      </View>
      <AppText color="textOnRaised">
        {t('printCheck.imageDetail', { dpi })}
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', alignSelf: 'center' },
  // Two colors keep the outline visible on any artwork.
  outline: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.background,
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: colors.warning,
  },
});
